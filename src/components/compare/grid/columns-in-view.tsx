import { useDeferredValue, type ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';

interface ColumnsInViewProps {
  first: StoreApi<number>;
  count: number;
  /** Every column. Only those in and near the view are mounted. */
  children: ReactNode[];
}

const SPARE_COLUMNS = 4;

export function ColumnsInView({ first, count, children }: ColumnsInViewProps): ReactNode {
  // A new column is rendered between frames, while it is still out of view.
  const start = useDeferredValue(useStore(first));
  return children.slice(
    Math.max(start - SPARE_COLUMNS, 0),
    start + Math.ceil(count) + SPARE_COLUMNS,
  );
}
