import { useEffect, useMemo, useState, type JSX, type ReactNode } from 'react';
import { Toast } from './Toast';
import {
  ToastContext,
  type ToastController,
  type ToastOptions,
} from './useToast';

export interface ToastProviderProps {
  children: ReactNode;
}

interface ActiveToast extends ToastOptions {
  id: number;
}

const MIN_DURATION_MS = 3000;
const DURATION_PER_CHARACTER_MS = 70;

export function ToastProvider({ children }: ToastProviderProps): JSX.Element {
  const [toast, setToast] = useState<ActiveToast | null>(null);
  const controller = useMemo<ToastController>(
    () => ({
      showToast: options =>
        setToast(previous => ({ ...options, id: (previous?.id ?? 0) + 1 })),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const durationMs = Math.max(
      MIN_DURATION_MS,
      toast.message.length * DURATION_PER_CHARACTER_MS,
    );
    const timeoutId = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={controller}>
      {children}
      {toast && (
        <Toast key={toast.id} message={toast.message} tone={toast.tone} />
      )}
    </ToastContext>
  );
}
