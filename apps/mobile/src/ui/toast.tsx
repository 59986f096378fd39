import { shadows, spacing } from '@miqdar/design-tokens';
import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../services/services-context';
import { Icon } from './icon';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

const TOAST_DURATION_MS = 3500;

type Toast = { kind: 'save' | 'warning'; message: string };

type ToastActions = {
  showSuccess: (message: string) => void;
  showError: (message: string) => void;
};

const ToastContext = createContext<ToastActions | null>(null);

export function useToast(): ToastActions {
  const actions = use(ToastContext);
  if (actions === null) {
    throw new Error('useToast must be called inside ToastProvider');
  }
  return actions;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const { playHaptic } = useServices();
  const [toast, setToast] = useState<Toast | null>(null);
  const actions = useMemo<ToastActions>(
    () => ({
      showSuccess: (message) => setToast({ kind: 'save', message }),
      showError: (message) => setToast({ kind: 'warning', message }),
    }),
    [],
  );

  useAnnouncement(toast?.message);
  useEffect(() => {
    if (toast === null) return;
    playHaptic(toast.kind);
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast, playHaptic]);

  return (
    <ToastContext value={actions}>
      {children}
      {toast && (
        <View
          className="absolute inset-x-0 items-center px-screen"
          style={{ top: insets.top + spacing.gap / 2, pointerEvents: 'none' }}
        >
          <View
            role="alert"
            className="min-h-touch max-w-full flex-row items-center gap-2 rounded-hero bg-text px-5 py-2.5"
            style={{ boxShadow: shadows.high }}
          >
            <Icon name={toast.kind === 'save' ? 'check' : 'warning'} color="background" size={20} />
            <Text weight="semibold" color="background" className="shrink">
              {toast.message}
            </Text>
          </View>
        </View>
      )}
    </ToastContext>
  );
}
