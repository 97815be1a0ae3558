import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { buildMediaUpload } from '../support/builders';
import {
  buildFinishedColumns,
  getTimestampDaysAgo,
  seedRecord,
  seedRecords,
} from '../support/server/seedRecords';
import { uploadFile } from '../support/server/testMedia';
import type { TestServer } from '../support/server/testServer';
import { createReport, createTestTenant, type TestUser } from '../support/server/testTenant';
import { expect, test } from './support/fixtures';
import { buildPhoto } from './support/photos';

const TITLE = 'Złamana <b>drabina</b>';
const ACTION_TITLE = 'Replace the ladder';

/** A report with a photo and an action, both closed too long ago for a reviewer's phone to cache. */
async function seedOldReport(server: TestServer, author: TestUser) {
  const upload = buildMediaUpload();
  const id = upload.parent_id;
  const timestamp = getTimestampDaysAgo(200);
  await uploadFile(author, upload, (await buildPhoto({ width: 2000, height: 1500 })).buffer);
  await createReport(author, { id, title: TITLE, occurred_at: timestamp, media: [upload] });
  await server.query(`update reports set status = 'closed', finished_at = $2 where id = $1`, [
    id,
    timestamp,
  ]);
  await seedRecord(server, 'corrective_actions', author, {
    ...buildFinishedColumns('corrective_actions', 200),
    title: ACTION_TITLE,
    source_type: 'report',
    source_id: id,
  });
}

const archiveTest = test.extend({
  phone: async ({ server, openPhone }, use) => {
    const { worker, addUser } = await createTestTenant(server);
    await seedOldReport(server, worker);
    await createReport(worker);
    const phone = await openPhone(await addUser('office'));
    await phone.openTab('Records');
    await phone.records.everyoneChip.click();
    await phone.records.searchRecords('zlamana');
    await use(phone);
  },
});

archiveTest(
  'an open old record keeps its photo and action through a refresh',
  async ({ phone }) => {
    await expect(phone.getText('Older records')).toBeVisible();
    await phone.getCard(TITLE).click();
    await expect(phone.getText(ACTION_TITLE)).toBeVisible();

    await phone.setAirplaneMode(true);
    const reloadResponse = phone.page.waitForResponse(/\/mine\?ids=/);
    await phone.setAirplaneMode(false);
    await reloadResponse;

    await expect(phone.getButton('Photo 1 of 1')).toBeVisible();
    await expect(phone.getText(ACTION_TITLE)).toBeVisible();
  },
);

archiveTest('the PDF shows markup in a title as text', async ({ phone }) => {
  await phone.getCard(TITLE).click();

  await phone.getButton('Share as PDF').click();

  const printFrame = phone.page.frameLocator('#print-frame');
  await expect(printFrame.locator('h1')).toHaveText(TITLE);
});

archiveTest('the PDF embeds a downscaled photo', async ({ phone }) => {
  await phone.getCard(TITLE).click();

  await phone.getButton('Share as PDF').click();

  const printFrame = phone.page.frameLocator('#print-frame');
  await expect(printFrame.locator('img')).toHaveJSProperty('naturalWidth', 1200);
});

archiveTest(
  'the CSV file has a byte-order mark and only the matching record',
  async ({ phone }) => {
    const download = phone.page.waitForEvent('download');

    await phone.getButton('Share as CSV').click();
    await phone.getCard('Reports').click();

    const lines = (await readFile(await (await download).path(), 'utf8')).trimEnd().split('\r\n');
    expect(lines).toEqual([expect.stringMatching(/^\uFEFF/), expect.stringContaining(TITLE)]);
  },
);

test('scrolling pages past the cached records to the oldest one', async ({ server, openPhone }) => {
  const { worker, addUser } = await createTestTenant(server);
  const columns = buildFinishedColumns('reports', 100);
  await seedRecords(server, 'reports', worker, 110, { occurred_at: getTimestampDaysAgo(50) });
  await seedRecords(server, 'reports', worker, 60, {
    ...columns,
    occurred_at: getTimestampDaysAgo(100),
  });
  await seedRecord(server, 'reports', worker, {
    ...columns,
    title: TITLE,
    occurred_at: getTimestampDaysAgo(200),
  });
  const phone = await openPhone(await addUser('office'));
  await phone.openTab('Records');
  await phone.records.everyoneChip.click();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 3000);
    expect(await phone.getCard(TITLE).count()).toBe(1);
  }).toPass({ intervals: [200], timeout: 60_000 });
});

test('Insights totals include records that the phone does not cache', async ({
  server,
  openPhone,
}) => {
  const { worker, addUser } = await createTestTenant(server);
  await seedRecords(server, 'reports', worker, 3, {
    type: 'incident',
    occurred_at: getTimestampDaysAgo(2),
  });
  await seedRecords(server, 'reports', worker, 4, {
    ...buildFinishedColumns('reports', 50),
    occurred_at: getTimestampDaysAgo(50),
  });
  await seedRecords(server, 'corrective_actions', worker, 2, { due_date: '2020-01-01' });
  await seedRecords(server, 'corrective_actions', worker, 3, { due_date: '2099-01-01' });
  const phone = await openPhone(await addUser('supervisor'));

  await phone.getButton('Insights').click();

  for (const label of [
    /^Reports: 7,/,
    /^Incident: 3 reports/,
    /^Open actions: 5,/,
    /^Overdue actions: 2,/,
  ]) {
    await expect(phone.page.getByLabel(label)).toBeVisible();
  }
});

test('a changed password signs in', async ({ phone, worker }) => {
  const password = randomUUID();
  await phone.openTab('Profile');

  await phone.profile.changePassword(worker.password, password);
  await phone.profile.signOutButton.click();
  await phone.signInForm.submitCredentials({ email: worker.email, password });

  await expect(phone.dashboard.newReportButton).toBeVisible();
});
