import type { UseQueryResult } from '@tanstack/react-query';

import { failureKind, type FailureKind } from '@/services/backend/backend-error';

/** With neither data nor failure, the first answer is still awaited. */
export interface Loaded<Data> {
  data: Data | undefined;
  /** Only set when there is nothing saved to show instead. */
  failure: FailureKind | null;
  isFetching: boolean;
}

export function toLoaded<Data>({
  data,
  error,
  errorUpdateCount,
  isFetching,
}: UseQueryResult<Data>): Loaded<Data> {
  // The count outlasts a retry, so a failed screen does not fall back to its skeleton each minute.
  const hasFailed = data === undefined && errorUpdateCount > 0;
  return { data, failure: hasFailed ? failureKind(error) : null, isFetching };
}

export function isAwaited({ data, failure }: Loaded<unknown>): boolean {
  return data === undefined && failure === null;
}
