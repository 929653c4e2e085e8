import { isAxiosError } from 'axios';
import type { Schemas } from '../../types/rows';
import { CodedError, toCodedError } from '../../utils/errors';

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
  return error.response?.status
    ? createHttpError(error.response.status, error.response.data)
    : createNetworkError(error.message);
}
