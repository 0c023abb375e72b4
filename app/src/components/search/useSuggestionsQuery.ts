import { MIN_QUERY_LENGTH } from '@medunitsa/domain/contract/limits';
import type { Suggestion } from '@medunitsa/domain/contract/suggestions';
import {
  keepPreviousData,
  useIsFetching,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from '../../services/servicesContext';
import { useCity } from '../../store/preferencesStore';

const DEBOUNCE_DELAY_MS = 120;

export function isSearchable(query: string): boolean {
  return query.trim().length >= MIN_QUERY_LENGTH;
}

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}

/** Each `query` has its own cache key, so a late response cannot replace a newer one. */
export function useSuggestionsQuery(query: string): UseQueryResult<Suggestion[]> {
  const { backend } = useServices();
  const cityId = useCity().id;
  const debouncedQuery = useDebouncedText(query.trim());
  return useQuery({
    queryKey: ['suggestions', cityId, debouncedQuery],
    queryFn: () => backend.getSuggestions(cityId, debouncedQuery),
    placeholderData: keepPreviousData,
  });
}

export function useIsFetchingSuggestions(): boolean {
  return useIsFetching({ queryKey: ['suggestions'], type: 'active' }) > 0;
}
