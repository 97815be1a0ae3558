import { createAction, createReducer, type Reducer } from '@reduxjs/toolkit';
import type { User } from '@toeboard/shared';
import type { SessionEndReason } from '../../sync/sessionTokens';

export interface SessionState {
  user: User;
  /** Set once the server refuses the session. Sync pauses and the queue is kept. */
  endReason: SessionEndReason | null;
}

export const sessionActions = {
  sessionEnded: createAction<SessionEndReason>('session/sessionEnded'),
};

/** A store belongs to one user for its whole life, so the user is the slice's initial state. */
export function createSessionReducer(user: User): Reducer<SessionState> {
  return createReducer<SessionState>({ user, endReason: null }, (builder) => {
    builder.addCase(sessionActions.sessionEnded, (state, action) => {
      state.endReason = action.payload;
    });
  });
}
