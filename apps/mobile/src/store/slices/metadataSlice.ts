import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Metadata {
  config_refreshed_at?: string;
  records_refreshed_at?: string;
  last_synced_at?: string;
  last_site_id?: string;
  reminder_offer_answered_at?: string;
}

const initialState: { entities: Metadata } = { entities: {} };

export const { reducer: metadataReducer, actions: metadataActions } = createSlice({
  name: 'metadata',
  initialState,
  reducers: {
    metadataChanged(state, action: PayloadAction<Metadata>) {
      Object.assign(state.entities, action.payload);
    },
  },
});
