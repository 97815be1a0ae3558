import {
  parseInput,
  parseRecordUpsert,
  recordTransitionSchema,
  TABLE_BY_MEDIA_PARENT_TYPE,
  type MediaUpload,
  type RecordTransition,
  type RecordUpsert,
} from '@toeboard/shared';
import type { Draft } from '../store/drafts';
import type { QueueOperation } from './queueItem';

// Payloads are validated here, because a stored item that fails its schema cannot be read back.

export function buildUpsertOperation({ table, id, fields }: RecordUpsert): QueueOperation {
  const payload = parseRecordUpsert(table, id, fields).fields;
  // TypeScript cannot correlate `table` with `payload` after the parse.
  return { op: 'upsert', table, record_id: id, payload } as QueueOperation;
}

export function buildTransitionOperation(
  recordId: string,
  transition: RecordTransition,
  now: string,
): QueueOperation {
  const payload = parseInput(recordTransitionSchema, { transitioned_at: now, ...transition });
  return { op: 'transition', table: payload.table, record_id: recordId, payload };
}

function getMediaParent(draft: Draft): Pick<MediaUpload, 'parent_type' | 'parent_id'> {
  switch (draft.kind) {
    case 'new_report':
    case 'report_edit':
    case 'report_media':
      return { parent_type: 'report', parent_id: draft.record_id };
    case 'new_action':
    case 'action_completion':
      return { parent_type: 'action', parent_id: draft.record_id };
    case 'inspection_run':
    case 'inspection_answer':
      return { parent_type: 'inspection_answer', parent_id: draft.id };
  }
}

export function buildUploadOperations(draft: Draft): QueueOperation[] {
  const parent = getMediaParent(draft);
  return draft.media.map(({ id, kind, relative_path, size_bytes }) => ({
    op: 'upload_media',
    table: TABLE_BY_MEDIA_PARENT_TYPE[parent.parent_type],
    record_id: draft.record_id,
    payload: { ...parent, id, kind, relative_path, size_bytes },
  }));
}
