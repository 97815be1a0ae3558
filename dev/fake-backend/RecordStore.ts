import {
  canViewRecord,
  createRecordNotFoundError,
  getNextUpdatedAt,
  idSchema,
  LIMITS,
  parseInput,
  reportPatchSchema,
  upsertReport,
  type Manifest,
  type RecordTable,
  type RuleContext,
  type TableRecord,
  type UpsertRequest,
  type WorkingSetPage,
  type WorkingSetQuery,
} from '@toeboard/shared';
import { z } from 'zod';
import { isSameJson } from './json';
import type { MediaStore } from './MediaStore';
import { buildPage, selectWorkingSet } from './workingSet';

const PAGE_SIZE = 100;
const idParameterSchema = z.object({ id: idSchema });
const idsQuerySchema = z.object({ ids: z.array(idSchema).max(LIMITS.idsPerRequest) });

export class RecordStore {
  private readonly entriesById = new Map<string, TableRecord>();
  private readonly appliedRequestKeys = new Set<string>();

  constructor(
    private readonly media: MediaStore,
    private readonly onChange: (entry: TableRecord) => void,
  ) {}

  listRecords(): TableRecord[] {
    return [...this.entriesById.values()];
  }

  saveRecord(entry: TableRecord): void {
    entry.record.media = this.media.attachFiles(entry.record.media);
    this.entriesById.set(entry.record.id, entry);
    this.onChange(entry);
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
    const { table, idempotencyKey } = request;
    const { id } = parseInput(idParameterSchema, request);
    const patch = parseInput(reportPatchSchema, request.fields);
    const requestKey = `${context.actor.id}/${id}/${idempotencyKey}`;
    const existingEntry = this.entriesById.get(id);
    if (existingEntry && this.appliedRequestKeys.has(requestKey)) return existingEntry;

    const existingReport = existingEntry?.table === table ? existingEntry.record : undefined;
    const record = upsertReport(id, existingReport, patch, context);
    if (record !== existingReport) this.saveRecord({ table, record });
    if (idempotencyKey) this.appliedRequestKeys.add(requestKey);
    return this.getRecord(table, id, context);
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

  private listVisibleRecords({ actor, config }: RuleContext): TableRecord[] {
    return this.listRecords().filter((entry) => canViewRecord(actor, config.tenant, entry));
  }

  private listWorkingSet(context: RuleContext): TableRecord[] {
    const entries = selectWorkingSet(this.listVisibleRecords(context), this.listRecords(), context);
    return entries.sort((first, second) => (first.record.id < second.record.id ? -1 : 1));
  }
}
