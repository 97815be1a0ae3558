import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isOnlineConfirmation } from './connectionSlice';

type RefreshOutcome = 'succeeded' | 'failed';

interface RefreshState {
  isDue: boolean;
  isRunning: boolean;
  lastOutcome: RefreshOutcome | null;
  /** Records that a realtime event named and that have not been requested yet. */
  changedRecordIds: string[];
}

const initialState: RefreshState = {
  isDue: false,
  isRunning: false,
  lastOutcome: null,
  changedRecordIds: [],
};

export const { reducer: refreshReducer, actions: refreshActions } = createSlice({
  name: 'refresh',
  initialState,
  reducers: {
    refreshRequested(state) {
      state.isDue = true;
    },
    refreshStarted(state) {
      state.isDue = false;
      state.isRunning = true;
    },
    refreshFinished(state, action: PayloadAction<RefreshOutcome>) {
      state.isRunning = false;
      state.lastOutcome = action.payload;
    },
    recordChanged(state, { payload: recordId }: PayloadAction<string>) {
      if (!state.changedRecordIds.includes(recordId)) state.changedRecordIds.push(recordId);
    },
    changedRecordsRequested(state, { payload: recordIds }: PayloadAction<string[]>) {
      state.changedRecordIds = state.changedRecordIds.filter((id) => !recordIds.includes(id));
    },
  },
  extraReducers(builder) {
    builder.addMatcher(isOnlineConfirmation, (state) => {
      state.isDue = true;
    });
  },
});
