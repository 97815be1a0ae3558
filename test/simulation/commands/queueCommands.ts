import {
  discardRecordItems,
  editReportAsDraft,
  retryRecordItems,
  selectCanEditReportAsDraft,
  selectLinkedActions,
  selectQueueItemsByRecordId,
  selectReport,
  sendRecordFirst,
} from '../../../apps/mobile/src/store';
import { defineRecordCommand, type SessionContext } from './Command';
import { recordDiscard } from './outcomes';

function listQueuedRecordIds({ state }: SessionContext): string[] {
  return [...selectQueueItemsByRecordId(state).keys()];
}

const retry = defineRecordCommand(
  { name: 'retry', weight: 6, parameters: {}, listRecordIds: listQueuedRecordIds },
  async ({ store }, recordId) => store.dispatch(retryRecordItems(recordId)),
);

const sendFirst = defineRecordCommand(
  { name: 'sendFirst', weight: 14, parameters: {}, listRecordIds: listQueuedRecordIds },
  async ({ store }, recordId) => store.dispatch(sendRecordFirst(recordId)),
);

async function discardRecord(context: SessionContext, recordId: string): Promise<void> {
  context.ledger.draftsById.delete(recordId);
  await recordDiscard(context, recordId, discardRecordItems(recordId));
}

const discard = defineRecordCommand(
  { name: 'discard', weight: 8, parameters: {}, listRecordIds: listQueuedRecordIds },
  discardRecord,
);

const discardActionSource = defineRecordCommand(
  {
    name: 'discardActionSource',
    weight: 20,
    parameters: {},
    listRecordIds: (context) =>
      listQueuedRecordIds(context).filter(
        (id) => selectLinkedActions(context.state, id).length > 0,
      ),
  },
  discardRecord,
);

const editAsDraft = defineRecordCommand(
  {
    name: 'editAsDraft',
    weight: 50,
    parameters: {},
    listRecordIds: (context) =>
      listQueuedRecordIds(context).filter((id) => selectCanEditReportAsDraft(context.state, id)),
  },
  async (context, recordId) => {
    const { ledger, origin, state } = context;
    const { title, media } = selectReport(state, recordId)!;
    const mediaIds = new Set(media.map(({ id }) => id));
    ledger.draftsById.set(recordId, { ...origin, title, mediaIds });
    const isDraft = await recordDiscard(context, recordId, editReportAsDraft(recordId));
    if (!isDraft) ledger.draftsById.delete(recordId);
  },
);

export const QUEUE_COMMANDS = [retry, sendFirst, discard, discardActionSource, editAsDraft];
