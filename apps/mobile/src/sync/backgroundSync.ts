import { selectIsForeground, selectIsSyncIdle } from '../store/selectors/syncSelectors';
import { connectionActions } from '../store/slices/connectionSlice';
import type { SyncContext } from '../store/types';

/**
 * Requests a sync and waits while the session's own sagas do the work, so that the queue is never
 * drained twice at once. Resolves early when `signal` aborts or the session closes.
 */
export async function syncUntilIdle(context: SyncContext, signal?: AbortSignal): Promise<void> {
  const { store, persistence, reminders, sessionSignal } = context;
  const signals = signal ? [signal, sessionSignal] : [sessionSignal];

  await new Promise<void>((resolve) => {
    function resolveIfFinished(): void {
      if (!selectIsSyncIdle(store.getState()) && !signals.some(({ aborted }) => aborted)) return;
      unsubscribe();
      for (const source of signals) source.removeEventListener('abort', resolveIfFinished);
      resolve();
    }
    const unsubscribe = store.subscribe(resolveIfFinished);
    for (const source of signals) source.addEventListener('abort', resolveIfFinished);
    store.dispatch(connectionActions.syncRequested());
  });
  await persistence.flushAllSlices();
  await reminders.reconcileReminders(store.getState(), selectIsForeground(store.getState()));
}
