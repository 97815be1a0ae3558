import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { Toast, type ToastContent } from '../components/Toast';
import { useRequiredContext } from './useRequiredContext';

interface ToastControls {
  /** Replaces the current toast. A warning that it hides returns afterwards. */
  showToast: (toast: ToastContent) => void;
  /** Removes a warning that no longer applies. Pass the object that `showToast` received. */
  dismissToast: (toast: ToastContent) => void;
}

const TOAST_DURATION_MS = 5000;

const ToastContext = createContext<ToastControls | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [timedToast, setTimedToast] = useState<ToastContent | null>(null);
  const [warningToast, setWarningToast] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (!timedToast) return;
    const timer = setTimeout(() => setTimedToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [timedToast]);

  const controls = useMemo<ToastControls>(
    () => ({
      showToast(toast) {
        const isWarning = toast.variant === 'warning';
        if (isWarning) setWarningToast(toast);
        setTimedToast(isWarning ? null : toast);
        const announcement = [toast.title, toast.message].filter(Boolean).join('. ');
        AccessibilityInfo.announceForAccessibility(announcement);
      },
      dismissToast(toast) {
        setWarningToast((currentToast) => (currentToast === toast ? null : currentToast));
      },
    }),
    [],
  );

  return (
    <ToastContext value={controls}>
      {children}
      {timedToast && <Toast {...timedToast} />}
      {!timedToast && warningToast && (
        <Toast {...warningToast} onDismiss={() => setWarningToast(null)} />
      )}
    </ToastContext>
  );
}

export function useToast(): ToastControls {
  return useRequiredContext(ToastContext, 'ToastContext');
}
