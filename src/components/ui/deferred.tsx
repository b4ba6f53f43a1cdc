import { useDeferredValue, type ReactNode } from 'react';

/** Draws its children after the rest of the screen, so that the answer does not wait for them. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
