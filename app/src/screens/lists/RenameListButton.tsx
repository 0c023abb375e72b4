import { listNameSchema, type MedList } from '@medunitsa/domain/contract/sync';
import { renameList } from '@medunitsa/domain/sync/listEdits';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/IconButton';
import { NameForm } from '../../components/forms/NameForm';
import { Sheet } from '../../components/modals/Sheet';
import { editCollections } from '../../store/collectionsStore';

export function RenameListButton({ list }: { list: MedList }): ReactElement {
  const { t } = useTranslation(['lists', 'common']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function saveName(name: string): void {
    const isSaved = editCollections((document, now) =>
      renameList(document, { listId: list.id, name }, now),
    );
    if (isSaved) setIsSheetOpen(false);
  }

  return (
    <>
      <IconButton
        icon="create-outline"
        label={t('detail.rename')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('detail.rename')} onClose={() => setIsSheetOpen(false)}>
          <NameForm
            label={t('form.name')}
            schema={listNameSchema}
            initialName={list.name}
            submitLabel={t('common:save')}
            onSubmit={saveName}
          />
        </Sheet>
      )}
    </>
  );
}
