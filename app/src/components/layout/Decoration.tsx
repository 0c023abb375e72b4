import type { ReactNode } from 'react';
import { useIsNarrowLayout } from './useIsNarrowLayout';

/** An icon or picture that is omitted when large text needs its space. */
export function Decoration({ children }: { children: ReactNode }): ReactNode {
  return useIsNarrowLayout() ? null : children;
}
