import { test } from './support/tourFixtures';

test("a supervisor's review", async ({ openDemoPhone, checkScene, t }) => {
  const phone = await openDemoPhone('supervisor');
  await phone.getCard(t('dashboard.approvals.label')).click();
  await phone.getCard('Back strained lifting a kerb stone').click();
  await checkScene('report-in-review', phone.reportDetail.approveButton);

  await phone.reportDetail.severityCard.click();
  await phone.reportDetail.selectSeverityCell(4, 3);
  await checkScene('severity-sheet', phone.getButton(t('reports.severity.save')));
  await phone.closeSheet();

  await phone.reportDetail.rejectReport('');
  await checkScene('reject-sheet-invalid', phone.getText(t('forms.reason.missing')));

  await phone.getInput(t('forms.reason.label')).fill('How heavy was the stone?');
  await phone.pressButton('common.close');
  await checkScene('reject-sheet-unsaved', phone.getText(t('forms.discardPrompt.title')));
  await phone.pressButton('forms.discardPrompt.discard');

  await phone.pressButton('reports.answers.title');
  await phone.getInput('Days lost').fill('2');
  await checkScene('report-answers', phone.getText(t('reports.answers.message')));

  await phone.goBack();
  await checkScene('unsaved-changes-dialog', phone.getText(t('forms.unsaved.title')));
  await phone.pressButton('forms.unsaved.discard');
  await phone.goBack();
  await phone.goBack();

  await phone.openTab('Records');
  await phone.records.searchRecords('Excavator');
  await phone.getCard('Excavator struck a buried lighting cable').click();
  await checkScene('report-approved', phone.reportDetail.closeButton);
});

test("a worker's own reports", async ({ openDemoPhone, checkScene, t }) => {
  const phone = await openDemoPhone('worker');
  await checkScene('dashboard-worker', phone.getText(t('dashboard.upNext.title')));

  await phone.openTab('Records');
  await checkScene('records', phone.getText(t('sync.state.synced')));

  await phone.records.searchRecords('Damaged extension lead');
  await phone.getCard('Damaged extension lead').click();
  await checkScene('report-rejected', phone.getText(t('reportDetail.rejected')));

  await phone.pressButton('reportDetail.footer.resubmit');
  await checkScene('report-resubmit', phone.getButton(t('reports.resubmit.label')));
  await phone.goBack();
  await phone.goBack();

  await phone.records.searchInput.fill('Scaffold board tipped');
  await phone.getCard('Scaffold board tipped underfoot on level 2').click();
  await checkScene('report-with-media', phone.getThumbnails().locator('img'));

  await phone.getThumbnails().first().click();
  await checkScene('media-viewer', phone.getText(t('media.position', { position: 1, total: 3 })));
  await phone.pressButton('common.close');

  await phone.pressButton('reportDetail.addMedia');
  await checkScene('report-add-media', phone.getText(t('reports.media.message')));
  await phone.goBack();

  // The browser downloads media itself, outside the client that airplane mode disconnects.
  phone.errorLog.allowConsoleError(/ERR_INTERNET_DISCONNECTED|Failed to fetch/);
  await phone.page.context().setOffline(true);
  await phone.getThumbnails().last().click();
  await checkScene('media-viewer-offline', phone.getText(t('media.unavailable.offline.message')));
});
