import type { AppStore, RootState } from '.';

/** Resolves once `predicate` holds for the state of `store`. */
export function waitUntil(
  store: AppStore,
  predicate: (state: RootState) => boolean,
): Promise<void> {
  return new Promise((resolve) => {
    function checkState(): void {
      if (!predicate(store.getState())) return;
      unsubscribe();
      resolve();
    }
    const unsubscribe = store.subscribe(checkState);
    checkState();
  });
}
