import type { MedList } from '@medunitsa/domain/contract/sync';
import { deleteList } from '@medunitsa/domain/sync/listEdits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/modals/ConfirmDialog';
import { editCollections } from '../../store/collectionsStore';

interface Props {
  list: MedList;
  onClose: () => void;
}

/** Sync makes a list's deletion final, so it has a confirmation instead of an undo. */
export function DeleteListDialog({ list, onClose }: Props): ReactElement {
  const { t } = useTranslation('lists', { keyPrefix: 'deletion' });

  function confirmDeletion(): void {
    editCollections((document, now) => deleteList(document, list.id, now));
    onClose();
  }

  return (
    <ConfirmDialog
      icon="trash-outline"
      title={t('title')}
      description={t('description', { name: list.name })}
      confirmLabel={t('confirm')}
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}
