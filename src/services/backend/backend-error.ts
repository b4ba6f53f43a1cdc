export type FailureKind = 'unreachable' | 'notFound' | 'refused' | 'badReply' | 'empty';

export class BackendError extends Error {
  readonly kind: FailureKind;

  constructor(kind: FailureKind) {
    super(`Backend request failed: ${kind}`);
    this.name = 'BackendError';
    this.kind = kind;
  }
}

export function failureKind(error: unknown): FailureKind {
  return error instanceof BackendError ? error.kind : 'unreachable';
}

/** For calls where a 404 is an answer rather than a failure. */
export function whenNotFound<Value>(answer: Value): (error: unknown) => Value {
  return (error) => {
    if (failureKind(error) === 'notFound') return answer;
    throw error;
  };
}
