import { fireEventAsync, screen } from '@testing-library/react-native';
import { DEMO_USERS } from '../../../../../dev/demo';
import { createDemoBackend } from '../../../../../dev/fake-backend';
import { buildMediaBytes } from '../../../../../test/support/builders';
import {
  enqueueReport,
  openTab,
  pressButton,
  renderApp,
  type RenderedApp,
} from '../../../../../test/support/jest';
import {
  getDateFromToday,
  getScaffoldChecklist,
  getUserId,
  seedAction,
  seedReport,
  seedScaffoldInspection,
} from '../../../../../test/support/workFixtures';
import {
  answerChecklistItem,
  attachDraftMedia,
  finishInspectionRun,
  selectReport,
  startActionCompletion,
  startActionDraft,
  startInspectionRun,
  submitActionCompletion,
  submitActionDraft,
  updateDraftValues,
} from '../../store';

const ACTION_TITLE = 'Replace sling';
const NOTE = 'New sling fitted and tagged';

async function renderQueuedCompletion() {
  const backend = createDemoBackend();
  const action = seedAction(backend, { title: ACTION_TITLE });
  const app = await renderApp({ backend });
  await app.setAirplaneMode(true);
  const draftId = await app.dispatch(startActionCompletion(action));
  const uri = app.phone.files.createTemporaryFile(buildMediaBytes('photo', 1024));
  await app.dispatch(attachDraftMedia(draftId, { uri, kind: 'photo' }));
  await app.dispatch(updateDraftValues(draftId, 'action_completion', { completion_note: NOTE }));
  await app.dispatch(submitActionCompletion(draftId));
  return { app, action };
}

describe('a change in conflict', () => {
  async function renderConflict() {
    const { app, action } = await renderQueuedCompletion();
    seedAction(app.backend, { ...action, status: 'closed', status_version: 1 });
    await app.setAirplaneMode(false);
    await openTab('Sync');
    return action;
  }

  it('shows the conflict with the note and the photo', async () => {
    await renderConflict();

    expect(screen.getByText('Record changed by someone else')).toBeOnTheScreen();
    expect(screen.getByText(NOTE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Photo 1 of 1/ })).toBeOnTheScreen();
  });

  it('offers no Retry', async () => {
    await renderConflict();

    expect(screen.queryByText('Retry')).not.toBeOnTheScreen();
  });

  it('opens the record', async () => {
    const action = await renderConflict();

    await pressButton(`Open record: ${ACTION_TITLE}`);

    expect(await screen.findByText(action.description)).toBeOnTheScreen();
  });

  it('lists the change, its note and its photo before a discard', async () => {
    await renderConflict();

    await pressButton(`Discard: ${ACTION_TITLE}`);

    expect(screen.getByLabelText('Discard what is not sent?')).toHaveTextContent(
      /Marked done.*Note: “New sling fitted and tagged”.*1 photo/,
    );
  });
});

describe('a change whose record is no longer cached', () => {
  it('stays listed with its note', async () => {
    const { app } = await renderQueuedCompletion();
    app.phone.cacheStore.rows.clear();

    await app.restartApp();
    await openTab('Sync');

    expect(screen.getByText(/^Marked done · /)).toBeOnTheScreen();
    expect(screen.getByText(NOTE)).toBeOnTheScreen();
  });
});

describe('a refused Finish', () => {
  it('can be sent as an ad hoc inspection', async () => {
    const backend = createDemoBackend();
    const inspection = seedScaffoldInspection(backend);
    const app = await renderApp({ backend });
    await app.setAirplaneMode(true);
    const runId = await app.dispatch(startInspectionRun(inspection));
    for (const item of getScaffoldChecklist(backend).items) {
      await app.dispatch(answerChecklistItem(runId, item.id, 'pass'));
    }
    await app.dispatch(finishInspectionRun(runId));
    seedScaffoldInspection(backend, { ...inspection, status: 'cancelled', status_version: 1 });
    await app.setAirplaneMode(false);
    await openTab('Sync');

    await pressButton('Send as ad hoc: Weekly scaffold check');

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
    expect(backend.listRecords().at(-1)?.record).toMatchObject({
      kind: 'ad_hoc',
      status: 'completed',
    });
  });
});

async function raiseActionFromReport(app: RenderedApp, sourceId: string, siteId: string) {
  const draftId = await app.dispatch(startActionDraft({ sourceType: 'report', sourceId, siteId }));
  await app.dispatch(
    updateDraftValues(draftId, 'new_action', {
      title: ACTION_TITLE,
      owner_id: getUserId(app.backend, 'worker'),
      due_date: getDateFromToday(1),
    }),
  );
  await app.dispatch(submitActionDraft(draftId));
}

describe('a new action whose link is refused', () => {
  it('opens as a draft with its text, and says that the link is removed', async () => {
    const backend = createDemoBackend();
    const report = seedReport(backend);
    const app = await renderApp({ backend, user: DEMO_USERS.worker });
    await raiseActionFromReport(app, report.id, report.site_id);
    await app.waitForSync();
    await openTab('Sync');

    await pressButton(`Edit as draft: ${ACTION_TITLE}`);

    expect(await screen.findByDisplayValue(ACTION_TITLE)).toBeOnTheScreen();
    expect(screen.getByText(/will be raised on its own/)).toBeOnTheScreen();
  });
});

describe('a refused report with a queued action', () => {
  async function renderRefusedReportWithAction() {
    const app = await renderApp({ user: DEMO_USERS.supervisor });
    app.backend.injectFault('upsertRecord', { type: 'status', status: 400 });
    const sourceId = await enqueueReport(app, 'Loose board');
    const siteId = selectReport(app.getStore().getState(), sourceId)!.site_id;
    await raiseActionFromReport(app, sourceId, siteId);
    await openTab('Sync');
    return app;
  }

  it('says what the action is waiting for', async () => {
    await renderRefusedReportWithAction();

    expect(
      screen.getByText('This is sent after “Loose board”, which needs attention.'),
    ).toBeOnTheScreen();
  });

  it.each(['Discard', 'Edit as draft'])(
    'says that %s keeps the action without its link',
    async (buttonLabel) => {
      await renderRefusedReportWithAction();

      await pressButton(`${buttonLabel}: Loose board`);

      expect(
        screen.getByText('1 action raised from it is kept, without its link.'),
      ).toBeOnTheScreen();
    },
  );

  it('sends the action once Edit as draft is confirmed', async () => {
    const app = await renderRefusedReportWithAction();
    await pressButton('Edit as draft: Loose board');

    await fireEventAsync.press(screen.getByLabelText('Edit as draft'));
    await screen.findByDisplayValue('Loose board');
    await app.waitForSync();

    expect(app.backend.listRecords()).toMatchObject([
      { record: { title: ACTION_TITLE, source_type: 'none' } },
    ]);
  });
});
