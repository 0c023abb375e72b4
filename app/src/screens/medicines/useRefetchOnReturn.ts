import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** Keeps each «от X ₽» equal to the offers that the shopper has just come back from. */
export function useRefetchOnReturn(refetch: () => unknown): void {
  const hasBeenFocused = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hasBeenFocused.current) refetch();
      hasBeenFocused.current = true;
    }, [refetch]),
  );
}
