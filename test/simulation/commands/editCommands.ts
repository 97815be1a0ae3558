import { canEditReport } from '@toeboard/shared';
import fc from 'fast-check';
import {
  enqueueUpdate,
  startReportMediaDraft,
  submitReportMediaDraft,
} from '../../../apps/mobile/src/store';
import { defineRecordCommand } from './Command';
import { attachMedia, listDraftUploads, mediaNameArbitrary } from './media';
import { recordWrites } from './outcomes';
import { listWritableIds, startNewDraft } from './records';

const levelArbitrary = fc.integer({ min: 1, max: 5 });
const severityArbitrary = fc.record({ likelihood: levelArbitrary, consequence: levelArbitrary });

/** Every reviewer on every phone edits the same answer, so a replay overwrites a newer value. */
const reviseReport = defineRecordCommand(
  {
    name: 'reviseReport',
    weight: 14,
    parameters: {
      // One update for each entry. With null, it changes only the answer.
      severities: fc.array(fc.option(severityArbitrary), { minLength: 1, maxLength: 3 }),
    },
    listRecordIds: (context) =>
      listWritableIds(context, 'reports', (user, report) =>
        canEditReport(user, report, 'severity'),
      ),
  },
  async (context, recordId, { severities }) => {
    const uniqueField = 'answers.days_lost';
    for (const severity of severities) {
      const dayCount = context.ledger.generateUniqueNumber();
      const values = { ...severity, [uniqueField]: dayCount };
      const fields = { ...severity, answers: { days_lost: dayCount } };
      await recordWrites(
        context,
        [{ recordId, effect: { type: 'update', values, uniqueField } }],
        enqueueUpdate({ table: 'reports', id: recordId, fields }),
      );
    }
  },
);

const addMedia = defineRecordCommand(
  {
    name: 'addMedia',
    weight: 5,
    parameters: { mediaName: mediaNameArbitrary },
    listRecordIds: (context) =>
      listWritableIds(context, 'reports', (user, report) =>
        canEditReport(user, report, 'add_media'),
      ),
  },
  async (context, recordId, { mediaName }) => {
    const draftId = startNewDraft(context, startReportMediaDraft(recordId));
    const mediaId = await attachMedia(context, draftId, mediaName);
    if (!mediaId) return;
    const effect = { type: 'update', values: { media: mediaId }, uniqueField: 'media' } as const;
    const uploads = listDraftUploads(context, draftId);
    await recordWrites(context, [{ recordId, effect, uploads }], submitReportMediaDraft(draftId));
  },
);

export const EDIT_COMMANDS = [reviseReport, addMedia];
