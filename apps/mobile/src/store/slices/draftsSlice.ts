import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { EntityState } from '../../storage/entityStorage';
import type { Draft, InspectionRunDraft } from '../drafts';
import { recordActions } from './recordsSlice';

const initialState: EntityState<Draft> = { entities: {} };

function listRuns(state: EntityState<Draft>, inspectionIds: string[]): InspectionRunDraft[] {
  return Object.values(state.entities)
    .filter((draft) => draft.kind === 'inspection_run')
    .filter((run) => inspectionIds.includes(run.record_id));
}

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
  extraReducers(builder) {
    builder.addCase(recordActions.recordsDropped, (state, { payload: recordIds }) => {
      for (const run of listRuns(state, recordIds)) run.is_inspection_unlisted = true;
    });
    builder.addCase(recordActions.recordsReceived, (state, { payload: records }) => {
      const recordIds = records.map(({ record }) => record.id);
      for (const run of listRuns(state, recordIds)) delete run.is_inspection_unlisted;
    });
  },
});
