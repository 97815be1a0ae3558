import type { AnswerResult, FieldValue } from '@toeboard/shared';
import { isUploadItem, type QueueItem } from '../../../apps/mobile/src/sync/queueItem';

/** One user on one phone, which is the scope of a queue and of a set of drafts. */
export interface Origin {
  phoneIndex: number;
  userId: string;
}

export interface ExpectedUpload {
  mediaId: string;
  parentId: string;
  bytes: Uint8Array;
}

interface ExpectedAnswer {
  id: string;
  item_id: string;
  result: AnswerResult;
  note: string | null;
}

export type ExpectedEffect =
  /** No later command changes `values`. */
  | { type: 'create'; values: Record<string, FieldValue>; sourceId?: string }
  /** No other update gives `uniqueField` the same value, so it identifies one field change. */
  | { type: 'update'; values: Record<string, FieldValue>; uniqueField: string }
  /** `statusVersion` is the version that the user saw. */
  | {
      type: 'transition';
      transition: string;
      statusVersion: number;
      note?: string;
      answers?: ExpectedAnswer[];
    };

export interface ExpectedWrite extends Origin {
  recordId: string;
  effect: ExpectedEffect;
  uploads: ExpectedUpload[];
  /** No other command has this device time, so it identifies queue items and status events. */
  timeMs: number;
  /** What the app told the user. It stays `unknown` if the app is killed during the command. */
  outcome: 'unknown' | 'queued' | 'not_queued';
}

/** The part of a report draft that the app reported as saved. */
export interface ExpectedDraft extends Origin {
  title: string;
  mediaIds: Set<string>;
}

export function isSameOrigin(first: Origin, second: Origin): boolean {
  return first.phoneIndex === second.phoneIndex && first.userId === second.userId;
}

function isItemOfWrite(item: QueueItem, { effect, timeMs }: ExpectedWrite): boolean {
  const expectedOperation = effect.type === 'transition' ? 'transition' : 'upsert';
  return item.created_at === timeMs && item.op === expectedOperation;
}

/** What the users did and what the app told them. Invariants compare it with the actual state. */
export class Ledger {
  /** In the order of their commands. */
  readonly writes: ExpectedWrite[] = [];
  readonly draftsById = new Map<string, ExpectedDraft>();
  /** The checklist answers that the app reported as saved. */
  readonly originByAnswerId = new Map<string, Origin>();
  readonly reportIdByActionId = new Map<string, string>();
  /** A discarded item may already have been sent, so its effect is optional. */
  readonly discardedItems = new Set<QueueItem>();
  /** The records on which a user pressed Discard, whatever the result. */
  readonly discardedRecordIds = new Set<string>();
  /** The writes that were still shown as failed, or behind a failed one, after the last Retry. */
  readonly refusedItems: QueueItem[] = [];
  private lastUniqueNumber = 0;

  generateUniqueNumber(): number {
    return ++this.lastUniqueNumber;
  }

  /** The writes that were reported as queued, and were neither discarded nor refused. */
  listRequiredWrites(): ExpectedWrite[] {
    const optionalItems = [...this.discardedItems, ...this.refusedItems];
    return this.writes.filter(
      (write) =>
        write.outcome === 'queued' && !optionalItems.some((item) => isItemOfWrite(item, write)),
    );
  }

  /** How often the server may have applied `write`. */
  listAllowedApplicationCounts(write: ExpectedWrite): number[] {
    if (write.outcome === 'not_queued') return [0];
    return this.listRequiredWrites().includes(write) ? [1] : [0, 1];
  }

  listRequiredUploads(write: ExpectedWrite): ExpectedUpload[] {
    const discardedUploads = [...this.discardedItems].filter(isUploadItem);
    return write.uploads.filter(
      ({ mediaId }) => !discardedUploads.some((item) => item.payload.id === mediaId),
    );
  }
}
