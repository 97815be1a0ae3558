import { test } from './support/tourFixtures';

test("an owner's actions", async ({ openDemoPhone, checkScene, t }) => {
  const phone = await openDemoPhone('worker');
  await phone.getCard(t('dashboard.actions.label')).click();
  await checkScene('open-actions', phone.getText(t('actions.status.reopened')));

  await phone.pressButton('actions.raise');
  await checkScene('action-form', phone.action.titleInput);

  await phone.pressButton('actions.form.submit');
  await checkScene('action-form-invalid', phone.getText(t('actions.errors.dueDateRequired')));
  await phone.goBack();

  await phone.getCard('Clear and mark the store’s fire exit').click();
  await checkScene('action-reopened', phone.getButton(t('actions.operations.complete')));

  await phone.action.startCompletion('Painted the keep-clear box outside.');
  await checkScene('action-completion', phone.getText(t('forms.draft.status.saved')));
});

test("a reviewer's actions", async ({ openDemoPhone, checkScene, t }) => {
  const phone = await openDemoPhone('supervisor');
  await phone.getCard(t('dashboard.approvals.label')).click();
  await phone.getCard('Support and clip the end boards on level 2').click();
  await checkScene('action-to-verify', phone.getThumbnails().locator('img'));

  await phone.pressButton('actions.operations.reopen');
  await checkScene('reopen-action-sheet', phone.getInput(t('forms.reason.label')));
  await phone.closeSheet();

  await phone.getCard(t('actions.source.label')).click();
  await phone.getCard('Check board overhangs on the other levels').click();
  await checkScene('action-overdue', phone.getButton(t('actions.operations.close')));

  await phone.pressButton('actions.operations.close');
  await checkScene('close-action-sheet', phone.getButton(t('actions.close.confirm')));
  await phone.closeSheet();

  await phone.pressButton('actions.operations.edit');
  await checkScene('action-edit', phone.getButton(t('forms.saveChanges')));
});
