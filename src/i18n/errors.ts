import type { TFunction } from 'i18next';
import type { ErrorCode } from '../types/queue';

/** A later server can send a code that this version of the app does not know. */
export function translateError(t: TFunction, code: ErrorCode): string {
  return t([`errors.${code}`, 'errors.unexpected']);
}
