import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError } from '../i18n/errors';
import type { ErrorCode } from '../types/queue';
import { toCodedError } from '../utils/errors';
import { useServices } from './contexts';

export interface Action<TArguments extends unknown[]> {
  /** Never rejects, and ignores a call while one is pending. Resolves with whether it succeeded. */
  run: (...values: TArguments) => Promise<boolean>;
  isPending: boolean;
  errorCode: ErrorCode | undefined;
  /** The last failure in the user's words. */
  errorMessage: string | undefined;
  clearError: () => void;
}

/** Tracks a user's action that can fail: a server request, or a write to the queue. */
export function useAction<TArguments extends unknown[]>(
  perform: (...values: TArguments) => Promise<unknown>,
): Action<TArguments> {
  const { t } = useTranslation();
  const { crashReports } = useServices();
  const [isPending, setIsPending] = useState(false);
  const [errorCode, setErrorCode] = useState<ErrorCode>();
  // State updates too late to stop the second of two quick taps.
  const isRunning = useRef(false);

  async function run(...values: TArguments): Promise<boolean> {
    if (isRunning.current) {
      return false;
    }
    isRunning.current = true;
    setIsPending(true);
    setErrorCode(undefined);
    try {
      await perform(...values);
      return true;
    } catch (error) {
      const { code } = toCodedError(error);
      if (code === 'unexpected') {
        crashReports.recordError(error);
      }
      setErrorCode(code);
      return false;
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return {
    run,
    isPending,
    errorCode,
    errorMessage: errorCode && translateError(t, errorCode),
    clearError: () => setErrorCode(undefined),
  };
}
