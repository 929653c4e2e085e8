import type { ErrorCode } from '../types/queue';

/** A failure that has a sentence for users, under `errors.<code>`. */
export class CodedError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    /** Whether the same request can succeed later without any change. */
    readonly isRetryable = false,
    readonly httpStatus: number | null = null,
  ) {
    super(message);
    this.name = 'CodedError';
  }
}

export function toCodedError(error: unknown): CodedError {
  return error instanceof CodedError
    ? error
    : new CodedError('unexpected', String(error), true);
}
