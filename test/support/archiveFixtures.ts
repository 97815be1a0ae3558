import type { CorrectiveAction, Report } from '@toeboard/shared';
import type { FakeBackend } from '../../dev/fake-backend';
import { DAY_MS } from './durations';
import { getUserId, seedAction, seedReport } from './workFixtures';

function buildClosedFields(ageDays: number) {
  const timestamp = new Date(Date.now() - ageDays * DAY_MS).toISOString();
  const timestamps = { created_at: timestamp, received_at: timestamp, updated_at: timestamp };
  return { status: 'closed' as const, status_events: [], ...timestamps };
}

/** Stores a report of the demo worker that is too old for a reviewer's phone to cache. */
export function seedOldReport(backend: FakeBackend, overrides: Partial<Report> = {}, ageDays = 90) {
  const fields = buildClosedFields(ageDays);
  return seedReport(backend, { ...fields, occurred_at: fields.created_at, ...overrides });
}

export function seedOldAction(
  backend: FakeBackend,
  source: Report,
  overrides: Partial<CorrectiveAction> = {},
) {
  return seedAction(backend, {
    ...buildClosedFields(89),
    source_type: 'report',
    source_id: source.id,
    raised_by: getUserId(backend, 'worker'),
    ...overrides,
  });
}
