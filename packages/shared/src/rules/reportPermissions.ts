import { createApiError } from '../errors';
import type { Report, ReportStatus } from '../schemas/report';
import type { Actor } from './context';
import type { FieldDifference } from './history';
import { isReviewer } from './visibility';

export type ReportEdit = 'content' | 'answers' | 'severity' | 'add_media' | 'remove_media';

const UNTIL_CLOSED: ReportStatus[] = ['submitted', 'in_review', 'approved', 'rejected'];

/** The statuses in which the author, and a supervisor or office user, may make each edit. */
const EDITABLE_STATUSES: Record<ReportEdit, { author: ReportStatus[]; reviewer: ReportStatus[] }> =
  {
    content: { author: ['rejected'], reviewer: [] },
    answers: { author: ['rejected'], reviewer: UNTIL_CLOSED },
    severity: { author: [], reviewer: UNTIL_CLOSED },
    add_media: { author: UNTIL_CLOSED, reviewer: [] },
    remove_media: { author: ['rejected'], reviewer: [] },
  };

export function canEditReport(actor: Actor, report: Report, edit: ReportEdit): boolean {
  const statuses = EDITABLE_STATUSES[edit];
  if (actor.id === report.author_id && statuses.author.includes(report.status)) return true;
  return isReviewer(actor.role) && statuses.reviewer.includes(report.status);
}

/** True when the report's current approval step belongs to the actor's role. */
export function isAwaitingApprovalBy(actor: Actor, report: Report): boolean {
  return (
    report.status === 'in_review' && report.approval_chain[report.approval_step] === actor.role
  );
}

export function classifyReportEdit({ field, new_value }: FieldDifference): ReportEdit {
  if (field === 'media') return new_value === null ? 'remove_media' : 'add_media';
  if (field === 'likelihood' || field === 'consequence') return 'severity';
  return field.startsWith('answers.') ? 'answers' : 'content';
}

export function assertCanEditReport(
  actor: Actor,
  report: Report,
  differences: FieldDifference[],
): void {
  const forbiddenDifference = differences.find(
    (difference) => !canEditReport(actor, report, classifyReportEdit(difference)),
  );
  if (!forbiddenDifference) return;
  const target =
    report.status === 'submitted' ? 'a new report' : `a report with status ${report.status}`;
  throw createApiError(
    'forbidden',
    `role ${actor.role} cannot set ${forbiddenDifference.field} on ${target}`,
  );
}
