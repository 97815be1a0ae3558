import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import type { AppDispatch, AppStore, RootState } from '../store';

export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppStore = useStore.withTypes<AppStore>();

function skipSubscription(): () => void {
  return () => undefined;
}

/**
 * Subscribes only while its screen has focus. A screen stays mounted under a form, where a list of
 * drafts would be rebuilt on each keystroke. `selector` must return one value for one state.
 */
export function useFocusedSelector<Value>(selector: (state: RootState) => Value): Value {
  const store = useAppStore();
  const subscribe = useIsFocused() ? store.subscribe : skipSubscription;
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
