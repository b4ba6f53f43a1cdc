import { useEffect, useState, type ReactNode } from 'react';

/**
 * Draws its children a frame after the rest of the screen, so that the answer does not wait for
 * them. A transition would not do: each arriving forecast would put it off again.
 */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  const [isDue, setIsDue] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setTimeout(setIsDue, 0, true));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isDue && children;
}
