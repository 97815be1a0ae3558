import { expect, test } from './support/fixtures';

const CHECKLIST_NAME = 'Ladder check';
const ITEM_COUNT = 10;
const NOTE = 'The label has been painted over';

test.beforeEach(({ phone }) => phone.openTab('Inspections'));

test('acceptance 8: Fail needs a note', async ({ phone }) => {
  const run = phone.inspectionRun;
  await phone.inspections.startAdHocRun(CHECKLIST_NAME);
  await run.passItems(1, ITEM_COUNT - 1);

  await run.answerItem(ITEM_COUNT, 'fail');
  await expect(run.getText('1 note left')).toBeVisible();
  await expect(run.finishButton).toBeDisabled();

  await run.enterNote(ITEM_COUNT, NOTE);
  await expect(run.finishButton).toBeEnabled();
});

test('scrolls back to a skipped item on Go to next', async ({ phone }) => {
  const run = phone.inspectionRun;
  await phone.inspections.startAdHocRun(CHECKLIST_NAME);
  await run.passItems(2, ITEM_COUNT);
  await expect(run.getItem(1)).not.toBeInViewport();

  await run.goToNextButton.click();

  await expect(run.getItem(1)).toBeInViewport({ ratio: 1 });
});

test('delivers an offline run with its photos and action after a restart', async ({
  phone,
  tenant,
  worker,
}) => {
  const run = phone.inspectionRun;
  await expect(phone.getText('No inspections scheduled')).toBeVisible();
  await phone.setAirplaneMode(true);
  await phone.inspections.startAdHocRun(CHECKLIST_NAME);
  await run.answerItem(1, 'fail');
  await run.enterNote(1, NOTE);
  await run.addPhoto(1);
  await run.addPhoto(1);
  await phone.action.raiseAction('Replace the label', worker.name);

  await phone.restartApp();
  await phone.openTab('Inspections');
  await phone.getCard(CHECKLIST_NAME).click();
  await run.passItems(2, ITEM_COUNT);
  await run.finishButton.click();
  await expect(phone.getText('Queued')).toBeVisible();
  await phone.setAirplaneMode(false);
  await expect(phone.getText('Synced')).toBeVisible();

  expect(await tenant.listInspections()).toMatchObject([{ kind: 'ad_hoc', status: 'completed' }]);
  const failedAnswers = await tenant.listFailedAnswers();
  expect(failedAnswers).toMatchObject([{ note: NOTE }]);
  const answerId = failedAnswers[0]!.id;
  const expectedPhoto = { parent_id: answerId, upload_state: 'uploaded' };
  expect(await tenant.listMedia()).toMatchObject([expectedPhoto, expectedPhoto]);
  expect(await tenant.listActions()).toMatchObject([{ source_id: answerId }]);
});

test('sends a run as ad hoc after its inspection was cancelled', async ({
  openPhone,
  phone,
  tenant,
  worker,
}) => {
  const run = phone.inspectionRun;
  phone.errorLog.allowConsoleError(/\/transition .*409/);
  const supervisorPhone = await openPhone(await tenant.createUser('supervisor'));
  await supervisorPhone.openTab('Inspections');
  await supervisorPhone.inspections.scheduleInspection(CHECKLIST_NAME, worker.name);
  await phone.inspections.startScheduledRun(CHECKLIST_NAME);
  await phone.setAirplaneMode(true);
  await run.answerItem(1, 'fail');
  await run.enterNote(1, NOTE);
  await run.addPhoto(1);
  await run.passItems(2, ITEM_COUNT);
  await run.finishButton.click();
  await supervisorPhone.inspections.cancelInspection(CHECKLIST_NAME, 'Ladder withdrawn');
  await expect.poll(() => tenant.listInspections()).toMatchObject([{ status: 'cancelled' }]);

  await phone.setAirplaneMode(false);
  await phone.getButton('Send as ad hoc').click();
  await expect(phone.getText('North Yard · Ad hoc')).toBeVisible();
  await expect(phone.getText('Synced')).toBeVisible();

  const inspections = await tenant.listInspections();
  expect(inspections).toMatchObject([{ status: 'cancelled' }, { status: 'completed' }]);
  const [answer] = await tenant.listFailedAnswers();
  expect(answer).toMatchObject({ inspection_id: inspections[1]!.id, note: NOTE });
  expect(await tenant.listMedia()).toMatchObject([
    { parent_id: answer!.id, upload_state: 'uploaded' },
  ]);
});
