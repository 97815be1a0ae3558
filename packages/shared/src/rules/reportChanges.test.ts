import { describe, expect, it } from 'vitest';
import {
  buildReport,
  buildReportInput,
  buildRuleContext,
  generateId,
} from '../../../../test/support/builders';
import { applyReportPatch, buildSubmittedReport, diffReports } from './reportChanges';

const context = buildRuleContext();

describe('buildSubmittedReport', () => {
  it('builds a report without a configuration', () => {
    const input = buildReportInput(context.config);

    const report = buildSubmittedReport(generateId(), input, { ...context, config: null });

    expect(report).toMatchObject({
      ...input,
      status: 'submitted',
      author_id: context.actor.id,
      created_at: context.now,
    });
  });
});

describe('applyReportPatch', () => {
  const report = buildReport(context, { lat: 53.48, lng: -2.24 });

  it('clears a field that the patch sets to null', () => {
    expect(applyReportPatch(report, { lat: null }, context)).toEqual({ ...report, lat: null });
  });

  it('keeps a field that the patch sets to undefined, as its JSON form would', () => {
    expect(applyReportPatch(report, { title: undefined, lat: undefined }, context)).toEqual(report);
  });

  it('keeps created_at', () => {
    expect(applyReportPatch(report, { created_at: '2020-01-01T00:00:00.000Z' }, context)).toEqual(
      report,
    );
  });

  it.each([
    [4, 'Earlier label'],
    [5, 'High'],
  ])('with likelihood set from 4 to %d gives the label %s', (likelihood, expectedLabel) => {
    const ratedReport = {
      ...report,
      likelihood: 4,
      consequence: 3,
      severity_label: 'Earlier label',
    };

    expect(applyReportPatch(ratedReport, { likelihood }, context).severity_label).toBe(
      expectedLabel,
    );
  });
});

describe('diffReports', () => {
  it('lists each added, changed and removed answer', () => {
    const before = buildReport(context, { answers: { same: 1, changed: true, removed: 'a' } });

    const differences = diffReports(before, {
      ...before,
      answers: { same: 1, changed: false, added: 0 },
    });

    expect(differences).toEqual([
      { field: 'answers.changed', old_value: true, new_value: false },
      { field: 'answers.removed', old_value: 'a', new_value: null },
      { field: 'answers.added', old_value: null, new_value: 0 },
    ]);
  });

  it('lists each removed and added media id', () => {
    const before = applyReportPatch(
      buildReport(context),
      { media: [{ id: 'a', kind: 'photo' }] },
      context,
    );
    const after = applyReportPatch(before, { media: [{ id: 'b', kind: 'photo' }] }, context);

    expect(diffReports(before, after)).toEqual([
      { field: 'media', old_value: 'a', new_value: null },
      { field: 'media', old_value: null, new_value: 'b' },
    ]);
  });
});
