import { test } from './support/tourFixtures';

test('a tenant with no records', async ({ openPhone, tenant, checkScene, t }) => {
  const phone = await openPhone(await tenant.createUser('supervisor'));
  await checkScene('dashboard-empty', phone.getText(t('dashboard.upNext.emptyTitle')));

  await phone.getCard(t('dashboard.actions.label')).click();
  await checkScene('open-actions-empty', phone.getText(t('records.openActions.emptyMessage')));
  await phone.goBack();

  await phone.getCard(t('dashboard.approvals.label')).click();
  await checkScene('approvals-empty', phone.getText(t('records.approvals.emptyMessage')));
  await phone.goBack();

  await phone.getCard(t('dashboard.inspections.label')).click();
  await checkScene(
    'inspections-due-empty',
    phone.getText(t('records.dueInspections.emptyMessage')),
  );
  await phone.goBack();

  await phone.pressButton('insights.title');
  await checkScene('insights-empty', phone.getText(t('insights.empty.title')));
  await phone.goBack();

  await phone.openTab('Records');
  await checkScene('records-empty', phone.getText(t('records.empty.title')));

  await phone.openTab('Inspections');
  await checkScene('inspections-empty', phone.getText(t('inspections.list.emptyTitle')));

  await phone.openTab('Sync');
  await checkScene('sync-empty', phone.getText(t('sync.empty.title')));
});
