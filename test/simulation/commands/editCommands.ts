import { isDeepStrictEqual } from 'node:util';
import {
  canEditReport,
  LIMITS,
  type FieldValue,
  type Report,
  type ReportEdit,
  type ReportPatch,
} from '@toeboard/shared';
import fc from 'fast-check';
import { getMediaPath } from '../../../apps/mobile/src/storage/userPaths';
import { selectRecords, selectReport, selectUser } from '../../../apps/mobile/src/store';
import { enqueueItems } from '../../../apps/mobile/src/store/commands/queueCommands';
import { localMediaActions } from '../../../apps/mobile/src/store/slices/localMediaSlice';
import type { QueueOperation, UploadItem } from '../../../apps/mobile/src/sync/queueItem';
import { isSameOrigin } from '../model/Ledger';
import { defineRecordCommand, type SessionContext } from './Command';
import { captureMedia, mediaNameArbitrary } from './media';
import { recordWrite } from './outcomes';

interface ReportUpdate {
  patch: ReportPatch;
  /** The entry that the update adds to `field_changes`. */
  field: string;
  value: FieldValue;
  uploads?: { payload: UploadItem['payload']; bytes: Uint8Array }[];
}

function listEditableReports({ state }: SessionContext, edit: ReportEdit): Report[] {
  return selectRecords(state)
    .flatMap(({ table, record }) => (table === 'reports' ? [record] : []))
    .filter((report) => canEditReport(selectUser(state), report, edit));
}

async function updateReport(context: SessionContext, recordId: string, update: ReportUpdate) {
  const { patch, field, value, uploads = [] } = update;
  const target = { table: 'reports', record_id: recordId } as const;
  const operations: QueueOperation[] = [
    ...uploads.map(({ payload }) => ({ ...target, op: 'upload_media' as const, payload })),
    { ...target, op: 'upsert', payload: patch },
  ];
  await recordWrite(
    context,
    {
      recordId,
      effect: { type: 'update', patch, field, value },
      uploads: uploads.map(({ payload, bytes }) => ({ mediaId: payload.id, bytes })),
      matchesPayload: (payload) => isDeepStrictEqual(payload, patch),
    },
    enqueueItems(operations),
  );
}

const levelArbitrary = fc.integer({ min: 1, max: 5 });
const severityArbitrary = fc.record({ likelihood: levelArbitrary, consequence: levelArbitrary });

/** Every reviewer on every phone edits the same answer, so a replay overwrites a newer value. */
const reviseReport = defineRecordCommand(
  {
    name: 'reviseReport',
    weight: 20,
    parameters: {
      // One update for each entry. With null, it changes only the answer.
      severities: fc.array(fc.option(severityArbitrary), { minLength: 1, maxLength: 3 }),
    },
    listRecordIds: (context) => listEditableReports(context, 'severity').map(({ id }) => id),
  },
  async (context, recordId, { severities }) => {
    for (const severity of severities) {
      const value = context.ledger.generateUniqueNumber();
      const patch = { ...severity, answers: { days_lost: value } };
      await updateReport(context, recordId, { patch, field: 'answers.days_lost', value });
    }
  },
);

/** A PUT's list replaces the author's media, so the server refuses a list that omits an item. */
function hasCompleteMediaList({ ledger, origin }: SessionContext, report: Report): boolean {
  const listedIds = report.media.map(({ id }) => id);
  const writes = ledger.writes.filter(({ recordId }) => recordId === report.id);
  return (
    isSameOrigin(writes[0]!, origin) &&
    writes.every(({ uploads }) => uploads.every(({ mediaId }) => listedIds.includes(mediaId)))
  );
}

const addMedia = defineRecordCommand(
  {
    name: 'addMedia',
    weight: 5,
    parameters: { mediaName: mediaNameArbitrary },
    listRecordIds: (context) =>
      listEditableReports(context, 'add_media')
        .filter((report) => report.media.length < LIMITS.mediaPerParent)
        .filter((report) => hasCompleteMediaList(context, report))
        .map(({ id }) => id),
  },
  async (context, recordId, { mediaName }) => {
    const { simulation, phone, origin, state, store } = context;
    const { uri, kind, bytes } = captureMedia(context, mediaName);
    const id = simulation.tenant.generateId();
    const file = await phone.device.files.importFile(uri, getMediaPath(origin.userId, id, 'bin'));
    const payload: UploadItem['payload'] = {
      id,
      kind,
      parent_type: 'report',
      parent_id: recordId,
      relative_path: file.relativePath,
      size_bytes: file.sizeBytes,
    };
    const media = [...selectReport(state, recordId)!.media, payload].map((item) => ({
      id: item.id,
      kind: item.kind,
    }));
    const update = updateReport(context, recordId, {
      patch: { media },
      field: 'media',
      value: id,
      uploads: [{ payload, bytes }],
    });
    // Indexed only now, because the app deletes an indexed file that nothing refers to.
    store.dispatch(localMediaActions.filesAdded([file]));
    await update;
  },
);

export const EDIT_COMMANDS = [reviseReport, addMedia];
