import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import type { User } from '@toeboard/shared';
import type { Persistence } from './persistence';
import { configReducer } from './slices/configSlice';
import { connectionReducer } from './slices/connectionSlice';
import { draftsReducer } from './slices/draftsSlice';
import { drainReducer } from './slices/drainSlice';
import { etagsReducer } from './slices/etagsSlice';
import { localMediaReducer } from './slices/localMediaSlice';
import { metadataReducer } from './slices/metadataSlice';
import { openRecordsReducer } from './slices/openRecordsSlice';
import { queueReducer } from './slices/queueSlice';
import { recordsReducer } from './slices/recordsSlice';
import { refreshReducer } from './slices/refreshSlice';
import { remindersReducer } from './slices/remindersSlice';
import { createSessionReducer, type SessionState } from './slices/sessionSlice';
import { storageReducer } from './slices/storageSlice';

export interface RootState {
  queue: ReturnType<typeof queueReducer>;
  drafts: ReturnType<typeof draftsReducer>;
  records: ReturnType<typeof recordsReducer>;
  config: ReturnType<typeof configReducer>;
  etags: ReturnType<typeof etagsReducer>;
  metadata: ReturnType<typeof metadataReducer>;
  session: SessionState;
  connection: ReturnType<typeof connectionReducer>;
  drain: ReturnType<typeof drainReducer>;
  refresh: ReturnType<typeof refreshReducer>;
  openRecords: ReturnType<typeof openRecordsReducer>;
  localMedia: ReturnType<typeof localMediaReducer>;
  storage: ReturnType<typeof storageReducer>;
  reminders: ReturnType<typeof remindersReducer>;
}

export function createRootReducer(user: User, { persistSlice }: Persistence): Reducer<RootState> {
  return combineReducers({
    queue: persistSlice('queue', queueReducer),
    drafts: persistSlice('drafts', draftsReducer),
    records: persistSlice('records', recordsReducer),
    config: persistSlice('config', configReducer),
    etags: persistSlice('etags', etagsReducer),
    metadata: persistSlice('metadata', metadataReducer),
    session: createSessionReducer(user),
    connection: connectionReducer,
    drain: drainReducer,
    refresh: refreshReducer,
    openRecords: openRecordsReducer,
    localMedia: localMediaReducer,
    storage: storageReducer,
    reminders: remindersReducer,
  });
}
