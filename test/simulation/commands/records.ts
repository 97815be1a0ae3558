import type { RecordTable, RecordTransition, Role, TableRecord, User } from '@toeboard/shared';
import {
  deleteDraft,
  enqueueTransition,
  hasDraftContent,
  selectConfig,
  selectDraft,
  selectHasRefusedWrite,
  selectRecord,
  selectRecords,
  selectUser,
  type AppThunk,
} from '../../../apps/mobile/src/store';
import type { SessionContext } from './Command';
import { recordWrites, repeatCommand } from './outcomes';

/** The records whose screen offers a change: `isAllowed` holds, and no write has been refused. */
export function listWritableIds<Table extends RecordTable>(
  { state }: SessionContext,
  table: Table,
  isAllowed: (user: User, record: TableRecord<Table>['record']) => boolean,
): string[] {
  if (!selectConfig(state)) return [];
  const entries = selectRecords(state).filter((entry) => entry.table === table);
  return (entries as TableRecord<Table>[])
    .filter(({ record }) => isAllowed(selectUser(state), record))
    .map(({ record }) => record.id)
    .filter((id) => !selectHasRefusedWrite(state, id));
}

export function getUserId({ state }: SessionContext, role: Role): string {
  return selectConfig(state)!.users.find((user) => user.role === role)!.id;
}

/** Deletes the drafts that failed or killed commands left, so that two writes share no content. */
export function startNewDraft(
  context: SessionContext,
  startOrResumeDraft: AppThunk<string>,
): string {
  const { simulation, store } = context;
  const draftId = store.dispatch(startOrResumeDraft);
  if (!hasDraftContent(selectDraft(store.getState(), draftId)!)) return draftId;
  simulation.startTask(store.dispatch(deleteDraft(draftId)));
  return startNewDraft(context, startOrResumeDraft);
}

/** Queues a transition that has no draft, from the version on screen. */
export async function sendTransition(
  context: SessionContext,
  recordId: string,
  { transition, hasReason, tapCount }: { transition: string; hasReason: boolean; tapCount: number },
): Promise<void> {
  const { table, record } = selectRecord(context.store.getState(), recordId)!;
  const statusVersion = record.status_version;
  const note = hasReason ? `Reason ${context.ledger.generateUniqueNumber()}` : undefined;
  const request = { table, transition, status_version: statusVersion, reason: note };
  await recordWrites(
    context,
    [{ recordId, effect: { type: 'transition', transition, statusVersion, note } }],
    repeatCommand(enqueueTransition(recordId, request as RecordTransition), tapCount),
  );
}
