import { addDays, getLocalDate, type CorrectiveAction, type Inspection } from '@toeboard/shared';
import {
  answerChecklistItem,
  startInspectionRun,
  type AppThunk,
} from '../../apps/mobile/src/store';
import { CONSTRUCTION_TENANT, DEMO_USERS } from '../../dev/demo';
import type { FakeBackend } from '../../dev/fake-backend';
import { buildAction, buildInspection } from './builders';
import { buildUserContext } from './jest/recordFixtures';

export function getDateFromToday(dayCount: number) {
  return addDays(getLocalDate(Date.now()), dayCount);
}

export function getUserId(backend: FakeBackend, userName: keyof typeof DEMO_USERS) {
  return backend.getUser(DEMO_USERS[userName].email).id;
}

export function getScaffoldChecklist(backend: FakeBackend) {
  const { checklists } = backend.getTenantConfig(CONSTRUCTION_TENANT.slug);
  return checklists.find(({ key }) => key === 'scaffold')!;
}

/** Stores an action that the demo supervisor raised for the demo worker, due today. */
export function seedAction(backend: FakeBackend, overrides: Partial<CorrectiveAction> = {}) {
  const record = buildAction(buildUserContext(backend), {
    raised_by: getUserId(backend, 'supervisor'),
    due_date: getDateFromToday(0),
    ...overrides,
  });
  backend.seedRecord({ table: 'corrective_actions', record });
  return record;
}

/** Stores a scaffold inspection for the demo worker, due today. */
export function seedInspection(backend: FakeBackend, overrides: Partial<Inspection> = {}) {
  const record = buildInspection(buildUserContext(backend), {
    checklist_id: getScaffoldChecklist(backend).id,
    scheduled_for: getDateFromToday(0),
    ...overrides,
  });
  backend.seedRecord({ table: 'inspections', record });
  return record;
}

/** Starts a run of a scaffold inspection and passes one item. */
export function startAnsweredRun(inspection: Inspection): AppThunk<Promise<void>> {
  return (dispatch) =>
    dispatch(answerChecklistItem(dispatch(startInspectionRun(inspection)), 'ladder', 'pass'));
}
