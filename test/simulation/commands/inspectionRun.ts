import type { AnswerResult } from '@toeboard/shared';
import {
  answerChecklistItem,
  finishInspectionRun,
  finishRunAsAdHoc,
  selectRun,
  selectRunAnswers,
  selectRunChecklist,
  selectRunConflict,
  updateAnswerNote,
} from '../../../apps/mobile/src/store';
import { startRecordTask, type SessionContext } from './Command';
import { attachMedia, listDraftUploads } from './media';
import { catchStorageFailure, recordWrites, repeatCommand } from './outcomes';
import { raiseAction } from './raiseAction';

export interface AnswerPlan {
  result: AnswerResult;
  hasPhoto: boolean;
}

function listAnswers({ store }: SessionContext, runId: string) {
  return [...selectRunAnswers(store.getState(), runId).values()];
}

/** A kill can leave behind the draft of a run that was sent. Users do not work on that one. */
export function isRunSent(context: SessionContext, runId: string): boolean {
  return listAnswers(context, runId).some(({ id }) => context.simulation.network.hasDelivered(id));
}

/** A failed item also gets an action, which is queued before the run is finished. */
async function answerItem(
  context: SessionContext,
  runId: string,
  itemId: string,
  plan: AnswerPlan,
) {
  const { store, ledger, origin } = context;
  const command = answerChecklistItem(runId, itemId, plan.result);
  const isSaved = await catchStorageFailure(store.dispatch(command));
  const answerId = selectRunAnswers(store.getState(), runId).get(itemId)!.id;
  if (isSaved) ledger.originByAnswerId.set(answerId, origin);
  if (plan.hasPhoto) await attachMedia(context, answerId, 'photo');
  if (plan.result !== 'fail') return;
  const siteId = selectRun(store.getState(), runId)!.site_id;
  const source = { sourceType: 'inspection_answer', sourceId: answerId, siteId } as const;
  await raiseAction(context, source, 'worker');
}

/** The screen offers only "Send as ad hoc" once the phone knows of a conflict. */
async function finishRun(context: SessionContext, runId: string, tapCount: number) {
  const { simulation, store, ledger } = context;
  const note = `Note ${ledger.generateUniqueNumber()}`;
  const answers = listAnswers(context, runId).map(({ id, item_id, values }) => ({
    id,
    item_id,
    result: values.result,
    note,
  }));
  for (const { id } of answers) store.dispatch(updateAnswerNote(id, note));

  const conflict = selectRunConflict(store.getState(), runId);
  const command = conflict ? finishRunAsAdHoc(runId) : finishInspectionRun(runId);
  const recordId = selectRun(store.getState(), runId)!.record_id;
  const effect = { type: 'transition', transition: 'complete', statusVersion: 0, answers } as const;
  const details = { recordId, effect, uploads: listDraftUploads(context, runId) };
  const finish = recordWrites(context, [details], repeatCommand(command, tapCount));
  // The conversion moves the run to record `runId`, which also takes one command at a time.
  if (conflict)
    startRecordTask(
      context,
      runId,
      finish.then(() => undefined),
    );
  const isQueued = await finish;
  if (isQueued && conflict) simulation.statistics.countOutcome(`ad hoc before Finish: ${conflict}`);
}

/** Answers one unanswered item for each of `plans`, and finishes the run if none is left. */
export async function continueRun(
  context: SessionContext,
  runId: string,
  { plans, tapCount }: { plans: AnswerPlan[]; tapCount: number },
): Promise<void> {
  const state = context.store.getState();
  const items = selectRunChecklist(state, runId)!.items.filter(
    ({ id }) => !selectRunAnswers(state, runId).has(id),
  );
  for (const [index, { id }] of items.entries()) {
    const plan = plans[index];
    if (!plan) return;
    await answerItem(context, runId, id, plan);
  }
  await finishRun(context, runId, tapCount);
}
