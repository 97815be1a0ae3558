import { applyTransition, type ActionTransition, type CorrectiveAction } from '@toeboard/shared';
import type { UserInput } from '../../../dev/demo';
import type { FakeBackend } from '../../../dev/fake-backend';
import { ACTION_TITLE, buildUserContext } from '../workFixtures';
import { openTab, pressButton } from './interactions';
import { renderApp } from './renderApp';

const table = 'corrective_actions';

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

export async function openAction(backend: FakeBackend, user: UserInput) {
  const app = await renderApp({ backend, user });
  await openTab('Records');
  await pressButton(new RegExp(ACTION_TITLE));
  return app;
}
