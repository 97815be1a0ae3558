import type { Role } from '@toeboard/shared';
import {
  startActionDraft,
  submitActionDraft,
  updateDraftValues,
  type ActionDraftSource,
} from '../../../apps/mobile/src/store';
import { DUE_DATE } from '../backends/tenantFile';
import type { SessionContext } from './Command';
import { recordWrites } from './outcomes';
import { getUserId, startNewDraft } from './records';

export async function raiseAction(
  context: SessionContext,
  source: ActionDraftSource,
  ownerRole: Role,
): Promise<void> {
  const { store, ledger } = context;
  const { sourceType, sourceId } = source;
  const recordId = startNewDraft(context, startActionDraft(source));
  const values = { description: `Action ${ledger.generateUniqueNumber()}`, due_date: DUE_DATE };
  const editableValues = { title: 'Fit toe board', owner_id: getUserId(context, ownerRole) };
  store.dispatch(updateDraftValues(recordId, 'new_action', { ...values, ...editableValues }));
  if (sourceType === 'report') ledger.reportIdByActionId.set(recordId, sourceId);
  await recordWrites(
    context,
    [{ recordId, effect: { type: 'create', values, sourceId } }],
    submitActionDraft(recordId),
  );
}
