import {
  CommandError,
  selectRecordQueueItems,
  type AppThunk,
} from '../../../apps/mobile/src/store';
import type { ExpectedWrite } from '../model/Ledger';
import type { SessionContext } from './Command';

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

/** Enters a write in the ledger, and runs the command that queues it. True if it was queued. */
export async function recordWrite(
  { ledger, origin, store }: SessionContext,
  details: Pick<ExpectedWrite, 'recordId' | 'effect' | 'uploads' | 'matchesPayload'>,
  command: AppThunk<Promise<unknown>>,
): Promise<boolean> {
  const write: ExpectedWrite = { ...origin, ...details, outcome: 'unknown' };
  ledger.writes.push(write);
  write.outcome = (await catchStorageFailure(store.dispatch(command))) ? 'queued' : 'not_queued';
  return write.outcome === 'queued';
}

/** Runs a command that discards a record's items. If it fails, they are still owed delivery. */
export async function recordDiscard(
  { ledger, state, store }: SessionContext,
  recordId: string,
  command: AppThunk<Promise<void>>,
): Promise<boolean> {
  const items = selectRecordQueueItems(state, recordId);
  for (const item of items) ledger.discardedItems.add(item);
  if (await catchStorageFailure(store.dispatch(command))) return true;
  for (const item of items) ledger.discardedItems.delete(item);
  return false;
}
