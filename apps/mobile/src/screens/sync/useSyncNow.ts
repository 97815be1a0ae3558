import { useTranslation } from 'react-i18next';
import { useAppStore, useToast } from '../../hooks';
import {
  requestSync,
  selectHasRefreshFailed,
  selectIsOffline,
  selectIsRefreshing,
  selectQueuedRecordCount,
  selectSessionEndReason,
  type RootState,
} from '../../store';
import { waitUntil } from '../../store/waitUntil';

type SyncFailure = 'session_ended' | 'unreachable' | 'refresh_failed';

function selectSyncFailure(state: RootState): SyncFailure | null {
  if (selectSessionEndReason(state)) return 'session_ended';
  if (selectIsOffline(state)) return 'unreachable';
  return selectHasRefreshFailed(state) ? 'refresh_failed' : null;
}

/** Returns a function that requests a sync, and shows its outcome in a toast. */
export function useSyncNow(): () => Promise<void> {
  const { t } = useTranslation();
  const store = useAppStore();
  const { showToast } = useToast();

  return async function syncNow() {
    store.dispatch(requestSync());
    await waitUntil(store, (state) => !selectIsRefreshing(state));
    const failure = selectSyncFailure(store.getState());
    if (failure) {
      showToast({
        variant: 'error',
        title: t(`sync.outcome.${failure}.title`),
        message: t(`sync.outcome.${failure}.message`),
      });
    } else if (selectQueuedRecordCount(store.getState()) === 0) {
      showToast({ variant: 'success', message: t('sync.outcome.upToDate') });
    }
  };
}
