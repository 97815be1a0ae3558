import { formatReference, MEBIBYTE, type Media, type Report } from '@toeboard/shared';
import { describe, expect, it } from 'vitest';
import { CONSTRUCTION_TENANT, DEMO_USERS } from '../../../../../../dev/demo';
import { seedOldAction, seedOldReport } from '../../../../../../test/support/archiveFixtures';
import { generateId } from '../../../../../../test/support/builders';
import {
  applyChecklist,
  FAIL_NOTE,
  seedCompletion,
  seedInspection,
} from '../../../../../../test/support/inspectionFixtures';
import { ENGLISH_LOCALE, SPANISH_LOCALE } from '../../../../../../test/support/locales';
import { startSignedInApp, type HeadlessApp } from '../../../../../../test/support/runtime';
import { seedAction, seedReport } from '../../../../../../test/support/workFixtures';
import { createI18n } from '../../../i18n/createI18n';
import { selectConfig, selectInspection, selectRecord } from '../../../store';
import { MAX_TOTAL_PHOTO_LENGTH } from './embedPhotos';
import { shareRecordPdf, type PrintableRecord } from './shareRecordPdf';

const MARKUP = '<script>alert(1)</script>';
const ESCAPED_MARKUP = '&#60;script&#62;alert(1)&#60;/script&#62;';

async function sharePdf(
  app: HeadlessApp,
  recordId: string,
  { locale = ENGLISH_LOCALE, signal = new AbortController().signal } = {},
) {
  const { t } = createI18n(locale, selectConfig(app.state)!.tenant.terminology);
  const subject = selectRecord(app.state, recordId) as PrintableRecord;
  await app.store.dispatch(shareRecordPdf({ t, locale }, subject, signal));
  const { fileName = '', content = '' } = app.phone.sharing.files.at(-1) ?? {};
  return {
    fileName,
    markup: content,
    text: content.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' '),
    photoUris: [...content.matchAll(/<img src="([^"]+)"/g)].map((match) => match[1]),
  };
}

function buildPhoto(overrides: Partial<Media> = {}): Media {
  const ids = { id: generateId(), parent_id: generateId(), uploader_id: generateId() };
  const file = { remote_key: 'photo', size_bytes: 1, duration_ms: null };
  return {
    ...ids,
    ...file,
    parent_type: 'report',
    kind: 'photo',
    upload_state: 'uploaded',
    is_completion_evidence: false,
    ...overrides,
  };
}

async function startAppWithReport(overrides: Partial<Report> = {}) {
  const app = await startSignedInApp({ user: DEMO_USERS.supervisor });
  const { id } = seedReport(app.backend, overrides);
  await app.syncNow();
  return { app, id };
}

describe('a report', () => {
  it('is named after its type, reference and title', async () => {
    const { app, id } = await startAppWithReport({ title: 'Coupler fell' });

    expect((await sharePdf(app, id)).fileName).toBe(
      `Near miss ${formatReference(id)} Coupler fell.pdf`,
    );
  });

  it('shows markup in its title as plain text', async () => {
    const { app, id } = await startAppWithReport({ title: MARKUP });

    expect((await sharePdf(app, id)).markup).toContain(`<h1>${ESCAPED_MARKUP}</h1>`);
  });

  it('escapes markup in all other user and tenant text', async () => {
    const { app, id } = await startAppWithReport({
      type: 'incident',
      description: MARKUP,
      answers: { immediate_action: MARKUP },
      risk_score: 1,
      severity_label: MARKUP,
    });
    seedAction(app.backend, { source_type: 'report', source_id: id, title: MARKUP });
    app.backend.applyTenant({
      ...CONSTRUCTION_TENANT,
      name: MARKUP,
      terminology: { site: MARKUP },
    });
    await app.syncNow();

    const { markup } = await sharePdf(app, id);

    expect(markup).not.toContain('<script');
    expect(markup.split(ESCAPED_MARKUP).length - 1).toBe(6);
  });

  it.each<[string, Partial<Report>]>([
    ['Treatment given First aid', { type: 'incident', answers: { treatment: 'First aid' } }],
    [
      'Severity: High 12',
      { likelihood: 4, consequence: 3, risk_score: 12, severity_label: 'High' },
    ],
    ['2 Jul 2026, 00:30', { occurred_at: '2026-07-01T23:30:00.000Z' }],
    ['Submitted · Demo Worker', {}],
  ])('shows "%s"', async (expectedText, overrides) => {
    const { app, id } = await startAppWithReport(overrides);

    expect((await sharePdf(app, id)).text).toContain(expectedText);
  });

  it('says that it has not been sent yet', async () => {
    const app = await startSignedInApp({ isOnline: false });

    expect((await sharePdf(app, await app.submitReport())).text).toContain(
      'had not reached the organisation',
    );
  });

  it('loads an action that is too old to be cached', async () => {
    const app = await startSignedInApp({ user: DEMO_USERS.office });
    const report = seedOldReport(app.backend, {}, 1);
    seedOldAction(app.backend, report, { title: 'Issue safety cutters' });
    await app.syncNow();

    expect((await sharePdf(app, report.id)).text).toContain('Issue safety cutters');
  });

  it('says offline that old actions of a closed report may be missing', async () => {
    const { app, id } = await startAppWithReport({ status: 'closed' });
    await app.setOnline(false);

    expect((await sharePdf(app, id)).text).toContain('actions closed some time ago may be missing');
  });
});

describe('a report in Spanish', () => {
  it('declares its language', async () => {
    const { app, id } = await startAppWithReport();

    const { markup } = await sharePdf(app, id, { locale: SPANISH_LOCALE });

    expect(markup).toContain('<html lang="es-CL">');
  });

  it.each<[string, Partial<Report>]>([
    ['Reportado por Demo Worker', {}],
    ['2 ago 2026, 00:30', { occurred_at: '2026-08-01T23:30:00.000Z' }],
    [' 1234,5 ', { type: 'incident', answers: { days_lost: 1234.5 } }],
  ])('shows "%s"', async (expectedText, overrides) => {
    const { app, id } = await startAppWithReport(overrides);

    expect((await sharePdf(app, id, { locale: SPANISH_LOCALE })).text).toContain(expectedText);
  });
});

it('lists the failed items of an inspection first, then its actions and the other items', async () => {
  const app = await startSignedInApp();
  applyChecklist(app.backend);
  const inspection = seedInspection(app.backend);
  seedCompletion(app.backend, inspection, ['pass', 'fail', 'na']);
  await app.syncNow();
  const source_id = selectInspection(app.state, inspection.id)!.answers[1]!.id;
  seedAction(app.backend, { source_type: 'inspection_answer', source_id, title: 'Fit a latch' });

  expect((await sharePdf(app, inspection.id)).text).toMatch(
    new RegExp(
      `Failed items 2 Item 2 ${FAIL_NOTE} Fail Actions Fit a latch .* Other items 1 Item 1 Pass`,
    ),
  );
});

describe('photos', () => {
  it('embeds only the photo among local files, offline', async () => {
    const app = await startSignedInApp({ isOnline: false });

    const pdf = await sharePdf(app, await app.submitReport({ media: ['photo', 'video'] }));

    expect(pdf.photoUris).toEqual([expect.stringMatching(/^data:,file:.*@1200$/)]);
  });

  it('counts the videos that it cannot embed', async () => {
    const app = await startSignedInApp({ isOnline: false });

    const pdf = await sharePdf(app, await app.submitReport({ media: ['photo', 'video'] }));

    expect(pdf.text).toContain('1 video is attached');
  });

  it('uses the thumbnail when the original cannot be loaded', async () => {
    const { app, id } = await startAppWithReport({ media: [buildPhoto()] });
    app.phone.sharing.canLoadPhoto = ({ cacheKey }) => cacheKey!.endsWith('thumbnail');

    expect((await sharePdf(app, id)).photoUris).toHaveLength(1);
  });

  it.each([
    ['uploaded', 'it could not be loaded'],
    ['pending', 'it has not arrived'],
  ] as const)('says why a photo that is %s is missing', async (upload_state, expectedReason) => {
    const { app, id } = await startAppWithReport({ media: [buildPhoto({ upload_state })] });
    app.phone.sharing.canLoadPhoto = () => false;

    expect((await sharePdf(app, id)).text).toContain(
      `Photo 1 of 1 is not included: ${expectedReason}`,
    );
  });

  it('stops at the size limit and counts the omitted photos', async () => {
    const media = Array.from({ length: 10 }, () => buildPhoto());
    const { app, id } = await startAppWithReport({ media });
    app.phone.sharing.encodedPhotoLength = MEBIBYTE;

    const pdf = await sharePdf(app, id);

    expect(pdf.photoUris).toHaveLength(MAX_TOTAL_PHOTO_LENGTH / MEBIBYTE);
    expect(pdf.text).toContain('4 photos could not be included');
  });
});

it('shares nothing after an abort', async () => {
  const { app, id } = await startAppWithReport();

  await sharePdf(app, id, { signal: AbortSignal.abort() });

  expect(app.phone.sharing.files).toEqual([]);
});

it('deletes shared files at sign-out', async () => {
  const { app, id } = await startAppWithReport();
  await sharePdf(app, id);

  await app.runtime.signOut();

  expect(app.phone.sharing.files).toEqual([]);
});
