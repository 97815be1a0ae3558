import { getMediaFixturePath } from '../../support/builders';
import { test } from './support/tourFixtures';

test('the viewer, the mark-up editor and the camera', async ({ phone, checkScene, t }) => {
  await phone.openReportForm('near_miss');
  await phone.reportForm.attachFromGallery([getMediaFixturePath('scaffold-day.jpg')]);
  await phone.reportForm.thumbnails.click();
  await checkScene('draft-media-viewer', phone.getButton(t('media.viewer.markUp')));

  await phone.pressButton('media.viewer.delete');
  await checkScene('delete-photo-dialog', phone.getText(t('media.viewer.deleteTitle.photo')));
  await phone.pressButton('common.cancel');

  await phone.pressButton('media.viewer.markUp');
  await phone.mediaViewer.drawArrow();
  await checkScene('markup', phone.getButton(t('media.markup.save')));

  await phone.pressButton('common.cancel');
  await checkScene('discard-markup-dialog', phone.getText(t('media.markup.discardTitle')));
  await phone.pressButton('media.markup.discard');
  await phone.pressButton('common.close');

  await phone.reportForm.cameraButton.click();
  await phone.pressButton('media.camera.shutter.photo');
  await checkScene('camera', phone.getButton(t('common.done')));

  await phone.getRadio(t('media.camera.mode.video')).click();
  await phone.pressButton('media.camera.shutter.video');
  await checkScene('camera-recording', phone.getButton(t('media.camera.stopRecording')));
});

test.describe(() => {
  test.use({ permissions: [] });

  test('denied permissions', async ({ phone, checkScene, t }) => {
    await phone.openReportForm('observation');
    await checkScene('report-form-no-location', phone.getText(t('reports.location.status.denied')));

    await phone.pressButton('reports.location.addLabel');
    await phone.pressButton('reports.location.save');
    await checkScene('location-sheet-invalid', phone.getText(t('reports.location.latError')));
    await phone.closeSheet();

    await phone.reportForm.cameraButton.click();
    await checkScene('camera-denied', phone.getText(t('media.camera.deniedTitle')));
  });
});
