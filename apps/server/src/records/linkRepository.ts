import type { ActionPatch, ActionSource, CorrectiveAction } from '@toeboard/shared';
import type { Transaction } from '../db/database';
import { findRecord } from './recordReadRepository';

export async function findActionSource(
  transaction: Transaction,
  { source_type, source_id }: ActionPatch,
): Promise<ActionSource | undefined> {
  if (!source_id) return undefined;
  if (source_type === 'report') return findRecord(transaction, 'reports', source_id);
  const answer = await transaction
    .selectFrom('inspection_answers')
    .select('inspection_id')
    .where('id', '=', source_id)
    .executeTakeFirst();
  return answer && findRecord(transaction, 'inspections', answer.inspection_id);
}

export function selectReportActions(
  transaction: Transaction,
  reportId: string,
): Promise<Pick<CorrectiveAction, 'status'>[]> {
  return transaction
    .selectFrom('corrective_actions')
    .select('status')
    .where('source_type', '=', 'report')
    .where('source_id', '=', reportId)
    .execute();
}
