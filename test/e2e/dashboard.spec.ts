import { expect, test } from './support/fixtures';

const TITLE = 'Replace frayed sling';

test("shows a supervisor's new action on the worker's Dashboard with no manual refresh", async ({
  openPhone,
  phone,
  tenant,
  worker,
}) => {
  const supervisorPhone = await openPhone(await tenant.createUser('supervisor'));
  await expect(phone.getText('Nothing assigned to you.')).toBeVisible();

  await supervisorPhone.getCard('My open actions').click();
  await supervisorPhone.action.raiseAction(TITLE, worker.name);

  await expect(phone.dashboard.getCount('My open actions')).toHaveText('1');
  await expect(phone.getCard(TITLE)).toContainText('Due tomorrow');
});
