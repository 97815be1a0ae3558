import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getMediaIdFromPath } from '../../storage/userPaths';
import type { StoredFile } from '../dependencies';

interface LocalMediaState {
  /** An index of the user's media directory, rebuilt at each start. */
  filesByMediaId: Record<string, StoredFile>;
  /** Shots and picks that are on their way into each draft. */
  processingCountByDraftId: Record<string, number>;
  /** The unprocessed photos whose processed copies are being made. */
  processingMediaIds: string[];
  /** Shots and picks that did not reach each draft, since the app started. */
  failureCountByDraftId: Record<string, number>;
}

const initialState: LocalMediaState = {
  filesByMediaId: {},
  processingCountByDraftId: {},
  processingMediaIds: [],
  failureCountByDraftId: {},
};

export const { reducer: localMediaReducer, actions: localMediaActions } = createSlice({
  name: 'localMedia',
  initialState,
  reducers: {
    filesAdded(state, action: PayloadAction<StoredFile[]>) {
      for (const file of action.payload)
        state.filesByMediaId[getMediaIdFromPath(file.relativePath)] = file;
    },
    filesRemoved(state, action: PayloadAction<StoredFile[]>) {
      for (const file of action.payload)
        delete state.filesByMediaId[getMediaIdFromPath(file.relativePath)];
    },
    processingCountChanged(state, action: PayloadAction<{ draftId: string; difference: number }>) {
      const { draftId, difference } = action.payload;
      state.processingCountByDraftId[draftId] =
        (state.processingCountByDraftId[draftId] ?? 0) + difference;
    },
    photoProcessingChanged(
      state,
      action: PayloadAction<{ mediaId: string; isProcessing: boolean }>,
    ) {
      const { mediaId, isProcessing } = action.payload;
      state.processingMediaIds = state.processingMediaIds.filter((id) => id !== mediaId);
      if (isProcessing) state.processingMediaIds.push(mediaId);
    },
    attachmentFailed(state, action: PayloadAction<{ draftId: string }>) {
      const { draftId } = action.payload;
      state.failureCountByDraftId[draftId] = (state.failureCountByDraftId[draftId] ?? 0) + 1;
    },
  },
});
