import type { AppThunk } from '../types';

/** Reports an unexpected error from which a screen recovered. */
export function logError(error: unknown): AppThunk {
  return (_dispatch, _getState, services) => services.logError(error);
}
