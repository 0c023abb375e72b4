import { createContext, use, useEffect } from 'react';

export const UnsavedChangesContext = createContext<((hasChanges: boolean) => void) | null>(null);

/** While `hasChanges` is true, the enclosing `Sheet` asks before it closes. */
export function useReportUnsavedChanges(hasChanges: boolean): void {
  const setHasChanges = use(UnsavedChangesContext);
  useEffect(() => {
    setHasChanges?.(hasChanges);
    return () => setHasChanges?.(false);
  }, [hasChanges, setHasChanges]);
}
