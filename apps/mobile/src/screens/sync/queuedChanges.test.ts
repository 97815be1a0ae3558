import { describe, expect, it } from 'vitest';
import {
  buildAction,
  buildInspection,
  buildReportInput,
  buildRuleContext,
} from '../../../../../test/support/builders';
import { ENGLISH_LOCALE } from '../../../../../test/support/locales';
import { createI18n } from '../../i18n/createI18n';
import type { WriteItem } from '../../sync/queueItem';
import { summarizeChanges } from './queuedChanges';
import { listWrittenText } from './writtenText';

const { t } = createI18n(ENGLISH_LOCALE, { action: 'Task' });
const context = buildRuleContext();

function buildUpsert(table: WriteItem['table'], payload: object) {
  return { op: 'upsert', table, payload } as WriteItem;
}

function buildTransition(table: WriteItem['table'], transition: string, fields = {}) {
  return { op: 'transition', table, payload: { table, transition, ...fields } } as WriteItem;
}

describe('summarizeChanges', () => {
  it.each([
    ['New report', [buildUpsert('reports', buildReportInput(context.config))]],
    ['New task', [buildUpsert('corrective_actions', buildAction(context))]],
    [
      'Edit',
      [
        buildUpsert('corrective_actions', { title: 'One' }),
        buildUpsert('corrective_actions', { title: 'Two' }),
      ],
    ],
    ['Added photos or video', [buildUpsert('reports', { added_media: [] })]],
    [
      'Severity · Approval',
      [
        buildUpsert('reports', { likelihood: 4, consequence: 3 }),
        buildTransition('reports', 'approve'),
      ],
    ],
    ['Rejection', [buildTransition('reports', 'reject')]],
    ['Marked done', [buildTransition('corrective_actions', 'complete')]],
    [
      'Finished inspection',
      [
        buildUpsert('inspections', buildInspection(context, { kind: 'ad_hoc' })),
        buildTransition('inspections', 'complete'),
      ],
    ],
  ])('returns "%s"', (expectedSummary, items) => {
    expect(summarizeChanges(t, items)).toBe(expectedSummary);
  });
});

describe('listWrittenText', () => {
  const answerLabels = new Map([
    ['ladder', 'Ladder is tied off'],
    ['days_lost', 'Days lost'],
  ]);

  it.each([
    ['Reason', 'Wrong site', buildTransition('reports', 'reject', { reason: 'Wrong site' })],
    [
      'Note',
      'Fitted',
      buildTransition('corrective_actions', 'complete', { completion_note: 'Fitted' }),
    ],
    [
      'Ladder is tied off',
      'Loose',
      buildTransition('inspections', 'complete', {
        answers: [{ item_id: 'base' }, { item_id: 'ladder', note: 'Loose' }],
      }),
    ],
    ['Title', 'Cut hand', buildUpsert('reports', { title: 'Cut hand' })],
    ['Days lost', '0', buildUpsert('reports', { answers: { days_lost: 0 } })],
  ])('returns "%s: %s"', (label, text, item) => {
    expect(listWrittenText(t, item, answerLabels)).toEqual([{ label, text }]);
  });
});
