import { assertNoFieldErrors, parseInput } from '../errors';
import { reportInputSchema, type Report, type ReportPatch } from '../schemas/report';
import type { RuleContext } from './context';
import { validateFixedFields } from './fieldValidation';
import { appendFieldChanges, appendStatusEvent, diffFields } from './history';
import {
  applyReportPatch,
  buildSubmittedReport,
  diffReports,
  hasSameSeverityLevels,
  startReview,
} from './reportChanges';
import { assertCanEditReport } from './reportPermissions';
import { validateReportContent, validateReportSeverity } from './reportValidation';

/** A report keeps the type and the template version that it was started on. */
const FIXED_FIELDS = ['type', 'template_version'] as const;

const NO_SEVERITY = { likelihood: null, consequence: null };

export function createReport(id: string, patch: ReportPatch, context: RuleContext): Report {
  const { actor, config } = context;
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

  return appendStatusEvent(
    startReview(submittedReport, config),
    {
      record_type: 'reports',
      transition: 'submit',
      from_status: submittedReport.status,
      reason: null,
      at: submittedReport.created_at,
    },
    context,
  );
}

export function updateReport(report: Report, patch: ReportPatch, context: RuleContext): Report {
  const { actor, config } = context;
  const patchedReport = applyReportPatch(report, patch, context);
  const differences = diffReports(report, patchedReport);
  if (differences.length === 0) return report;

  assertCanEditReport(actor, report, differences);
  assertNoFieldErrors(validateFixedFields(FIXED_FIELDS, report, patchedReport));
  assertNoFieldErrors(validateReportContent(patchedReport, config));
  // Levels set under an earlier, larger matrix stay valid until someone changes them.
  if (!hasSameSeverityLevels(report, patchedReport)) {
    assertNoFieldErrors(validateReportSeverity(patchedReport, config.severity_matrix));
  }
  return appendFieldChanges(patchedReport, differences, context);
}
