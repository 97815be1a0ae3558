import { assertNoFieldErrors, parseInput } from '../errors';
import type { TenantConfig } from '../schemas/config';
import type { StatusEvent } from '../schemas/recordBase';
import { reportInputSchema, type Report, type ReportPatch } from '../schemas/report';
import type { RuleContext } from './context';
import { appendFieldChanges, diffFields } from './history';
import { assertModule } from './modules';
import {
  applyReportPatch,
  buildSubmittedReport,
  diffReports,
  hasSameSeverityLevels,
} from './reportChanges';
import { assertCanEditReport } from './reportPermissions';
import {
  validateFixedFields,
  validateReportContent,
  validateReportSeverity,
} from './reportValidation';
import { canViewRecord, createRecordNotFoundError } from './visibility';

const NO_SEVERITY = { likelihood: null, consequence: null };

/** Copies the tenant's chain onto the report and moves it to step 0. An empty chain approves it. */
export function startReview(report: Report, config: TenantConfig): Report {
  const steps =
    config.approval_chains.find((chain) => chain.report_type === report.type)?.steps ?? [];
  return {
    ...report,
    status: steps.length === 0 ? 'approved' : 'in_review',
    approval_chain: steps,
    approval_step: 0,
    reject_reason: null,
  };
}

function createReport(id: string, patch: ReportPatch, context: RuleContext): Report {
  const { actor, config, now, generateId } = context;
  const submittedReport = buildSubmittedReport(id, parseInput(reportInputSchema, patch), context);
  const severityDifferences = diffFields(
    ['likelihood', 'consequence'],
    NO_SEVERITY,
    submittedReport,
  );
  assertCanEditReport(actor, submittedReport, severityDifferences);
  assertNoFieldErrors({
    ...validateReportSeverity(submittedReport, config.severity_matrix),
    ...validateReportContent(submittedReport, config),
  });

  const report = startReview(submittedReport, config);
  const submitEvent: StatusEvent = {
    id: generateId(),
    record_type: 'reports',
    record_id: id,
    transition: 'submit',
    from_status: submittedReport.status,
    to_status: report.status,
    actor_id: actor.id,
    reason: null,
    at: report.created_at,
    received_at: now,
  };
  return { ...report, status_events: [submitEvent] };
}

function updateReport(report: Report, patch: ReportPatch, context: RuleContext): Report {
  const { actor, config } = context;
  if (!canViewRecord(actor, config.tenant, { table: 'reports', record: report })) {
    throw createRecordNotFoundError('reports', report.id);
  }
  const patchedReport = applyReportPatch(report, patch, context);
  const differences = diffReports(report, patchedReport);
  if (differences.length === 0) return report;

  assertCanEditReport(actor, report, differences);
  assertNoFieldErrors(validateFixedFields(report, patchedReport));
  assertNoFieldErrors(validateReportContent(patchedReport, config));
  // Levels set under an earlier, larger matrix stay valid until someone changes them.
  if (!hasSameSeverityLevels(report, patchedReport)) {
    assertNoFieldErrors(validateReportSeverity(patchedReport, config.severity_matrix));
  }
  return appendFieldChanges(patchedReport, differences, context);
}

/**
 * The whole rule for `PUT /records/reports/{id}`. Returns the report to store, or `existingReport`
 * itself when `patch` changes nothing. Throws an `ApiError` when the request is refused.
 */
export function upsertReport(
  id: string,
  existingReport: Report | undefined,
  patch: ReportPatch,
  context: RuleContext,
): Report {
  assertModule(context.config.tenant, context.actor.role, 'reports');
  return existingReport
    ? updateReport(existingReport, patch, context)
    : createReport(id, patch, context);
}
