import {
  actionInputSchema,
  inspectionInputSchema,
  reportInputSchema,
  type InspectionCompletion,
  type MediaReference,
  type RecordTable,
  type ReportPatch,
  type TableRecord,
} from '@toeboard/shared';
import type { TFunction } from 'i18next';
import { joinDetails } from '../../i18n/formatters';
import { createTerms } from '../../i18n/terms';
import {
  isUploadItem,
  isWriteItem,
  listItemMedia,
  type QueueItem,
  type TransitionItem,
  type UpsertItem,
  type WriteItem,
} from '../../sync/queueItem';

const INPUT_SCHEMA_BY_TABLE = {
  reports: reportInputSchema,
  corrective_actions: actionInputSchema,
  inspections: inspectionInputSchema,
};

/** A creation has every required field. An update has only the changed ones. */
export function isCreation({ op, table, payload }: WriteItem): boolean {
  return op === 'upsert' && INPUT_SCHEMA_BY_TABLE[table].safeParse(payload).success;
}

/** "report", or the tenant's word for an action or an inspection, for the middle of a sentence. */
export function getRecordNoun(t: TFunction, table: RecordTable): string {
  if (table === 'reports') return t('sync.reportNoun');
  return createTerms(t).getInlineTerm(table === 'inspections' ? 'inspection' : 'action');
}

function classifyReportUpdate(patch: ReportPatch): 'severity' | 'media' | 'edit' {
  const fieldNames = Object.keys(patch);
  if (fieldNames.every((name) => name === 'added_media')) return 'media';
  return fieldNames.every((name) => name === 'likelihood' || name === 'consequence')
    ? 'severity'
    : 'edit';
}

function describeUpsert(t: TFunction, item: UpsertItem): string {
  if (isCreation(item)) return t('sync.change.create', { noun: getRecordNoun(t, item.table) });
  return t(`sync.change.${item.table === 'reports' ? classifyReportUpdate(item.payload) : 'edit'}`);
}

function describeTransition(t: TFunction, { table, payload }: TransitionItem): string {
  const isFinish = table === 'inspections' && payload.transition === 'complete';
  return t(`sync.change.${isFinish ? 'finish' : payload.transition}`, {
    noun: getRecordNoun(t, table),
  });
}

/** What the user did, such as "Rejection" or "Marked done". */
export function describeWrite(t: TFunction, item: WriteItem): string {
  return item.op === 'upsert' ? describeUpsert(t, item) : describeTransition(t, item);
}

/** To the user, creating an ad hoc inspection is part of finishing it. */
function isAdHocCreation(item: WriteItem): boolean {
  return item.op === 'upsert' && item.table === 'inspections' && item.payload.kind === 'ad_hoc';
}

/** Names everything that is waiting for one record, such as "Severity · Approval". */
export function summarizeChanges(t: TFunction, items: QueueItem[]): string {
  const writes = items.filter(isWriteItem).filter((item) => !isAdHocCreation(item));
  if (writes.length === 0) return t('sync.change.uploads');
  return joinDetails([...new Set(writes.map((item) => describeWrite(t, item)))]);
}

/** The files of `items` that `serverCopy` does not have yet, each once. */
export function listUnsentMedia(
  items: QueueItem[],
  serverCopy: TableRecord | undefined,
): MediaReference[] {
  const listedIds = new Set(serverCopy?.record.media.map(({ id }) => id));
  const media = items.flatMap((item) =>
    listItemMedia(item).filter(({ id }) => isUploadItem(item) || !listedIds.has(id)),
  );
  return [...new Map(media.map((reference) => [reference.id, reference])).values()];
}

export function findInspectionCompletion(items: QueueItem[]): InspectionCompletion | undefined {
  return items
    .filter((item) => item.op === 'transition')
    .map((item) => item.payload)
    .find((payload) => 'answers' in payload);
}
