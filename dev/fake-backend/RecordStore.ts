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
  WORKING_SET_PAGE_SIZE,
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

const idParameterSchema = z.object({ id: idSchema });
const idsQuerySchema = z.object({ ids: z.array(idSchema).max(LIMITS.idsPerRequest) });
const cursorQuerySchema = z.object({ cursor: idSchema.optional() });

export class RecordStore {
  private readonly recordsById = new Map<string, TableRecord>();
  private readonly responsesByRequestKey = new Map<string, TableRecord>();

  constructor(
    private readonly media: MediaStore,
    private readonly onChange: (tableRecord: TableRecord, previous?: TableRecord) => void,
  ) {}

  listRecords(): TableRecord[] {
    return [...this.recordsById.values()];
  }

  saveRecord(tableRecord: TableRecord): void {
    tableRecord.record.media = this.media.attachFiles(tableRecord.record.media);
    const previous = this.recordsById.get(tableRecord.record.id);
    this.recordsById.set(tableRecord.record.id, tableRecord);
    this.onChange(tableRecord, previous);
  }

  /** Updates each record that lists `mediaId` and was waiting for its file. */
  attachUploadedFile(mediaId: string, now: string): void {
    for (const tableRecord of this.recordsById.values()) {
      const items = tableRecord.record.media.filter(({ id }) => id === mediaId);
      if (isSameJson(items, this.media.attachFiles(items))) continue;
      tableRecord.record.updated_at = getNextUpdatedAt(tableRecord.record.updated_at, now);
      this.saveRecord(tableRecord);
    }
  }

  getRecord(table: RecordTable, id: string, { actor, config }: RuleContext): TableRecord {
    const tableRecord = this.recordsById.get(parseInput(idParameterSchema, { id }).id);
    if (tableRecord?.table === table && canViewRecord(actor, config.tenant, tableRecord))
      return tableRecord;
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
      const tableRecords = this.listVisibleRecords(context).filter(({ record }) =>
        ids.includes(record.id),
      );
      return buildPage(tableRecords, null);
    }
    const { cursor = '' } = parseInput(cursorQuerySchema, query);
    const tableRecords = this.listWorkingSet(context).filter(({ record }) => record.id >= cursor);
    const nextCursor = tableRecords[WORKING_SET_PAGE_SIZE]?.record.id ?? null;
    return buildPage(tableRecords.slice(0, WORKING_SET_PAGE_SIZE), nextCursor);
  }

  private writeRecord(
    table: RecordTable,
    id: string,
    idempotencyKey: string | undefined,
    { actor, config }: RuleContext,
    applyRule: (current: TableRecord | undefined) => TableRecord,
  ): TableRecord {
    const requestKey = `${actor.id}/${table}/${id}/${idempotencyKey}`;
    const current = this.recordsById.get(id);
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
    return this.listRecords().filter((tableRecord) =>
      canViewRecord(actor, config.tenant, tableRecord),
    );
  }

  private listWorkingSet(context: RuleContext): TableRecord[] {
    const tableRecords = selectWorkingSet(
      this.listVisibleRecords(context),
      this.listRecords(),
      context,
    );
    return tableRecords.sort((first, second) => (first.record.id < second.record.id ? -1 : 1));
  }
}
