import {
  CommandError,
  selectRecordQueueItems,
  type AppThunk,
} from '../../../apps/mobile/src/store';
import type { ExpectedEffect, ExpectedUpload, ExpectedWrite } from '../model/Ledger';
import type { SessionContext } from './Command';

interface WriteDetails {
  recordId: string;
  effect: ExpectedEffect;
  uploads?: ExpectedUpload[];
}

/** Resolves to null when the app tells the user that it could not store the change. */
export async function catchStorageFailure<Value>(
  command: Promise<Value>,
): Promise<{ value: Value } | null> {
  try {
    return { value: await command };
  } catch (error) {
    if (error instanceof CommandError && error.code === 'storage_failed') return null;
    throw error;
  }
}

/** Enters writes in the ledger, and runs the command that queues them. True if they were queued. */
export async function recordWrites(
  { simulation, ledger, origin, store }: SessionContext,
  details: WriteDetails[],
  command: AppThunk<Promise<unknown>>,
): Promise<boolean> {
  simulation.clock.shiftDate(1);
  const timeMs = simulation.clock.getTimeMs();
  const writes = details.map((detail): ExpectedWrite => ({
    ...origin,
    uploads: [],
    ...detail,
    timeMs,
    outcome: 'unknown',
  }));
  ledger.writes.push(...writes);
  const isQueued = (await catchStorageFailure(store.dispatch(command))) !== null;
  for (const write of writes) write.outcome = isQueued ? 'queued' : 'not_queued';
  return isQueued;
}

/** Runs `command` once for each of `tapCount` quick taps. */
export function repeatCommand(
  command: AppThunk<Promise<unknown>>,
  tapCount: number,
): AppThunk<Promise<unknown>> {
  return (dispatch) => Promise.all(Array.from({ length: tapCount }, () => dispatch(command)));
}

/** Runs a command that discards a record's items. If it fails, they are still owed delivery. */
export async function recordDiscard(
  { ledger, state, store }: SessionContext,
  recordId: string,
  command: AppThunk<Promise<void>>,
): Promise<boolean> {
  const items = selectRecordQueueItems(state, recordId);
  ledger.discardedRecordIds.add(recordId);
  for (const item of items) ledger.discardedItems.add(item);
  if (await catchStorageFailure(store.dispatch(command))) return true;
  for (const item of items) ledger.discardedItems.delete(item);
  return false;
}
