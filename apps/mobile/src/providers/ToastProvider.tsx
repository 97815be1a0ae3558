import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { Toast, type ToastContent } from '../components/Toast';
import { ToastClearanceContext, type RequestToastClearance } from '../hooks/useToastClearance';
import { sizes } from '../theme';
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
  const [clearance, setClearance] = useState<{ height: number } | null>(null);
  const visibleToast = timedToast ?? warningToast;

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

  const requestClearance = useCallback<RequestToastClearance>((height) => {
    const request = { height };
    setClearance(request);
    // The next screen can make its request before the previous one releases its own.
    return () => setClearance((current) => (current === request ? null : current));
  }, []);

  return (
    <ToastContext value={controls}>
      <ToastClearanceContext value={requestClearance}>{children}</ToastClearanceContext>
      {visibleToast && (
        <Toast
          {...visibleToast}
          clearance={clearance?.height ?? sizes.tabBar}
          onDismiss={() => (timedToast ? setTimedToast(null) : setWarningToast(null))}
        />
      )}
    </ToastContext>
  );
}

export function useToast(): ToastControls {
  return useRequiredContext(ToastContext, 'ToastContext');
}
