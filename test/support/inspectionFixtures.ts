import {
  buildPlannedInspection,
  getLocalDate,
  transitionRecord,
  updateInspection,
  type AnswerResult,
  type Inspection,
  type InspectionInput,
  type InspectionTransition,
} from '@toeboard/shared';
import {
  answerChecklistItem,
  selectRunAnswers,
  selectRunChecklist,
  startInspectionRun,
  updateAnswerNote,
  type AppThunk,
  type RunConflict,
} from '../../apps/mobile/src/store';
import { CONSTRUCTION_TENANT, DEMO_USERS, type TenantFile, type UserInput } from '../../dev/demo';
import type { FakeBackend } from '../../dev/fake-backend';
import type { FakePhone } from '../../dev/fakes/runtime';
import { generateId } from './builders/ids';
import { buildUserContext } from './workFixtures';

export const CHECKLIST_NAME = 'Hoist check';
export const FAIL_NOTE = 'Hook latch is broken';

/** Makes a checklist of "Item 1" to "Item `itemCount`" the demo tenant's only active one. */
export function applyChecklist(
  backend: FakeBackend,
  itemCount = 3,
  overrides: Partial<TenantFile> = {},
) {
  const items = Array.from({ length: itemCount }, (_, index) => ({
    id: `item-${index + 1}`,
    text: `Item ${index + 1}`,
  }));
  const checklists = [{ key: 'hoist', name: CHECKLIST_NAME, items }];
  backend.applyTenant({ ...CONSTRUCTION_TENANT, checklists, ...overrides });
}

/** Stores an inspection of the checklist from `applyChecklist`, due today for the demo worker. */
export function seedInspection(backend: FakeBackend, overrides: Partial<InspectionInput> = {}) {
  const context = buildUserContext(backend, DEMO_USERS.supervisor);
  const input: InspectionInput = {
    kind: 'scheduled',
    checklist_id: context.config.checklists.find(({ key }) => key === 'hoist')!.id,
    checklist_version: 1,
    site_id: context.config.sites[0]!.id,
    assignee_id: backend.getUser(DEMO_USERS.worker.email).id,
    scheduled_for: getLocalDate(Date.now()),
    ...overrides,
  };
  const record = buildPlannedInspection(generateId(), input, context);
  backend.seedRecord({ table: 'inspections', record });
  return record;
}

function seedTransition(
  backend: FakeBackend,
  record: Inspection,
  request: InspectionTransition,
  user: UserInput,
) {
  const current = { table: 'inspections', record } as const;
  backend.seedRecord(
    transitionRecord(record.id, current, request, buildUserContext(backend, user)),
  );
}

/** Completes `inspection` as the demo worker on another phone. */
export function seedCompletion(
  backend: FakeBackend,
  inspection: Inspection,
  results: AnswerResult[],
) {
  const answers = results.map((result, index) => ({
    id: generateId(),
    item_id: `item-${index + 1}`,
    result,
    note: result === 'fail' ? FAIL_NOTE : null,
  }));
  seedTransition(
    backend,
    inspection,
    {
      table: 'inspections',
      transition: 'complete',
      status_version: 0,
      checklist_version: 1,
      answers,
    },
    DEMO_USERS.worker,
  );
}

/** Changes `inspection` on the server so that a run of it has `conflict`. */
export function seedConflict(backend: FakeBackend, inspection: Inspection, conflict: RunConflict) {
  const { supervisor } = DEMO_USERS;
  switch (conflict) {
    case 'completed':
      return seedCompletion(backend, inspection, ['na', 'na', 'na']);
    case 'cancelled':
      return seedTransition(
        backend,
        inspection,
        { table: 'inspections', transition: 'cancel', status_version: 0, reason: 'Hoist removed' },
        supervisor,
      );
    case 'reassigned': {
      const context = buildUserContext(backend, supervisor);
      const assignee_id = backend.getUser(DEMO_USERS.office.email).id;
      const record = updateInspection(inspection, { assignee_id }, context);
      return backend.seedRecord({ table: 'inspections', record });
    }
  }
}

export function listServerInspections(backend: FakeBackend, kind: Inspection['kind']) {
  return backend
    .listRecords()
    .flatMap(({ table, record }) =>
      table === 'inspections' && record.kind === kind ? [record] : [],
    );
}

/** Leaves the stored cache as if the write of the record's row had failed. */
export function deleteCachedRecord({ cacheStore }: FakePhone, recordId: string) {
  for (const key of cacheStore.rows.keys()) {
    if (key.endsWith(`records/${recordId}`)) cacheStore.rows.delete(key);
  }
}

/** Answers the run's first items. Each failed item gets `FAIL_NOTE`. */
export function answerItems(runId: string, results: AnswerResult[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { items } = selectRunChecklist(getState(), runId)!;
    for (const [index, result] of results.entries()) {
      const itemId = items[index]!.id;
      await dispatch(answerChecklistItem(runId, itemId, result));
      const answerId = selectRunAnswers(getState(), runId).get(itemId)!.id;
      if (result === 'fail') dispatch(updateAnswerNote(answerId, FAIL_NOTE));
    }
  };
}

/** Resolves to the run's id. */
export function startAnsweredRun(
  inspection: Inspection,
  results: AnswerResult[] = ['fail', 'pass', 'na'],
): AppThunk<Promise<string>> {
  return async (dispatch) => {
    const runId = dispatch(startInspectionRun(inspection));
    await dispatch(answerItems(runId, results));
    return runId;
  };
}
