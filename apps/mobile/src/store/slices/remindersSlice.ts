import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NotificationPermission } from '../dependencies';

interface RemindersState {
  /** Null until the first check. */
  permission: NotificationPermission | null;
}

const initialState: RemindersState = { permission: null };

export const { reducer: remindersReducer, actions: reminderActions } = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    permissionChecked(state, action: PayloadAction<NotificationPermission>) {
      state.permission = action.payload;
    },
  },
});
