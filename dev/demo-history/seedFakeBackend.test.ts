import {
  formatReference,
  getParticipantIds,
  isActionOverdue,
  isInspectionOverdue,
} from '@toeboard/shared';
import { expect, it } from 'vitest';
import { readMediaFixture } from '../../test/support/builders';
import { DEMO_USERS } from '../demo';
import { createDemoBackend } from '../fake-backend';
import { seedFakeBackend } from './seedFakeBackend';

// Just after midnight in London, on the day after daylight saving starts.
const NOW = '2026-03-29T23:01:00.000Z';
const TODAY = '2026-03-30';

function createSeededBackend() {
  const backend = createDemoBackend();
  const fixtures = {
    'scaffold-day.jpg': readMediaFixture('scaffold-day.jpg'),
    'scaffold-dusk.jpg': readMediaFixture('scaffold-dusk.jpg'),
    'scaffold.mp4': readMediaFixture('scaffold.mp4'),
  };
  seedFakeBackend(backend, fixtures, NOW);
  return backend;
}

const backend = createSeededBackend();
const entries = backend.listRecords();

const REPORT_STATUSES = ['in_review', 'approved', 'rejected', 'closed'];
const ACTION_STATUSES = ['open', 'done_pending_verification', 'reopened', 'closed'];

it.each([
  ['example-construction', 'reports', REPORT_STATUSES],
  ['example-construction', 'corrective_actions', ACTION_STATUSES],
  ['example-construction', 'inspections', ['planned', 'completed', 'cancelled']],
  ['example-quarries', 'reports', REPORT_STATUSES],
  ['example-quarries', 'corrective_actions', ACTION_STATUSES],
])('gives %s %s in every stored status', (slug, table, expectedStatuses) => {
  const { tenant } = backend.getTenantConfig(slug);

  const statuses = entries
    .filter((entry) => entry.table === table && entry.record.tenant_id === tenant.id)
    .map(({ record }) => record.status);

  expect(new Set(statuses)).toEqual(new Set(expectedStatuses));
});

it('includes an overdue action', () => {
  const actions = entries.filter((entry) => entry.table === 'corrective_actions');

  expect(actions.some(({ record }) => isActionOverdue(record, TODAY))).toBe(true);
});

it('includes an overdue inspection', () => {
  const inspections = entries.filter((entry) => entry.table === 'inspections');

  expect(inspections.some(({ record }) => isInspectionOverdue(record, TODAY))).toBe(true);
});

it('dates every history in order and in the past', () => {
  for (const { record } of entries) {
    const times = [...record.status_events.map(({ at }) => at), NOW];
    expect(times).toEqual(times.toSorted());
  }
});

it('stores a file for every media item', () => {
  const states = entries.flatMap(({ record }) => record.media.map((item) => item.upload_state));

  expect(new Set(states)).toEqual(new Set(['uploaded']));
});

it('gives the new worker nothing', () => {
  const { id } = backend.getUser(DEMO_USERS.newWorker.email);

  expect(entries.flatMap(getParticipantIds)).not.toContain(id);
});

it('gives each record its own reference', () => {
  const references = new Set(entries.map(({ record }) => formatReference(record.id)));

  expect(references.size).toBe(entries.length);
});

it('creates the same records after a reload', () => {
  expect(createSeededBackend().listRecords()).toEqual(entries);
});
