import { useMemo } from 'react';
import { useAppStore } from '../../hooks';
import type { RootState } from '../../store';

/**
 * The record as it was when the form opened. It does not subscribe, so that another user's edit is
 * not mistaken for this user's change.
 */
export function useInitialRecord<Result>(
  selectById: (state: RootState, recordId: string) => Result,
  recordId: string,
): Result {
  const store = useAppStore();
  return useMemo(() => selectById(store.getState(), recordId), [store, selectById, recordId]);
}
