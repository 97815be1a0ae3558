import type { FieldValue, ReportPatch } from '@toeboard/shared';
import {
  isUploadItem,
  isWriteItem,
  type QueueItem,
  type WriteItem,
} from '../../../apps/mobile/src/sync/queueItem';

/** One user on one phone, which is the scope of a queue and of a set of drafts. */
export interface Origin {
  phoneIndex: number;
  userId: string;
}

export interface ExpectedUpload {
  mediaId: string;
  bytes: Uint8Array;
}

/** Each write carries a value that no other has, so its effect can be found on the server. */
export type ExpectedEffect =
  | { type: 'create'; title: string; description: string }
  | { type: 'update'; patch: ReportPatch; field: string; value: FieldValue };

export interface ExpectedWrite extends Origin {
  recordId: string;
  effect: ExpectedEffect;
  uploads: ExpectedUpload[];
  matchesPayload: (payload: WriteItem['payload']) => boolean;
  /** What the app told the user. It stays `unknown` if the app is killed during the command. */
  outcome: 'unknown' | 'queued' | 'not_queued';
}

/** The part of a draft that the app reported as saved. */
export interface ExpectedDraft extends Origin {
  title: string;
  mediaIds: Set<string>;
}

export function isSameOrigin(first: Origin, second: Origin): boolean {
  return first.phoneIndex === second.phoneIndex && first.userId === second.userId;
}

/** What the users did and what the app told them. Invariants compare it with the actual state. */
export class Ledger {
  /** In the order of their commands. */
  readonly writes: ExpectedWrite[] = [];
  readonly draftsById = new Map<string, ExpectedDraft>();
  /** A discarded item may already have been sent, so its effect is optional. */
  readonly discardedItems = new Set<QueueItem>();
  private lastUniqueNumber = 0;

  generateUniqueNumber(): number {
    return ++this.lastUniqueNumber;
  }

  /** The writes that were reported as queued and were not discarded. */
  listRequiredWrites(): ExpectedWrite[] {
    const discardedWrites = [...this.discardedItems].filter(isWriteItem);
    return this.writes.filter(
      ({ outcome, matchesPayload }) =>
        outcome === 'queued' && !discardedWrites.some((item) => matchesPayload(item.payload)),
    );
  }

  listRequiredUploads(write: ExpectedWrite): ExpectedUpload[] {
    const discardedUploads = [...this.discardedItems].filter(isUploadItem);
    return write.uploads.filter(
      ({ mediaId }) => !discardedUploads.some((item) => item.payload.id === mediaId),
    );
  }
}
