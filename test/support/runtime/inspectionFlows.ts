import { selectRunAnswers } from '../../../apps/mobile/src/store';
import { DEMO_USERS } from '../../../dev/demo';
import { applyChecklist, seedInspection } from '../inspectionFixtures';
import { startSignedInApp, type HeadlessApp } from './HeadlessApp';

/** Signs `user` in, with a three-item inspection that is assigned to them and due today. */
export async function startAppWithInspection(user = DEMO_USERS.worker) {
  const app = await startSignedInApp({ user });
  applyChecklist(app.backend);
  const inspection = seedInspection(app.backend, {
    assignee_id: app.backend.getUser(user.email).id,
  });
  await app.syncNow();
  return { app, inspection };
}

export function getFirstAnswerId(app: HeadlessApp, runId: string) {
  return selectRunAnswers(app.state, runId).get('item-1')!.id;
}
