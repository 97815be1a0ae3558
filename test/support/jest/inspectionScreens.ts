import { act, fireEventAsync, screen, within } from '@testing-library/react-native';
import type { Inspection } from '@toeboard/shared';
import type { RunConflict } from '../../../apps/mobile/src/store';
import { DEMO_USERS } from '../../../dev/demo';
import { createDemoBackend, type FakeBackend } from '../../../dev/fake-backend';
import {
  applyChecklist,
  CHECKLIST_NAME,
  seedConflict,
  seedInspection,
} from '../inspectionFixtures';
import { openTab, pressButton } from './interactions';
import { renderApp, type RenderedApp } from './renderApp';

interface InspectionsTabOptions {
  user?: typeof DEMO_USERS.worker;
  itemCount?: number;
  /** Runs before the app starts. */
  seed?: (backend: FakeBackend, inspection: Inspection) => void;
}

/** Opens the tab on a backend with one inspection, due today for the demo worker. */
export async function openInspectionsTab({
  user = DEMO_USERS.worker,
  itemCount = 3,
  seed,
}: InspectionsTabOptions = {}) {
  const backend = createDemoBackend();
  applyChecklist(backend, itemCount);
  const inspection = seedInspection(backend);
  seed?.(backend, inspection);
  const app = await renderApp({ backend, user });
  await openTab('Inspections');
  return { app, inspection };
}

export async function pressInspectionCard() {
  await pressButton(new RegExp(`^${CHECKLIST_NAME}`));
}

export async function openRun(itemCount = 3) {
  const context = await openInspectionsTab({ itemCount });
  await pressInspectionCard();
  await pressButton('Start inspection');
  return context;
}

export function getResultButton(itemNumber: number, result: 'Pass' | 'Fail' | 'N/A') {
  return within(screen.getByLabelText(`${itemNumber}. Item ${itemNumber}`)).getByLabelText(result);
}

/** Answers the first items of the open run. */
export async function pressResults(...results: ('Pass' | 'Fail' | 'N/A')[]) {
  for (const [index, result] of results.entries()) {
    await fireEventAsync.press(getResultButton(index + 1, result));
  }
}

export async function typeNote(itemNumber: number, note: string) {
  await fireEventAsync.changeText(screen.getByLabelText(`Note for item ${itemNumber}`), note);
}

/** Changes the inspection on the server, and lets the phone load the change. */
export async function receiveConflict(
  app: RenderedApp,
  inspection: Inspection,
  conflict: RunConflict,
) {
  await act(async () => seedConflict(app.backend, inspection, conflict));
  await app.syncNow();
}
