import type { MedList } from '@medunitsa/domain/contract/sync';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/common/Text';
import { StatusMessage } from '../../components/feedback/StatusMessage';
import { ListLineCard } from './ListLineCard';
import { useListLines } from './useListLines';

/** The list's lines, newest first, so that the last added one is next to the search field. */
export function AddedLines({ list }: { list: MedList }): ReactElement {
  const { t } = useTranslation('lists', { keyPrefix: 'adding' });
  const lines = useListLines(list);
  if (lines.length === 0)
    return (
      <StatusMessage
        icon="search-outline"
        title={t('hintTitle')}
        description={t('hintDescription')}
      />
    );
  return (
    <>
      <Text role="heading" variant="header">
        {t('alreadyListed')}
      </Text>
      {[...lines].reverse().map((line) => (
        <ListLineCard key={line.medicineId} listId={list.id} line={line} />
      ))}
    </>
  );
}
