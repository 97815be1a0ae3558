import { ACTION_TRANSITIONS, canEditAction, canRaiseAction, canTransition } from '@toeboard/shared';
import fc from 'fast-check';
import {
  enqueueActionEdit,
  selectAction,
  selectReport,
  startActionCompletion,
  submitActionCompletion,
  updateDraftValues,
} from '../../../apps/mobile/src/store';
import { defineRecordCommand, type CommandGenerator, type SessionContext } from './Command';
import { attachMedia, listDraftUploads } from './media';
import { recordWrites } from './outcomes';
import { raiseAction } from './raiseAction';
import { getUserId, listWritableIds, sendTransition, startNewDraft } from './records';
import { roleArbitrary } from './sessionCommands';

type TransitionName = keyof typeof ACTION_TRANSITIONS;

function listActionIds(context: SessionContext, transition: TransitionName): string[] {
  return listWritableIds(context, 'corrective_actions', (user, action) =>
    canTransition(user, action, ACTION_TRANSITIONS[transition]),
  );
}

const raiseFromReport = defineRecordCommand(
  {
    name: 'raiseAction',
    weight: 12,
    parameters: { ownerRole: roleArbitrary },
    listRecordIds: (context) =>
      listWritableIds(
        context,
        'reports',
        (user, { status }) => status !== 'closed' && canRaiseAction(user, 'report'),
      ),
  },
  (context, sourceId, { ownerRole }) => {
    const siteId = selectReport(context.state, sourceId)!.site_id;
    return raiseAction(context, { sourceType: 'report', sourceId, siteId }, ownerRole);
  },
);

const editAction = defineRecordCommand(
  {
    name: 'editAction',
    weight: 5,
    parameters: { ownerRole: roleArbitrary },
    listRecordIds: (context) => listWritableIds(context, 'corrective_actions', canEditAction),
  },
  async (context, recordId, { ownerRole }) => {
    const action = selectAction(context.state, recordId)!;
    const title = `Title ${context.ledger.generateUniqueNumber()}`;
    const owner_id = getUserId(context, ownerRole);
    const values = { title, ...(owner_id !== action.owner_id && { owner_id }) };
    await recordWrites(
      context,
      [{ recordId, effect: { type: 'update', values, uniqueField: 'title' } }],
      enqueueActionEdit(recordId, action, { ...action, ...values }),
    );
  },
);

const completeAction = defineRecordCommand(
  {
    name: 'completeAction',
    weight: 14,
    parameters: { hasPhoto: fc.boolean() },
    listRecordIds: (context) => listActionIds(context, 'complete'),
  },
  async (context, recordId, { hasPhoto }) => {
    const { state, store, ledger } = context;
    const action = selectAction(state, recordId)!;
    const draftId = startNewDraft(context, startActionCompletion(action));
    const note = `Done ${ledger.generateUniqueNumber()}`;
    store.dispatch(updateDraftValues(draftId, 'action_completion', { completion_note: note }));
    if (hasPhoto) await attachMedia(context, draftId, 'photo');
    const statusVersion = action.status_version;
    const effect = { type: 'transition', transition: 'complete', statusVersion, note } as const;
    const uploads = listDraftUploads(context, draftId);
    await recordWrites(context, [{ recordId, effect, uploads }], submitActionCompletion(draftId));
  },
);

function defineVerificationCommand(transition: TransitionName, weight: number): CommandGenerator {
  return defineRecordCommand(
    {
      name: `${transition}Action`,
      weight,
      parameters: { tapCount: fc.constantFrom(1, 2) },
      listRecordIds: (context) => listActionIds(context, transition),
    },
    (context, recordId, { tapCount }) =>
      sendTransition(context, recordId, { transition, tapCount, hasReason: true }),
  );
}

export const ACTION_COMMANDS = [
  raiseFromReport,
  editAction,
  completeAction,
  defineVerificationCommand('close', 7),
  defineVerificationCommand('reopen', 20),
];
