import {
  canViewRecord,
  createRecordNotFoundError,
  getNextUpdatedAt,
  idSchema,
  LIMITS,
  parseInput,
  parseRecordUpsert,
  recordTransitionSchema,
  transitionRecord,
  upsertRecord,
  type Manifest,
  type RecordTable,
  type RuleContext,
  type TableRecord,
  type TransitionRequest,
  type UpsertRequest,
  type WorkingSetPage,
  type WorkingSetQuery,
} from '@toeboard/shared';
import { z } from 'zod';
import { copyJson, isSameJson } from './json';
import type { MediaStore } from './MediaStore';
import { assertUniqueAnswerIds, findActionSource, listReportActions } from './recordLinks';
import { buildPage, selectWorkingSet } from './workingSet';

const PAGE_SIZE = 100;
const idParameterSchema = z.object({ id: idSchema });
const idsQuerySchema = z.object({ ids: z.array(idSchema).max(LIMITS.idsPerRequest) });

export class RecordStore {
  private readonly entriesById = new Map<string, TableRecord>();
  private readonly responsesByRequestKey = new Map<string, TableRecord>();

  constructor(
    private readonly media: MediaStore,
    private readonly onChange: (entry: TableRecord, previousEntry?: TableRecord) => void,
  ) {}

  listRecords(): TableRecord[] {
    return [...this.entriesById.values()];
  }

  saveRecord(entry: TableRecord): void {
    entry.record.media = this.media.attachFiles(entry.record.media);
    const previousEntry = this.entriesById.get(entry.record.id);
    this.entriesById.set(entry.record.id, entry);
    this.onChange(entry, previousEntry);
  }

  /** Updates each record that lists `mediaId` and was waiting for its file. */
  attachUploadedFile(mediaId: string, now: string): void {
    for (const entry of this.entriesById.values()) {
      const items = entry.record.media.filter(({ id }) => id === mediaId);
      if (isSameJson(items, this.media.attachFiles(items))) continue;
      entry.record.updated_at = getNextUpdatedAt(entry.record.updated_at, now);
      this.saveRecord(entry);
    }
  }

  getRecord(table: RecordTable, id: string, { actor, config }: RuleContext): TableRecord {
    const entry = this.entriesById.get(parseInput(idParameterSchema, { id }).id);
    if (entry?.table === table && canViewRecord(actor, config.tenant, entry)) return entry;
    throw createRecordNotFoundError(table, id);
  }

  upsertRecord(request: UpsertRequest, context: RuleContext): TableRecord {
    const { id } = parseInput(idParameterSchema, request);
    const upsert = parseRecordUpsert(request.table, id, request.fields);
    const actionSource = findActionSource(this.listRecords(), upsert, context.actor);
    return this.writeRecord(upsert.table, id, request.idempotencyKey, context, (current) =>
      upsertRecord(current, upsert, { ...context, actionSource }),
    );
  }

  transitionRecord(request: TransitionRequest, context: RuleContext): TableRecord {
    const { id } = parseInput(idParameterSchema, request);
    const body = parseInput(recordTransitionSchema, request.body);
    const linkedActions = listReportActions(this.listRecords(), id);
    // The rule gets a copy, because a ConflictError hands its record to the caller.
    return this.writeRecord(body.table, id, request.idempotencyKey, context, (current) =>
      transitionRecord(id, current && copyJson(current), body, { ...context, linkedActions }),
    );
  }

  getManifest(context: RuleContext): Manifest {
    const entries = this.listWorkingSet(context).map(({ table, record }) => ({
      table,
      id: record.id,
      updated_at: record.updated_at,
    }));
    return { entries };
  }

  getWorkingSet(query: WorkingSetQuery, context: RuleContext): WorkingSetPage {
    if ('ids' in query) {
      const { ids } = parseInput(idsQuerySchema, query);
      const entries = this.listVisibleRecords(context).filter(({ record }) =>
        ids.includes(record.id),
      );
      return buildPage(entries, null);
    }
    const { cursor = '' } = query;
    const entries = this.listWorkingSet(context).filter(({ record }) => record.id >= cursor);
    return buildPage(entries.slice(0, PAGE_SIZE), entries[PAGE_SIZE]?.record.id ?? null);
  }

  private writeRecord(
    table: RecordTable,
    id: string,
    idempotencyKey: string | undefined,
    { actor, config }: RuleContext,
    applyRule: (current: TableRecord | undefined) => TableRecord,
  ): TableRecord {
    const requestKey = `${actor.id}/${table}/${id}/${idempotencyKey}`;
    const current = this.entriesById.get(id);
    const firstResponse = this.responsesByRequestKey.get(requestKey);
    if (current && firstResponse) {
      return canViewRecord(actor, config.tenant, current) ? current : firstResponse;
    }
    const next = applyRule(current);
    assertUniqueAnswerIds(this.listRecords(), next);
    if (next.record !== current?.record) this.saveRecord(next);
    if (idempotencyKey) this.responsesByRequestKey.set(requestKey, copyJson(next));
    return next;
  }

  private listVisibleRecords({ actor, config }: RuleContext): TableRecord[] {
    return this.listRecords().filter((entry) => canViewRecord(actor, config.tenant, entry));
  }

  private listWorkingSet(context: RuleContext): TableRecord[] {
    const entries = selectWorkingSet(this.listVisibleRecords(context), this.listRecords(), context);
    return entries.sort((first, second) => (first.record.id < second.record.id ? -1 : 1));
  }
}
