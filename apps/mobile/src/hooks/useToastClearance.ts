import { NavigationContext } from '@react-navigation/native';
import { createContext, useContext, useEffect } from 'react';

/** Sets the toast's clearance, and returns a function that restores the default. */
export type RequestToastClearance = (height: number) => () => void;

export const ToastClearanceContext = createContext<RequestToastClearance | null>(null);

/** Keeps toasts above `height` points of bottom controls while the calling screen has focus. */
export function useToastClearance(height: number): void {
  const requestClearance = useContext(ToastClearanceContext);
  // Unlike `useFocusEffect`, this also works on the screens that are shown outside the navigator.
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    if (!requestClearance || !navigation) return;
    let releaseClearance = navigation.isFocused() ? requestClearance(height) : undefined;
    const removeFocusListener = navigation.addListener('focus', () => {
      releaseClearance = requestClearance(height);
    });
    const removeBlurListener = navigation.addListener('blur', () => releaseClearance?.());
    return () => {
      removeFocusListener();
      removeBlurListener();
      releaseClearance?.();
    };
  }, [requestClearance, navigation, height]);
}
