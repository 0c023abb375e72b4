import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** A covered screen stays mounted, so its prices would be older than those just seen above it. */
export function useRefetchOnReturn(refetch: () => unknown): void {
  const hasBeenFocused = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hasBeenFocused.current) refetch();
      hasBeenFocused.current = true;
    }, [refetch]),
  );
}
