import {
  getFinishedAt,
  getParticipantIds,
  isRaisedFrom,
  WORKING_SET,
  type RuleContext,
  type TableRecord,
  type WorkingSetPage,
} from '@toeboard/shared';

const RETENTION_MS = WORKING_SET.finishedRetentionDays * 24 * 60 * 60 * 1000;

/** Selects the records of `visibleRecords` that the caller's phone caches. */
export function selectWorkingSet(
  visibleRecords: TableRecord[],
  allRecords: TableRecord[],
  { actor, now }: RuleContext,
): TableRecord[] {
  const unfinishedRecords = allRecords.filter((tableRecord) => getFinishedAt(tableRecord) === null);
  const latestOwnRecords = visibleRecords
    .filter((tableRecord) => getParticipantIds(tableRecord).includes(actor.id))
    .sort((first, second) => second.record.received_at.localeCompare(first.record.received_at))
    .slice(0, WORKING_SET.ownRecordCount);

  return visibleRecords.filter((tableRecord) => {
    const finishedAt = getFinishedAt(tableRecord);
    return (
      finishedAt === null ||
      Date.parse(now) - Date.parse(finishedAt) <= RETENTION_MS ||
      latestOwnRecords.includes(tableRecord) ||
      unfinishedRecords.some(
        (other) => isRaisedFrom(tableRecord, other) || isRaisedFrom(other, tableRecord),
      )
    );
  });
}

export function buildPage(tableRecords: TableRecord[], nextCursor: string | null): WorkingSetPage {
  return {
    reports: tableRecords.flatMap(({ table, record }) => (table === 'reports' ? record : [])),
    inspections: tableRecords.flatMap(({ table, record }) =>
      table === 'inspections' ? record : [],
    ),
    corrective_actions: tableRecords.flatMap(({ table, record }) =>
      table === 'corrective_actions' ? record : [],
    ),
    next_cursor: nextCursor,
  };
}
