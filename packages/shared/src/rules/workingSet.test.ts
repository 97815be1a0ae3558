import { expect, it } from 'vitest';
import { buildInspection, buildReport, buildRuleContext } from '../../../../test/support/builders';
import { getFinishedAt } from './workingSet';

const context = buildRuleContext();

it.each(['in_review', 'approved'] as const)(
  'treats a report with status %s as unfinished',
  (status) => {
    expect(
      getFinishedAt({ table: 'reports', record: buildReport(context, { status }) }),
    ).toBeNull();
  },
);

it.each(['closed', 'rejected'] as const)(
  "uses the server's time of the last event for a %s report",
  (status) => {
    const record = buildReport(context, { status });
    const receivedAt = '2027-02-01T00:00:00.000Z';
    record.status_events.push({
      ...record.status_events[0]!,
      to_status: status,
      received_at: receivedAt,
    });

    expect(getFinishedAt({ table: 'reports', record })).toBe(receivedAt);
  },
);

it.each(['completed', 'cancelled'] as const)(
  'uses updated_at for a %s inspection without events',
  (status) => {
    const record = buildInspection(context, { status });

    expect(getFinishedAt({ table: 'inspections', record })).toBe(record.updated_at);
  },
);
