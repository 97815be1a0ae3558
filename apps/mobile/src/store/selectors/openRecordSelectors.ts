import { getFinishedAt, isRaisedFrom } from '@toeboard/shared';
import type { RootState } from '../rootReducer';
import { selectRecordQueueItems } from './queueSelectors';
import { selectRecord } from './recordSelectors';

export function selectOnDemandRecordIds(state: RootState): string[] {
  return state.openRecords.onDemandIds;
}

/** True for a cached record that a detail screen shows, as its subject or as a link. */
export function selectIsRecordPinned(state: RootState, recordId: string): boolean {
  const { entities } = state.records;
  const candidate = entities[recordId];
  if (!candidate) return false;
  return state.openRecords.openIds
    .flatMap((id) => entities[id] ?? [])
    .some(
      (openRecord) =>
        openRecord === candidate ||
        isRaisedFrom(candidate, openRecord) ||
        isRaisedFrom(openRecord, candidate),
    );
}

/** The working set holds every link of an unfinished record, but not those of a finished one. */
export function selectAreLinksCached(state: RootState, recordId: string): boolean {
  const serverCopy = state.records.entities[recordId];
  if (serverCopy) return getFinishedAt(serverCopy) === null;
  return selectRecord(state, recordId) !== undefined;
}

/** True when the phone has a copy of the record, or the user's unsent work on it. */
export function selectHasLocalContent(state: RootState, recordId: string): boolean {
  return (
    recordId in state.records.entities ||
    selectRecordQueueItems(state, recordId).length > 0 ||
    Object.values(state.drafts.entities).some((draft) => draft.record_id === recordId)
  );
}
