import {
  addDays,
  createAction,
  getLocalDate,
  type ActionPatch,
  type CorrectiveAction,
  type Inspection,
  type Report,
  type RuleContext,
} from '@toeboard/shared';
import {
  answerChecklistItem,
  startInspectionRun,
  type AppThunk,
} from '../../apps/mobile/src/store';
import { CONSTRUCTION_TENANT, DEMO_USERS, type UserInput } from '../../dev/demo';
import type { FakeBackend } from '../../dev/fake-backend';
import { buildInspection, buildReport, generateId } from './builders';

export const ACTION_TITLE = 'Fit toe board on level 3';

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

export function buildUserContext(
  backend: FakeBackend,
  user: UserInput = DEMO_USERS.worker,
): RuleContext {
  return {
    actor: backend.getUser(user.email),
    config: backend.getTenantConfig(user.tenantSlug),
    now: new Date().toISOString(),
    generateId,
  };
}

/** Stores a report by `author` on the backend. By default it is a near miss in review. */
export function seedReport(
  backend: FakeBackend,
  overrides: Partial<Report> = {},
  author?: UserInput,
) {
  const record = buildReport(buildUserContext(backend, author), overrides);
  backend.seedRecord({ table: 'reports', record });
  return record;
}

/** Stores an action that the demo supervisor raised for the demo worker, due today. */
export function seedAction(backend: FakeBackend, overrides: Partial<CorrectiveAction> = {}) {
  const input: ActionPatch = {
    source_type: 'none',
    title: ACTION_TITLE,
    description: 'East edge is open above the walkway.',
    owner_id: getUserId(backend, 'worker'),
    due_date: getDateFromToday(0),
  };
  const context = buildUserContext(backend, DEMO_USERS.supervisor);
  const record = { ...createAction(generateId(), input, context), ...overrides };
  backend.seedRecord({ table: 'corrective_actions', record });
  return record;
}

/** Stores a scaffold inspection for the demo worker, due today. */
export function seedScaffoldInspection(backend: FakeBackend, overrides: Partial<Inspection> = {}) {
  const record = buildInspection(buildUserContext(backend), {
    checklist_id: getScaffoldChecklist(backend).id,
    scheduled_for: getDateFromToday(0),
    ...overrides,
  });
  backend.seedRecord({ table: 'inspections', record });
  return record;
}

/** Starts a run of a scaffold inspection and passes one item. */
export function startScaffoldRun(inspection: Inspection): AppThunk<Promise<void>> {
  return (dispatch) =>
    dispatch(answerChecklistItem(dispatch(startInspectionRun(inspection)), 'ladder', 'pass'));
}
