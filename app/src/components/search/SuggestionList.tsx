import type { Suggestion } from '@medunitsa/domain/contract/suggestions';
import type { ReactElement } from 'react';
import { useIsOffline } from '../../store/connectivityStore';
import { SearchOfflineNotice } from './SearchOfflineNotice';
import { SuggestionResults } from './SuggestionResults';
import { isSearchable } from './useSuggestionsQuery';

interface Props {
  query: string;
  onPick: (suggestion: Suggestion) => void;
}

/** Goes inside `ScrollContent`. Renders nothing while `query` is too short. */
export function SuggestionList({ query, onPick }: Props): ReactElement | null {
  const isOffline = useIsOffline();
  if (isOffline) return <SearchOfflineNotice />;
  return isSearchable(query) ? <SuggestionResults query={query} onPick={onPick} /> : null;
}
