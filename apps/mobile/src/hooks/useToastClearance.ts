import { createContext, useContext, useEffect } from 'react';
import { useIsScreenCovered } from './useIsScreenCovered';

/** Sets the toast's clearance, and returns a function that restores the default. */
export type RequestToastClearance = (height: number) => () => void;

export const ToastClearanceContext = createContext<RequestToastClearance | null>(null);

/** Keeps toasts above `height` points of bottom controls while the calling screen has focus. */
export function useToastClearance(height: number): void {
  const requestClearance = useContext(ToastClearanceContext);
  const isCovered = useIsScreenCovered();

  useEffect(() => {
    if (isCovered) return;
    return requestClearance?.(height);
  }, [requestClearance, isCovered, height]);
}
