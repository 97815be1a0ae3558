import { createSlice, isAnyOf, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';

interface ConnectionState {
  /** The latest answer from NetInfo or from a health check. Null until the first one. */
  isOnline: boolean | null;
  /** The latest answer from NetInfo alone. */
  isNetworkOnline: boolean | null;
  isCheckingHealth: boolean;
  isForeground: boolean;
}

const initialState: ConnectionState = {
  isOnline: null,
  isNetworkOnline: null,
  isCheckingHealth: false,
  isForeground: false,
};

export const { reducer: connectionReducer, actions: connectionActions } = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    networkChanged(state, { payload: isOnline }: PayloadAction<boolean>) {
      state.isNetworkOnline = isOnline;
      state.isOnline = isOnline;
      if (isOnline) state.isCheckingHealth = false;
    },
    syncRequested(state) {
      state.isCheckingHealth = true;
    },
    healthChecked(state, { payload: isOnline }: PayloadAction<boolean>) {
      state.isOnline = isOnline;
      state.isCheckingHealth = false;
    },
    foregroundChanged(state, action: PayloadAction<boolean>) {
      state.isForeground = action.payload;
    },
  },
});

const isConnectivityAnswer = isAnyOf(
  connectionActions.networkChanged,
  connectionActions.healthChecked,
);

/** Matches a reconnect, and a passed health check after start, foreground or Sync now. */
export function isOnlineConfirmation(action: UnknownAction): boolean {
  return isConnectivityAnswer(action) && action.payload;
}
