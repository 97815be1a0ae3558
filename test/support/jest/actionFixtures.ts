import { setTimeout } from 'node:timers/promises';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  addDays,
  applyTransition,
  createAction,
  getLocalDate,
  type ActionPatch,
  type ActionTransition,
  type CorrectiveAction,
} from '@toeboard/shared';
import { DOUBLE_TAP_INTERVAL_MS } from '../../../apps/mobile/src/components';
import { requestSync } from '../../../apps/mobile/src/store';
import { DEMO_USERS, type UserInput } from '../../../dev/demo';
import type { FakeBackend } from '../../../dev/fake-backend';
import { generateId } from '../builders';
import { openTab, pressButton } from './interactions';
import { buildUserContext } from './recordFixtures';
import { renderApp, type RenderedApp } from './renderApp';

export const ACTION_TITLE = 'Fit toe board on level 3';

const table = 'corrective_actions';

export function getRelativeDate(dayCount: number) {
  return addDays(getLocalDate(Date.now()), dayCount);
}

/** Stores an open action that the supervisor raised for the worker. */
export function seedAction(backend: FakeBackend, overrides: Partial<CorrectiveAction> = {}) {
  const input: ActionPatch = {
    source_type: 'none',
    title: ACTION_TITLE,
    description: 'East edge is open above the walkway.',
    owner_id: backend.getUser(DEMO_USERS.worker.email).id,
    due_date: getRelativeDate(1),
  };
  const context = buildUserContext(backend, DEMO_USERS.supervisor);
  backend.seedRecord({
    table,
    record: { ...createAction(generateId(), input, context), ...overrides },
  });
}

/** The backend's only action. */
export function findServerAction(backend: FakeBackend) {
  return backend.listRecords().find((tableRecord) => tableRecord.table === table)?.record;
}

/** Applies a transition by `user` to the backend's only action. */
export function seedTransition(
  backend: FakeBackend,
  user: UserInput,
  transition: ActionTransition['transition'],
  note: string,
) {
  const record = findServerAction(backend)!;
  const { status_version } = record;
  const request = { table, transition, status_version, reason: note } as const;
  backend.seedRecord(
    applyTransition(
      { table, record },
      { ...request, completion_note: note },
      buildUserContext(backend, user),
    ),
  );
}

/** Changes the backend's only action, as a colleague's edit does. */
export function seedEdit(backend: FakeBackend, changes: Partial<CorrectiveAction>) {
  const updated_at = new Date().toISOString();
  backend.seedRecord({ table, record: { ...findServerAction(backend)!, ...changes, updated_at } });
}

export async function refreshApp(app: RenderedApp) {
  await app.dispatch(requestSync());
  await app.waitForSync();
}

export async function openAction(backend: FakeBackend, user: UserInput) {
  const app = await renderApp({ backend, user });
  await openTab('Records');
  await pressButton(new RegExp(ACTION_TITLE));
  return app;
}

export function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function waitForDoubleTapGuard() {
  await act(() => setTimeout(DOUBLE_TAP_INTERVAL_MS + 1));
}
