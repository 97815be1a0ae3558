import {
  listPageRecords,
  MODULE_BY_TABLE,
  type BackendClient,
  type RecordTable,
  type RequestOptions,
  type TableRecord,
} from '@toeboard/shared';
import { logUnexpectedError } from '../../sync/logUnexpectedError';
import { selectHasModule } from '../selectors/sessionSelectors';
import { openRecordActions } from '../slices/openRecordsSlice';
import { recordActions } from '../slices/recordsSlice';
import type { AppThunk } from '../types';

/** Makes a call that is never queued, with the session's access token. */
export function callBackend<Result>(
  request: (backend: BackendClient, options: RequestOptions) => Promise<Result>,
  signal?: AbortSignal,
): AppThunk<Promise<Result>> {
  return async (_dispatch, _getState, services) => {
    const { backend, tokens, sessionSignal } = services;
    try {
      return await tokens.callWithToken((accessToken) =>
        request(backend, { accessToken, signal: signal ?? sessionSignal }),
      );
    } catch (error) {
      logUnexpectedError(services, error);
      throw error;
    }
  };
}

/** Keeps a record and its links cached, however old, until the returned function is called. */
export function pinRecord(recordId: string): AppThunk<() => void> {
  return (dispatch) => {
    dispatch(openRecordActions.recordOpened(recordId));
    return () => void dispatch(openRecordActions.recordClosed(recordId));
  };
}

/** These calls run beside the queue's, so a response never replaces a copy that may be newer. */
function cacheMissingRecords(records: TableRecord[]): AppThunk {
  return (dispatch, getState) => {
    const { entities } = getState().records;
    const missingRecords = records.filter(({ record }) => !(record.id in entities));
    if (missingRecords.length === 0) return;
    dispatch(
      openRecordActions.recordsLoadedOnDemand(missingRecords.map(({ record }) => record.id)),
    );
    dispatch(recordActions.recordsReceived(missingRecords));
  };
}

function getLinkedTable({ table, record }: TableRecord): RecordTable | null {
  if (table !== 'corrective_actions') return 'corrective_actions';
  if (record.source_type === 'none') return null;
  return record.source_type === 'report' ? 'reports' : 'inspections';
}

function loadLinkedRecords(subject: TableRecord, signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const table = getLinkedTable(subject);
    if (!table || !selectHasModule(getState(), MODULE_BY_TABLE[table])) return;
    let cursor: string | undefined;
    do {
      const query = { linked_record_id: subject.record.id, cursor };
      const page = await dispatch(
        callBackend((backend, options) => backend.searchRecords(table, query, options), signal),
      );
      dispatch(cacheMissingRecords(page.records));
      cursor = page.next_cursor ?? undefined;
    } while (cursor);
  };
}

/**
 * Caches a record of any age, with its actions or its source. It does nothing for a record that
 * does not exist or that the user may not see.
 */
export function loadRecordWithLinks(
  recordId: string,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!(recordId in getState().records.entities)) {
      const page = await dispatch(
        callBackend(
          (backend, options) => backend.getWorkingSet({ ids: [recordId] }, options),
          signal,
        ),
      );
      dispatch(cacheMissingRecords(listPageRecords(page)));
    }
    const subject = getState().records.entities[recordId];
    if (subject) await dispatch(loadLinkedRecords(subject, signal));
  };
}
