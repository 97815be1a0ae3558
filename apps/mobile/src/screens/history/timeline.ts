import type { FieldChange, RecordBase, StatusEvent } from '@toeboard/shared';

export type RecordHistory = Pick<RecordBase, 'status_events' | 'field_changes'>;

/** The field changes that one request made. */
export interface Edit extends Pick<FieldChange, 'id' | 'actor_id' | 'at'> {
  changes: FieldChange[];
}

function groupEdits(changes: FieldChange[]): Edit[] {
  const edits: Edit[] = [];
  for (const change of changes) {
    const { id, actor_id, at } = change;
    const lastEdit = edits.at(-1);
    if (lastEdit?.at === at && lastEdit.actor_id === actor_id) lastEdit.changes.push(change);
    else edits.push({ id, actor_id, at, changes: [change] });
  }
  return edits;
}

/**
 * Merges status events and edits by the server's time, oldest first. Each list keeps its own order,
 * because a queued entry has only the device's time, which may be wrong.
 */
export function buildTimeline({
  status_events,
  field_changes,
}: RecordHistory): (StatusEvent | Edit)[] {
  const remainingEdits = groupEdits(field_changes);
  const timeline: (StatusEvent | Edit)[] = [];
  for (const event of status_events) {
    const earlierCount = remainingEdits.filter(({ at }) => at <= event.received_at).length;
    timeline.push(...remainingEdits.splice(0, earlierCount), event);
  }
  return [...timeline, ...remainingEdits];
}
