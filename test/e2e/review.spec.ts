import { expect, REPORT_TITLE, test } from './support/reviewFixtures';

const REASON = 'Say which hand was cut.';
const EDITED_TITLE = 'Cut left hand on banding strap';

test('acceptance 5: Risk score', async ({ seedReport, openReportAs, tenant }) => {
  await seedReport('incident');
  const { reportDetail } = await openReportAs('supervisor');

  await reportDetail.setSeverity(4, 3);

  await expect(reportDetail.severityCard).toContainText(/^12High/);
  await expect.poll(() => tenant.listReports()).toMatchObject([{ risk_score: 12 }]);
});

test('acceptance 6: Two-step approval', async ({ seedReport, openReportAs, tenant }) => {
  await seedReport('incident');
  const supervisorPhone = await openReportAs('supervisor');

  await supervisorPhone.reportDetail.approveButton.click();

  await expect(supervisorPhone.getText('Waiting for the safety office')).toBeVisible();
  await expect
    .poll(() => tenant.listReports())
    .toMatchObject([{ status: 'in_review', approval_step: 1 }]);

  const officePhone = await openReportAs('office');
  await officePhone.reportDetail.approveButton.click();

  await expect(officePhone.reportDetail.closeButton).toBeVisible();
  await expect.poll(() => tenant.listReports()).toMatchObject([{ status: 'approved' }]);
});

test('acceptance 7: Reject without reason', async ({ seedReport, openReportAs, tenant }) => {
  await seedReport('incident');
  const supervisorPhone = await openReportAs('supervisor');

  await supervisorPhone.reportDetail.rejectReport('');

  await expect(supervisorPhone.getText('Enter a reason')).toBeVisible();
  await expect(supervisorPhone.getText('In review')).toBeVisible();
  expect(await tenant.listReports()).toMatchObject([{ status: 'in_review' }]);
});

test('acceptance 10: Closing a report with open actions', async ({
  seedReport,
  openReportAs,
  phone,
  tenant,
  worker,
}) => {
  const actionTitle = 'Issue safety cutters';
  await seedReport('near_miss');
  const supervisorPhone = await openReportAs('supervisor');
  const { approveButton, closeButton } = supervisorPhone.reportDetail;
  await approveButton.click();
  await supervisorPhone.action.raiseAction(actionTitle, worker.name);

  await expect(closeButton).toBeDisabled();
  await expect(supervisorPhone.getText('1 action is still open')).toBeVisible();

  await phone.openRecord(actionTitle);
  await phone.action.startCompletion('Cutters issued to both crews.');
  await phone.action.submitCompletion();
  await supervisorPhone.getCard(actionTitle).click();
  await supervisorPhone.action.verifyButton.click();
  await supervisorPhone.goBack();

  await expect(closeButton).toBeEnabled();
  await closeButton.click();
  await expect.poll(() => tenant.listReports()).toMatchObject([{ status: 'closed' }]);
});

test('restarts the review at step 0 when the author resubmits', async ({
  seedReport,
  openReportAs,
  phone,
  tenant,
}) => {
  await seedReport('incident');
  const supervisorPhone = await openReportAs('supervisor');
  await supervisorPhone.reportDetail.approveButton.click();
  const officePhone = await openReportAs('office');
  await officePhone.reportDetail.rejectReport(REASON);
  await phone.openRecord(REPORT_TITLE);
  await expect(phone.getText(REASON).first()).toBeInViewport();

  await phone.reportDetail.resubmitWithTitle(EDITED_TITLE);

  await expect
    .poll(() => tenant.listReports())
    .toMatchObject([{ title: EDITED_TITLE, status: 'in_review', approval_step: 0 }]);
  await expect(supervisorPhone.reportDetail.approveButton).toBeVisible();
});

test('shows the server copy when an offline approval follows a rejection and a resubmission', async ({
  seedReport,
  openReportAs,
  phone,
  tenant,
}) => {
  await seedReport('near_miss');
  const offlinePhone = await openReportAs('supervisor');
  offlinePhone.errorLog.allowConsoleError(/transition.*409/);
  await offlinePhone.setAirplaneMode(true);
  await offlinePhone.reportDetail.approveButton.click();
  await offlinePhone.getText('Submitted').scrollIntoViewIfNeeded();
  const onlinePhone = await openReportAs('supervisor');
  await onlinePhone.reportDetail.rejectReport(REASON);
  await phone.openRecord(REPORT_TITLE);
  await phone.reportDetail.resubmitWithTitle(EDITED_TITLE);
  await expect(onlinePhone.reportDetail.approveButton).toBeVisible();

  await offlinePhone.setAirplaneMode(false);

  await expect(offlinePhone.getText('Record changed by someone else')).toBeInViewport();
  await expect(offlinePhone.page.getByRole('heading', { name: EDITED_TITLE })).toBeVisible();
  await expect(offlinePhone.getText('In review')).toBeVisible();
  expect(await tenant.listReports()).toMatchObject([{ status: 'in_review', approval_step: 0 }]);
});
