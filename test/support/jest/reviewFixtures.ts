import { act } from '@testing-library/react-native';
import { applyTransition, type Report, type ReportTransition } from '@toeboard/shared';
import { DEMO_USERS, type UserInput } from '../../../dev/demo';
import { createDemoBackend, type FakeBackend } from '../../../dev/fake-backend';
import { buildUserContext, seedReport } from '../workFixtures';
import { enterText, openTab, pressButton, pressRadio } from './interactions';
import { renderApp, type RenderedApp } from './renderApp';
import { REPORT_TITLE } from './reportForm';

export const REJECTION_REASON = 'Say which bay it fell from.';

type TransitionName = ReportTransition['transition'];

/** Applies a supervisor's transition to the backend's only report. */
function seedReportTransition(backend: FakeBackend, transition: TransitionName) {
  const record = backend.listReports()[0]!;
  const { status_version } = record;
  const request = {
    table: 'reports',
    transition,
    status_version,
    reason: REJECTION_REASON,
  } as const;
  const context = buildUserContext(backend, DEMO_USERS.supervisor);
  backend.seedRecord(applyTransition({ table: 'reports', record }, request, context));
}

/** A backend with one report by the demo worker, after `transitions`. */
export function createReviewBackend(
  transitions: TransitionName[] = [],
  overrides: Partial<Report> = {},
) {
  const backend = createDemoBackend();
  seedReport(backend, { title: REPORT_TITLE, ...overrides });
  for (const transition of transitions) seedReportTransition(backend, transition);
  return backend;
}

export async function openReport(user: UserInput, backend = createReviewBackend()) {
  const app = await renderApp({ backend, user });
  await openTab('Records');
  if (user.role !== 'worker') await pressRadio('Everyone');
  await pressButton(new RegExp(`^${REPORT_TITLE}`));
  return app;
}

/** Delivers a colleague's transition while the screen is open. */
export async function receiveTransition(app: RenderedApp, transition: TransitionName) {
  await act(async () => seedReportTransition(app.backend, transition));
  await app.syncNow();
}

export async function rejectReport(reason: string) {
  await pressButton('Reject');
  await enterText('Reason', reason);
  await pressButton('Reject report');
}

/** The backend's only report, once the queue has drained. */
export async function readServerReport(app: RenderedApp) {
  await app.waitForSync();
  return app.backend.listReports()[0]!;
}
