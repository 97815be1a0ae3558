import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { EntityState } from '../../storage/entityStorage';
import type { Draft } from '../drafts';

const initialState: EntityState<Draft> = { entities: {} };

export const { reducer: draftsReducer, actions: draftActions } = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftSaved(state, action: PayloadAction<Draft>) {
      state.entities[action.payload.id] = action.payload;
    },
    draftValuesChanged(
      state,
      action: PayloadAction<Pick<Draft, 'id' | 'updated_at'> & { changes: object }>,
    ) {
      const draft = state.entities[action.payload.id];
      if (!draft || !('values' in draft)) return;
      Object.assign(draft.values, action.payload.changes);
      draft.updated_at = action.payload.updated_at;
    },
    draftMediaChanged(state, action: PayloadAction<Pick<Draft, 'id' | 'media' | 'updated_at'>>) {
      const draft = state.entities[action.payload.id];
      if (draft) Object.assign(draft, action.payload);
    },
    draftsRemoved(state, action: PayloadAction<string[]>) {
      for (const draftId of action.payload) delete state.entities[draftId];
    },
  },
});
