import { act, fireEvent, screen } from '@testing-library/react-native';
import { MEBIBYTE } from '@toeboard/shared';
import { DEMO_USERS } from '../../../../dev/demo';
import { createDemoBackend } from '../../../../dev/fake-backend';
import {
  enqueueReportWithoutWaiting,
  openTab,
  pressButton,
  renderApp,
  waitForDoubleTapGuard,
} from '../../../../test/support/jest';
import { openRun, pressResults } from '../../../../test/support/jest/inspectionScreens';
import { openReportForm } from '../../../../test/support/jest/reportForm';
import { seedReport } from '../../../../test/support/workFixtures';
import { selectActiveItem } from '../store';
import { drainActions } from '../store/slices/drainSlice';

function listTextElements() {
  return screen.UNSAFE_root.findAll(({ type }) => type === 'Text' || type === 'TextInput');
}

/**
 * Names the texts and inputs that `change` renders again, on covered screens too. It is synchronous,
 * so no timer can add a render.
 */
function listRerenders(change: () => void) {
  const initialProps = new Set(listTextElements().map(({ props }) => props));
  act(() => void change());
  return listTextElements()
    .filter(({ props }) => !initialProps.has(props))
    .map(({ props }) => props['aria-label'] ?? props.children);
}

/** The first keystroke also changes the save status and the draft's buttons. */
function listKeystrokeRerenders(label: string) {
  fireEvent.changeText(screen.getByLabelText(label), 'Loose boar');
  return listRerenders(() => fireEvent.changeText(screen.getByLabelText(label), 'Loose board'));
}

async function mountEveryTab() {
  for (const tabName of ['Records', 'Inspections', 'Sync', 'Profile', 'Dashboard'] as const) {
    await openTab(tabName);
  }
}

it("re-renders only the field while a report's title is typed", async () => {
  await renderApp();
  await mountEveryTab();
  await openReportForm();

  expect(listKeystrokeRerenders('Title')).toEqual(['Title', 'Required', 'Title']);
});

it("re-renders only the field while an action's description is typed", async () => {
  const backend = createDemoBackend();
  const report = seedReport(backend, {}, DEMO_USERS.supervisor);
  await renderApp({ backend, user: DEMO_USERS.supervisor });
  await openTab('Records');
  await pressButton(new RegExp(report.title));
  await pressButton(/^Raise /);

  expect(listKeystrokeRerenders('Description')).toEqual(['Description', 'Optional', 'Description']);
});

it('re-renders only the field while an inspection note is typed', async () => {
  await openRun();
  await waitForDoubleTapGuard();
  await pressResults('Fail', 'Fail', 'Fail');

  expect(listKeystrokeRerenders('Note for item 1')).toEqual(['Note for item 1']);
});

it('re-renders no card or heading when an upload progresses', async () => {
  const app = await renderApp();
  await mountEveryTab();
  await openTab('Sync');
  app.backend.injectFault('uploadMediaResumable', {
    type: 'delay',
    until: new Promise(() => undefined),
  });
  await enqueueReportWithoutWaiting(app, { mediaKinds: ['video'], mediaSizeBytes: 2 * MEBIBYTE });
  await enqueueReportWithoutWaiting(app, { mediaKinds: ['photo'] });
  const store = app.getStore();
  const itemId = selectActiveItem(store.getState())!.id;

  const rerenders = listRerenders(() =>
    store.dispatch(drainActions.uploadProgressed({ itemId, sentBytes: 1.5 * MEBIBYTE })),
  );

  expect(rerenders).toEqual([]);
  expect(screen.getByText('Sending video, 1.5 of 2 MB')).toBeOnTheScreen();
});
