import { createContext, useContext } from 'react';
import type { Tone } from '../../themes/theme';

export interface ToastOptions {
  message: string;
  /** Defaults to `success`. */
  tone?: Tone;
  /** Defaults to `bottom`. `top` is below the header. */
  placement?: 'top' | 'bottom';
}

export interface ToastController {
  showToast: (options: ToastOptions) => void;
}

export const ToastContext = createContext<ToastController | null>(null);

export function useToast(): ToastController {
  const controller = useContext(ToastContext);
  if (!controller) {
    throw new Error('useToast must be called inside a ToastProvider');
  }
  return controller;
}
