import type { Suggestion } from '@medunitsa/domain/contract/suggestions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCity } from '../../store/preferencesStore';
import { Text } from '../common/Text';
import { LoadingBlocks } from '../feedback/LoadingBlocks';
import { QueryFallback } from '../feedback/QueryFallback';
import { StatusMessage } from '../feedback/StatusMessage';
import { Column } from '../layout/Column';
import { SuggestionGroup } from './SuggestionGroup';
import { useSuggestionsQuery } from './useSuggestionsQuery';

interface Props {
  query: string;
  onPick: (suggestion: Suggestion) => void;
}

export function SuggestionResults({ query, onPick }: Props): ReactElement {
  const { t } = useTranslation('search');
  const city = useCity();
  const suggestionsQuery = useSuggestionsQuery(query);
  const suggestions = suggestionsQuery.data;

  if (!suggestions) return <QueryFallback query={suggestionsQuery} />;
  if (suggestions.length === 0) {
    if (suggestionsQuery.isPlaceholderData) return <LoadingBlocks />;
    return (
      <StatusMessage
        icon="search-outline"
        title={t('notFound.title', { city: city.namePrepositional })}
        description={t('notFound.description')}
      />
    );
  }

  const exactMatches = suggestions.filter(({ isCorrected }) => !isCorrected);
  const correctedMatches = suggestions.filter(({ isCorrected }) => isCorrected);
  return (
    <Column gap="lg">
      {exactMatches.length > 0 && <SuggestionGroup suggestions={exactMatches} onPick={onPick} />}
      {correctedMatches.length > 0 && (
        <Column gap="sm">
          <Column>
            <Text role="heading" variant="header">
              {t('corrected')}
            </Text>
            <Text variant="caption" color="textSecondary">
              {t('correctedHint')}
            </Text>
          </Column>
          <SuggestionGroup suggestions={correctedMatches} onPick={onPick} />
        </Column>
      )}
    </Column>
  );
}
