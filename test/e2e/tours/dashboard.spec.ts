import { test } from './support/tourFixtures';

test("a supervisor's Dashboard, its lists and Insights", async ({
  openDemoPhone,
  checkScene,
  t,
}) => {
  const phone = await openDemoPhone('supervisor');
  await checkScene('dashboard-reminder-offer', phone.getText(t('reminders.offer.title')));

  await phone.pressButton('reminders.offer.decline');
  await checkScene('dashboard', phone.getText(t('dashboard.upNext.title')));

  await phone.getCard(t('dashboard.approvals.label')).click();
  await checkScene('approvals', phone.getText(t('records.approvals.toReview')));
  await phone.goBack();

  await phone.getCard(t('dashboard.inspections.label')).click();
  await checkScene('inspections-due', phone.getText(t('inspections.status.overdue')));
  await phone.goBack();

  await phone.pressButton('insights.title');
  await checkScene('insights', phone.getText(t('insights.weekly.title')));

  const actions = t('terms.actions').toLowerCase();
  await phone.getCard(t('insights.stats.overdue', { actions })).click();
  await checkScene('insights-actions', phone.getText(t('actions.overdue')));
  await phone.goBack();

  await phone.getCard(t('filters.period.lastWeeks', { count: 12 })).click();
  await checkScene('period-sheet', phone.getButton(t('filters.period.apply')));
  await phone.closeSheet();

  await phone.setAirplaneMode(true);
  await checkScene('insights-stale', phone.page.getByRole('alert'));

  await phone.selectOption('terms.site', 'Depot');
  await checkScene('insights-offline', phone.getText(t('insights.offline.title')));
});
