import { connectionActions } from '../slices/connectionSlice';

/**
 * Sync now: checks `/health`, and if the server answers, skips every back-off and refreshes the
 * configuration and the records. `selectIsRefreshing` is true until that has finished.
 */
export const requestSync = connectionActions.syncRequested;
