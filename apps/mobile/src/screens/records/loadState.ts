import {
  selectCanSync,
  selectHasRefreshFailed,
  selectIsCacheIncomplete,
  selectIsOffline,
  selectIsRefreshing,
  selectMetadata,
  selectSessionEndReason,
  type RootState,
} from '../../store';

type LoadState = 'loaded' | 'loading' | 'offline' | 'sessionEnded' | 'failed';

/** Until the state is `loaded`, an empty list does not mean that the user has no records. */
export function selectLoadState(state: RootState): LoadState {
  if (selectMetadata(state).records_refreshed_at && !selectIsCacheIncomplete(state))
    return 'loaded';
  if (selectSessionEndReason(state)) return 'sessionEnded';
  if (selectIsRefreshing(state)) return 'loading';
  if (selectIsOffline(state)) return 'offline';
  return selectHasRefreshFailed(state) ? 'failed' : 'loading';
}

/** False when offline, after the session has ended and before the first load: each has its own message. */
export function selectAreRecordsStale(state: RootState): boolean {
  return (
    selectLoadState(state) === 'loaded' && selectCanSync(state) && selectHasRefreshFailed(state)
  );
}
