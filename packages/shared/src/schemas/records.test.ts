import { expect, it } from 'vitest';
import {
  buildAction,
  buildInspection,
  buildReport,
  buildRuleContext,
} from '../../../../test/support/builders';
import { listPageRecords, tableRecordSchema, workingSetPageSchema } from './records';

const context = buildRuleContext();
const report = buildReport(context);

it('lists each record of a page with its table', () => {
  const [inspection, action] = [buildInspection(context), buildAction(context)];
  const page = workingSetPageSchema.parse({
    reports: [report],
    inspections: [inspection],
    corrective_actions: [action],
    next_cursor: null,
  });

  expect(listPageRecords(page)).toEqual([
    { table: 'reports', record: report },
    { table: 'inspections', record: inspection },
    { table: 'corrective_actions', record: action },
  ]);
});

it("refuses a record under another table's name", () => {
  expect(tableRecordSchema.safeParse({ table: 'inspections', record: report }).success).toBe(false);
});

it('ignores a field that a newer server adds', () => {
  const { record } = tableRecordSchema.parse({
    table: 'reports',
    record: { ...report, added_later: 1 },
  });

  expect(record).toEqual(report);
});
