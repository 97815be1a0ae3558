import { getMediaFixturePath } from '../../support/builders';
import { test } from './support/tourFixtures';

const TITLE = 'Coupler fell from level 3';
const MEDIA_PATHS = [getMediaFixturePath('scaffold-day.jpg'), getMediaFixturePath('scaffold.mp4')];

test('a new report and its draft', async ({ phone, checkScene, t }) => {
  await phone.openReportForm('incident');
  await checkScene('report-form-empty', phone.getText(t('reports.location.captured')));

  await phone.pressButton('forms.submit.label');
  await checkScene('report-form-invalid', phone.getText(t('reports.errors.answer.bool')));
  await phone.goBack();

  await phone.getCard(t('reports.typeDescriptions.near_miss')).click();
  await phone.reportForm.titleInput.fill(TITLE);
  await phone.reportForm.descriptionInput.fill(
    'Landed inside the barrier, two metres from the walkway.',
  );
  await phone.reportForm.attachFromGallery(MEDIA_PATHS);
  await phone.getRadio(t('reports.form.yes')).click();
  await checkScene('report-form', phone.getText(t('forms.draft.status.saved')));

  await phone.pressButton('reports.location.editLabel');
  await checkScene('location-sheet', phone.getButton(t('reports.location.save')));
  await phone.closeSheet();

  await phone.pressButton('forms.draft.deleteThis');
  await checkScene('delete-draft-dialog', phone.getText(t('drafts.deleteTitle')));
  await phone.pressButton('drafts.keep');

  await phone.goBack();
  await checkScene('new-report', phone.getText(t('drafts.heading')));
});
