import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export type ResourceName = 'config' | 'manifest';

export const storedEtagSchema = z.object({
  etag: z.string().nullable(),
  /** Of the content that `etag` names. */
  checksum: z.number(),
});
type StoredEtag = z.infer<typeof storedEtagSchema>;

const initialState: { entities: Partial<Record<ResourceName, StoredEtag>> } = { entities: {} };

export const { reducer: etagsReducer, actions: etagActions } = createSlice({
  name: 'etags',
  initialState,
  reducers: {
    etagReceived(state, action: PayloadAction<StoredEtag & { resourceName: ResourceName }>) {
      const { resourceName, ...storedEtag } = action.payload;
      state.entities[resourceName] = storedEtag;
    },
  },
});
