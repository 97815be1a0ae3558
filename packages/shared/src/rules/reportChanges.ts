import type { TenantConfig } from '../schemas/config';
import type { Media } from '../schemas/media';
import type { Report, ReportInput, ReportPatch } from '../schemas/report';
import { diffAnswers, getAnswer, mergeAnswers } from './answers';
import type { Actor, ChangeContext } from './context';
import { buildRecordBase, diffFields, diffMedia, type FieldDifference } from './history';
import { addMedia, replaceOwnMedia, type MediaOwner } from './media';
import { omitUndefined } from './patch';
import { calculateSeverity } from './riskScore';

// These functions validate nothing, so the phone can use them to show any queued change.

const SCALAR_FIELDS = [
  'type',
  'template_version',
  'title',
  'description',
  'occurred_at',
  'site_id',
  'lat',
  'lng',
  'likelihood',
  'consequence',
] as const;

function getMediaOwner(reportId: string, actor: Actor): MediaOwner {
  return { parent_type: 'report', parent_id: reportId, uploader_id: actor.id };
}

/** Builds a report with the status `submitted`, as it is before the server starts its review. */
export function buildSubmittedReport(
  id: string,
  input: ReportInput,
  context: ChangeContext,
): Report {
  const { actor, config } = context;
  const levels = { likelihood: input.likelihood ?? null, consequence: input.consequence ?? null };
  return {
    author_id: actor.id,
    site_id: input.site_id,
    type: input.type,
    template_version: input.template_version,
    title: input.title,
    description: input.description,
    occurred_at: input.occurred_at,
    lat: input.lat ?? null,
    lng: input.lng ?? null,
    answers: mergeAnswers({}, input.answers),
    ...levels,
    ...calculateSeverity(levels, config?.severity_matrix),
    status: 'submitted',
    approval_chain: [],
    approval_step: 0,
    reject_reason: null,
    ...buildRecordBase(id, input.created_at, context),
    media: addMedia([], input.media ?? [], getMediaOwner(id, actor)),
  };
}

/** Copies the tenant's chain onto the report and moves it to step 0. An empty chain approves it. */
export function startReview(report: Report, config: TenantConfig | null): Report {
  const chain = config?.approval_chains.find(({ report_type }) => report_type === report.type);
  const steps = chain?.steps ?? report.approval_chain;
  return {
    ...report,
    status: steps.length === 0 ? 'approved' : 'in_review',
    approval_chain: steps,
    approval_step: 0,
    reject_reason: null,
  };
}

function patchMedia(report: Report, patch: ReportPatch, actor: Actor): Media[] {
  const { media, added_media = [], removed_media_ids = [] } = patch;
  const owner = getMediaOwner(report.id, actor);
  const listedMedia = media ? replaceOwnMedia(report.media, media, owner) : report.media;
  const remainingMedia = listedMedia.filter(({ id }) => !removed_media_ids.includes(id));
  return addMedia(remainingMedia, added_media, owner);
}

/** Overwrites the fields that `patch` names. `created_at` is fixed at creation. */
export function applyReportPatch(
  report: Report,
  patch: ReportPatch,
  context: ChangeContext,
): Report {
  const { answers, media, added_media, removed_media_ids, created_at, ...scalarFields } = patch;
  const patchedReport: Report = {
    ...report,
    ...omitUndefined(scalarFields),
    answers: answers ? mergeAnswers(report.answers, answers) : report.answers,
    media: patchMedia(report, patch, context.actor),
  };
  if (hasSameSeverityLevels(report, patchedReport)) return patchedReport;
  return { ...patchedReport, ...calculateSeverity(patchedReport, context.config?.severity_matrix) };
}

export function hasSameSeverityLevels(before: Report, after: Report): boolean {
  return before.likelihood === after.likelihood && before.consequence === after.consequence;
}

export function diffReports(before: Report, after: Report): FieldDifference[] {
  const answerDifferences = Object.entries(diffAnswers(before.answers, after.answers)).map(
    ([key, value]) => ({
      field: `answers.${key}`,
      old_value: getAnswer(before.answers, key),
      new_value: value,
    }),
  );
  return [
    ...diffFields(SCALAR_FIELDS, before, after),
    ...answerDifferences,
    ...diffMedia(before.media, after.media),
  ];
}
