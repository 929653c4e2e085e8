import { isAxiosError } from 'axios';
import type { Schemas } from '../../types/rows';
import { CodedError, toCodedError } from '../../utils/errors';

const INTERCEPTION_STATUSES = [401, 403, 404, 405, 407, 511];

function isErrorBody(body: unknown): body is Schemas['ErrorBody'] {
  return typeof body === 'object' && body !== null && 'code' in body;
}

export function createHttpError(status: number, body?: unknown): CodedError {
  const isRetryable = [401, 408, 429].includes(status) || status >= 500;
  if (isErrorBody(body)) {
    return new CodedError(body.code, body.message, isRetryable, status);
  }
  const code = isRetryable ? 'server_unavailable' : 'request_refused';
  return new CodedError(code, `HTTP status ${status}`, isRetryable, status);
}

export function createNetworkError(message: string): CodedError {
  return new CodedError('network', message, true);
}

export function convertAxiosError(error: unknown): CodedError {
  if (!isAxiosError(error)) {
    return toCodedError(error);
  }
  const { status = 0, data } = error.response ?? {};
  // Without our error body, these come from a captive portal or a filter, not from the server.
  const isIntercepted =
    INTERCEPTION_STATUSES.includes(status) && !isErrorBody(data);
  return status === 0 || isIntercepted
    ? createNetworkError(error.message)
    : createHttpError(status, data);
}
