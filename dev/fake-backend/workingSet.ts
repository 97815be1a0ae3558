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
  const unfinishedRecords = allRecords.filter((entry) => getFinishedAt(entry) === null);
  const latestOwnRecords = visibleRecords
    .filter((entry) => getParticipantIds(entry).includes(actor.id))
    .sort((first, second) => second.record.received_at.localeCompare(first.record.received_at))
    .slice(0, WORKING_SET.ownRecordCount);

  return visibleRecords.filter((entry) => {
    const finishedAt = getFinishedAt(entry);
    return (
      finishedAt === null ||
      Date.parse(now) - Date.parse(finishedAt) <= RETENTION_MS ||
      latestOwnRecords.includes(entry) ||
      unfinishedRecords.some((other) => isRaisedFrom(entry, other) || isRaisedFrom(other, entry))
    );
  });
}

export function buildPage(entries: TableRecord[], nextCursor: string | null): WorkingSetPage {
  return {
    reports: entries.flatMap(({ table, record }) => (table === 'reports' ? record : [])),
    inspections: entries.flatMap(({ table, record }) => (table === 'inspections' ? record : [])),
    corrective_actions: entries.flatMap(({ table, record }) =>
      table === 'corrective_actions' ? record : [],
    ),
    next_cursor: nextCursor,
  };
}
