import { useEffect, useMemo, useState, type JSX, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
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
  const safeArea = useSafeAreaInsets();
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
      {/* It stays mounted, because it misses a keyboard that is already open at mount. */}
      <KeyboardAvoidingView
        behavior="padding"
        style={[StyleSheet.absoluteFill, styles.overlay]}
      >
        <View
          style={[
            styles.area,
            { paddingTop: safeArea.top, paddingBottom: safeArea.bottom },
          ]}
        >
          {toast && <Toast key={toast.id} {...toast} />}
        </View>
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
  area: { flex: 1 },
});
