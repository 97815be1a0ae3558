import { describe, expect, it } from 'vitest';
import { QUARRY_TENANT } from '../../../../dev/demo';
import {
  buildReport,
  buildReportInput,
  buildRuleContext,
  buildTenantConfig,
  generateId,
} from '../../../../test/support/builders';
import type { Report, ReportPatch } from '../schemas';
import { upsertRecord } from './recordUpsert';

function upsertReport(id, report, fields, context) {
  const current = report && { table: 'reports', record: report };
  return upsertRecord(current, { table: 'reports', id, fields }, context).record;
}

const author = buildRuleContext('worker');
const supervisor = buildRuleContext('supervisor');
const smallMatrixConfig = buildTenantConfig({ severity_matrix: QUARRY_TENANT.severity_matrix });
const photo = { id: generateId(), kind: 'photo' } as const;

function createReport(overrides: ReportPatch = {}, context = author) {
  return upsertReport(
    generateId(),
    undefined,
    buildReportInput(context.config, overrides),
    context,
  );
}

function updateReport(report: Report, patch: ReportPatch, context = author) {
  return upsertReport(report.id, report, patch, context);
}

describe('creating a report', () => {
  it.each([
    ['near_miss', 'in_review', ['supervisor', 'office']],
    ['observation', 'approved', []],
  ] as const)('gives a %s the status %s under the chain %j', (type, status, chain) => {
    const config = buildTenantConfig({ approval_chains: QUARRY_TENANT.approval_chains });

    expect(createReport({ type }, { ...author, config })).toMatchObject({
      status,
      approval_chain: chain,
      approval_step: 0,
    });
  });

  it("records the submit with the device's time and the server's time", () => {
    const createdAt = '2026-10-10T08:00:00.000Z';

    expect(createReport({ created_at: createdAt }).status_events).toMatchObject([
      { transition: 'submit', at: createdAt, received_at: author.now },
    ]);
  });

  it('refuses a partial input', () => {
    expect(() => upsertReport(generateId(), undefined, { title: 'Loose board' }, author)).toThrow(
      'site_id',
    );
  });

  it('refuses severity levels from a worker', () => {
    expect(() => createReport({ likelihood: 4, consequence: 3 })).toThrow(
      'role worker cannot set likelihood',
    );
  });

  it.each<[ReportPatch, string]>([
    [{ likelihood: 4, consequence: 4 }, 'likelihood: must be between 1 and 3, received 4'],
    [{ likelihood: 3, consequence: 5 }, 'consequence: must be between 1 and 4, received 5'],
    [{ likelihood: 1 }, 'consequence: is required with likelihood'],
    [{ lng: 0 }, 'lat: is required with lng'],
    [{ template_version: 2 }, 'template_version: no near_miss template with version 2'],
    [{ type: 'incident' }, 'answers.treatment: is required'],
  ])('refuses %j', (overrides, expectedMessage) => {
    expect(() => createReport(overrides, { ...supervisor, config: smallMatrixConfig })).toThrow(
      expectedMessage,
    );
  });
});

describe('updating a report', () => {
  it('returns the same object when nothing changes, even after closing', () => {
    const report = buildReport(author, { status: 'closed' });

    expect(updateReport(report, buildReportInput(author.config))).toBe(report);
  });

  it('does not return the report to another worker for an empty patch', () => {
    expect(() => updateReport(createReport(), {}, buildRuleContext('worker'))).toThrow(
      expect.objectContaining({ status: 404 }),
    );
  });

  it('does not modify the existing report', () => {
    const report = buildReport(author, { status: 'rejected' });
    const copy = structuredClone(report);

    updateReport(report, { title: 'Loose board', answers: { work_stopped: true }, media: [photo] });

    expect(report).toEqual(copy);
  });

  it('advances updated_at but not status_version', () => {
    const report = createReport();

    const { updated_at, status_version } = updateReport(report, { media: [photo] });

    expect(Date.parse(updated_at)).toBeGreaterThan(Date.parse(report.updated_at));
    expect(status_version).toBe(report.status_version);
  });

  it('lets the author edit a rejected report without resubmitting it', () => {
    const report = buildReport(author, { status: 'rejected' });

    expect(updateReport(report, { title: 'Loose board' })).toMatchObject({
      title: 'Loose board',
      status: 'rejected',
    });
  });

  it('refuses the removal of a photo during review', () => {
    const report = createReport({ media: [photo] });

    expect(() => updateReport(report, { media: [] })).toThrow('cannot set media');
  });

  it('keeps the existing items when added_media lists another', () => {
    const newPhoto = { ...photo, id: generateId() };

    const report = updateReport(createReport({ media: [photo] }), { added_media: [newPhoto] });

    expect(report.media).toMatchObject([photo, newPhoto]);
  });

  it('refuses added_media that takes the list over the limit', () => {
    const media = Array.from({ length: 10 }, () => ({ ...photo, id: generateId() }));

    expect(() => updateReport(createReport({ media }), { added_media: [photo] })).toThrow(
      'must have at most 10 items',
    );
  });

  it('removes only the items in removed_media_ids from a rejected report', () => {
    const otherPhoto = { ...photo, id: generateId() };
    const report = {
      ...createReport({ media: [photo, otherPhoto] }),
      status: 'rejected',
    } as Report;

    expect(updateReport(report, { removed_media_ids: [photo.id] }).media).toMatchObject([
      otherPhoto,
    ]);
  });

  it('refuses removed_media_ids during review', () => {
    const report = createReport({ media: [photo] });

    expect(() => updateReport(report, { removed_media_ids: [photo.id] })).toThrow(
      'cannot set media',
    );
  });

  it('refuses a whole patch for one forbidden field', () => {
    const patch = { likelihood: 4, consequence: 3, title: 'Loose board' };

    expect(() => updateReport(createReport(), patch, supervisor)).toThrow('cannot set title');
  });

  it.each<ReportPatch>([{ type: 'observation' }, { template_version: 2 }])(
    'refuses the change %j',
    (patch) => {
      expect(() => updateReport(buildReport(author, { status: 'rejected' }), patch)).toThrow(
        'cannot change from',
      );
    },
  );

  it('refuses new levels outside the matrix', () => {
    const context = { ...supervisor, config: smallMatrixConfig };

    expect(() => updateReport(createReport(), { likelihood: 5, consequence: 1 }, context)).toThrow(
      'likelihood: must be between 1 and 3',
    );
  });

  it('keeps levels from a larger matrix when another field changes', () => {
    const report = createReport({ likelihood: 5, consequence: 5 }, supervisor);
    const context = { ...supervisor, config: smallMatrixConfig };

    expect(updateReport(report, { answers: { work_stopped: true } }, context)).toMatchObject({
      risk_score: 25,
      severity_label: 'Critical',
    });
  });
});
