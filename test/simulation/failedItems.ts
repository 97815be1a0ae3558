import assert from 'node:assert/strict';
import {
  discardRecordItems,
  selectFailedRecordIds,
  selectRecordQueueItems,
  selectRefusedRun,
  sendAsAdHoc,
  type AppStore,
} from '../../apps/mobile/src/store';
import { isWriteItem } from '../../apps/mobile/src/sync/queueItem';
import { isItemRefused } from '../../apps/mobile/src/sync/retryPolicy';
import type { Simulation } from './model/Simulation';

/** What the server answers when someone else closed, reassigned or transitioned a record first. */
const LOST_RACE_CODES = ['record_conflict', 'forbidden', 'not_found'];

/** More than any scenario has records, so reaching it means that a resolution repeats for ever. */
const MAX_RESOLUTION_COUNT = 500;

/** Sends a refused run as ad hoc, and discards any other refused change. */
function resolveFailedRecord(simulation: Simulation, store: AppStore, recordId: string): void {
  const { ledger, statistics } = simulation;
  const items = selectRecordQueueItems(store.getState(), recordId);
  const writes = items.filter(isWriteItem);
  const refusedItem = writes.find(isItemRefused);
  const code = refusedItem?.last_error?.code ?? '';
  const isCreation = refusedItem?.op === 'upsert' && refusedItem.draft_id === recordId;
  assert(
    refusedItem && LOST_RACE_CODES.includes(code) && !isCreation,
    `record ${recordId} failed without losing a race: ${JSON.stringify(items)}`,
  );

  const refusedRun = selectRefusedRun(store.getState(), recordId);
  if (refusedRun) {
    statistics.countOutcome(`ad hoc after refusal, in recovery: ${refusedRun.conflict}`);
    simulation.startTask(store.dispatch(sendAsAdHoc(recordId)));
    return;
  }
  assert(
    !writes.some((item) => item.table === 'inspections' && 'answers' in item.payload),
    `a refused run cannot be sent as ad hoc: ${JSON.stringify(writes)}`,
  );
  statistics.countOutcome(`shown as failed: ${refusedItem.table} ${refusedItem.op}, ${code}`);
  ledger.refusedItems.push(...writes);
  simulation.startTask(store.dispatch(discardRecordItems(recordId)));
}

/** Deals with each record that the Sync screen lists as failed, as its user would. */
export async function resolveFailedRecords(simulation: Simulation, store: AppStore): Promise<void> {
  for (let count = 0; count < MAX_RESOLUTION_COUNT; count += 1) {
    const [recordId] = selectFailedRecordIds(store.getState());
    if (!recordId) return;
    resolveFailedRecord(simulation, store, recordId);
    await simulation.runEvents();
  }
  const recordIds = selectFailedRecordIds(store.getState()).join(', ');
  assert.fail(`records ${recordIds} still fail after ${MAX_RESOLUTION_COUNT} resolutions`);
}
