import { z } from 'zod';
import { ApiError, ConflictError, type TransportError } from '../errors';
import { BYTE_ORDER_MARK } from '../exports/cells';
import { errorResponseSchema } from '../schemas/errorResponse';
import { mediaUploadResultSchema, type MediaUploadResult } from '../schemas/media';
import type { RecordTable } from '../schemas/recordBase';
import {
  listPageRecords,
  tableRecordSchema,
  workingSetPageSchema,
  type TableRecord,
  type WorkingSetPage,
} from '../schemas/records';
import type { SearchPage } from '../schemas/search';
import type { WorkingSetQuery } from './BackendClient';
import { createTransportError, type HttpResponse } from './httpTransport';

const recordBodySchema = z.object({ record: z.unknown() });
const searchBodySchema = z.object({
  records: z.array(z.unknown()),
  next_cursor: z.string().nullable(),
});
const conflictBodySchema = errorResponseSchema.extend({ record: z.looseObject({}) });

export function createInvalidResponseError(
  response: HttpResponse,
  problem: string,
): TransportError {
  const description = `response with status ${response.status} ${problem}`;
  return createTransportError('invalid_response', response.config, description);
}

/** Only an error in this API's format is a refusal. A captive portal's 403, for one, is not. */
export function assertStatus(response: HttpResponse, expectedStatus: number): void {
  if (response.status === expectedStatus) return;
  const errorBody = errorResponseSchema.safeParse(response.data);
  if (response.status >= 400 && errorBody.success)
    throw new ApiError(response.status, errorBody.data);
  throw createInvalidResponseError(response, 'is not an API error');
}

function parseValue<Value>(
  response: HttpResponse,
  schema: z.ZodType<Value>,
  value: unknown,
): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const path = result.error.issues[0]?.path.join('.') || 'body';
  throw createInvalidResponseError(response, `has an invalid ${path}`);
}

export function parseBody<Body>(response: HttpResponse, schema: z.ZodType<Body>): Body {
  assertStatus(response, 200);
  return parseValue(response, schema, response.data);
}

function assertRequestedId(response: HttpResponse, id: string, requestedIds: string[]): void {
  if (requestedIds.some((requestedId) => requestedId.toLowerCase() === id)) return;
  throw createInvalidResponseError(response, `names id ${id}, which was not requested`);
}

/** Throws a `ConflictError` for a 409 that carries the server's copy of the record. */
export function parseRecord(response: HttpResponse, table: RecordTable, id: string): TableRecord {
  const conflict =
    response.status === 409 ? conflictBodySchema.safeParse(response.data).data : undefined;
  const { record } = conflict ?? parseBody(response, recordBodySchema);
  const tableRecord = parseValue(response, tableRecordSchema, { table, record });
  assertRequestedId(response, tableRecord.record.id, [id]);
  if (conflict) throw new ConflictError(conflict.error.message, tableRecord);
  return tableRecord;
}

export function parseWorkingSetPage(
  response: HttpResponse,
  query: WorkingSetQuery,
): WorkingSetPage {
  const page = parseBody(response, workingSetPageSchema);
  if ('ids' in query) {
    for (const { record } of listPageRecords(page))
      assertRequestedId(response, record.id, query.ids);
  }
  return page;
}

export function parseUploadResult(response: HttpResponse, mediaId: string): MediaUploadResult {
  const result = parseBody(response, mediaUploadResultSchema);
  assertRequestedId(response, result.id, [mediaId]);
  return result;
}

export function parseSearchPage(response: HttpResponse, table: RecordTable): SearchPage {
  const { records, next_cursor } = parseBody(response, searchBodySchema);
  return {
    records: records.map((record) => parseValue(response, tableRecordSchema, { table, record })),
    next_cursor,
  };
}

/** Restores the byte-order mark, which most platforms remove when they decode the response. */
export function parseCsv(response: HttpResponse): string {
  const text = parseBody(response, z.string());
  if (!String(response.headers['content-type']).startsWith('text/csv')) {
    throw createInvalidResponseError(response, 'is not CSV');
  }
  return text.startsWith(BYTE_ORDER_MARK) ? text : BYTE_ORDER_MARK + text;
}
