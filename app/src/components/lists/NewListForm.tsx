import { listNameSchema } from '@medunitsa/domain/contract/sync';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addList } from '../../store/collectionActions';
import { NameForm } from '../forms/NameForm';

export function NewListForm({ onCreate }: { onCreate: (listId: string) => void }): ReactElement {
  const { t } = useTranslation('lists');

  function submitName(name: string): void {
    const listId = addList(name);
    if (listId !== null) onCreate(listId);
  }

  return (
    <NameForm
      label={t('form.name')}
      placeholder={t('form.placeholder')}
      schema={listNameSchema}
      submitLabel={t('form.create')}
      onSubmit={submitName}
    />
  );
}
