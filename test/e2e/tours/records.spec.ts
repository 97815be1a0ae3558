import { test } from './support/tourFixtures';

test('filters, search and export', async ({ openDemoPhone, checkScene, t }) => {
  const phone = await openDemoPhone('office');
  await phone.openTab('Records');
  await phone.records.everyoneChip.click();
  await checkScene('records-everyone', phone.getText(t('records.filter.severity')));

  await phone.pressButton('sharing.csv.share');
  await checkScene('csv-sheet', phone.getText(t('sharing.csv.choose')));

  await phone.setAirplaneMode(true);
  await checkScene('csv-sheet-offline', phone.getText(t('sharing.csv.offlineMessage')));
  await phone.closeSheet();

  await phone.records.searchRecords('fence');
  await checkScene('records-search-offline', phone.getText(t('records.search.offline')));

  await phone.setAirplaneMode(false);
  await phone.records.searchInput.fill('asbestos');
  await checkScene('records-no-match', phone.getText(t('records.noMatch.title')));
});
