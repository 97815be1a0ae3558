import { expect, test } from './support/tourFixtures';

test("a worker's inspections", async ({ openDemoPhone, checkScene, t }) => {
  const phone = await openDemoPhone('worker');
  await phone.openTab('Inspections');
  await checkScene('inspections', phone.getText(t('inspections.list.section.overdue')));

  await phone.pressButton('inspections.adHoc');
  await checkScene('ad-hoc-sheet', phone.getButton(t('inspections.form.start')));
  await phone.closeSheet();

  await phone.inspections.startAdHocRun('Weekly scaffold check');
  await phone.inspectionRun.answerItem(1, 'pass');
  await phone.inspectionRun.answerItem(3, 'na');
  await phone.inspectionRun.answerItem(2, 'fail');
  await checkScene('inspection-run', phone.getText(t('inspections.run.noteRequired')));

  await phone.pressButton('inspections.run.abandon.label');
  await checkScene('abandon-run-dialog', phone.getButton(t('inspections.run.abandon.confirm')));
  await phone.pressButton('inspections.run.abandon.keep');
  await phone.goBack();

  await phone.openTab('Dashboard');
  await phone.getCard(t('dashboard.actions.label')).click();
  await phone.getCard('Fit a toe board on the east edge of level 3').click();
  await phone.getCard(t('actions.source.label')).click();
  await checkScene('inspection-result', phone.getThumbnails().locator('img'));
});

test("a supervisor's schedule", async ({ openDemoPhone, checkScene, t }) => {
  const phone = await openDemoPhone('supervisor');
  await phone.openTab('Inspections');
  await checkScene('inspections-supervisor', phone.getText(t('inspections.list.section.overdue')));

  await phone.pressButton('inspections.list.schedule');
  await phone.pressButton('inspections.form.save');
  await checkScene('schedule-sheet-invalid', phone.getText(t('inspections.form.required')));
  await phone.closeSheet();

  await phone.getCard(t('inspections.status.overdue')).click();
  await checkScene('inspection-overdue', phone.getButton(t('inspections.detail.start')));

  await phone.pressButton('inspections.reassign.label');
  await checkScene('reassign-sheet', phone.getButton(t('inspections.form.save')));
  await phone.closeSheet();

  await phone.pressButton('inspections.reschedule.label');
  await checkScene('reschedule-sheet', phone.getButton(t('inspections.form.save')));
  await phone.closeSheet();

  await phone.pressButton('inspections.detail.start');
  await phone.inspectionRun.answerItem(1, 'pass');
  await phone.goBack();
  await phone.pressButton('inspections.cancel.label');
  await phone.getInput(t('forms.reason.label')).fill('The scaffold has been taken down.');
  await checkScene('cancel-inspection-sheet', phone.getText(t('inspections.cancel.message')));

  await phone.pressButton('inspections.cancel.confirm');
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await phone.dismissToast();
  await checkScene('inspection-cancelled', phone.getText(t('inspections.detail.cancelledReason')));

  await phone.pressButton('inspections.detail.continue');
  await checkScene('inspection-run-conflict', phone.getText(t('inspections.run.conflictMessage')));
});
