import {
  actionPatchSchema,
  correctiveActionSchema,
  errorResponseSchema,
  idSchema,
  inspectionPatchSchema,
  inspectionSchema,
  LIMITS,
  manifestEntrySchema,
  manifestSchema,
  recordTableSchema,
  recordTransitionSchema,
  reportPatchSchema,
  reportSchema,
  workingSetPageSchema,
} from '@toeboard/shared';
import { z } from 'zod';
import { ACCESS_TOKEN_OR_API_KEY } from '../auth/security';
import { createCursorSchema } from '../http/cursor';
import { conditionalHeadersSchema } from '../http/etag';
import { describeJsonResponse, EMPTY_RESPONSE } from '../openapi/responses';

const MAX_IDEMPOTENCY_KEY_LENGTH = 200;

const recordParamsSchema = z.object({ table: recordTableSchema, id: idSchema });

const writeHeadersSchema = z.object({
  'idempotency-key': z.string().min(1).max(MAX_IDEMPOTENCY_KEY_LENGTH).optional(),
});

const idListSchema = z
  .string()
  .transform((text) => (text === '' ? [] : text.split(',')))
  .pipe(z.array(idSchema).max(LIMITS.idsPerRequest));

const cursorSchema = createCursorSchema(manifestEntrySchema);

const workingSetQuerySchema = z
  .object({ cursor: cursorSchema.optional(), ids: idListSchema.optional() })
  .refine(({ cursor, ids }) => !(cursor && ids), {
    path: ['cursor'],
    error: 'cannot be combined with ids',
  });

export const anyRecordSchema = z.union([reportSchema, inspectionSchema, correctiveActionSchema]);

const RECORD_RESPONSE = describeJsonResponse('The record', z.object({ record: anyRecordSchema }));

const WRITE_RESPONSES = {
  200: RECORD_RESPONSE,
  409: describeJsonResponse(
    "The change is no longer valid, and `record` is the server's copy",
    errorResponseSchema.extend({ record: anyRecordSchema }),
  ),
};

export const upsertRouteSchema = {
  operationId: 'upsertRecord',
  summary: 'Create a record, or update some of its fields',
  description: 'The body is that of `table`. A new record needs all of its mandatory fields.',
  params: recordParamsSchema,
  headers: writeHeadersSchema,
  parsedByHandler: { body: z.union([reportPatchSchema, inspectionPatchSchema, actionPatchSchema]) },
  response: WRITE_RESPONSES,
};

export const transitionRouteSchema = {
  operationId: 'transitionRecord',
  summary: "Change a record's status",
  params: recordParamsSchema.pick({ id: true }),
  headers: writeHeadersSchema,
  body: recordTransitionSchema,
  response: WRITE_RESPONSES,
};

export const recordRouteSchema = {
  operationId: 'getRecord',
  summary: 'Get a record with its media list and history',
  security: ACCESS_TOKEN_OR_API_KEY,
  params: recordParamsSchema,
  response: { 200: RECORD_RESPONSE },
};

export const workingSetRouteSchema = {
  operationId: 'getWorkingSet',
  summary: "Get a page of the caller's working set, or the records with comma-separated ids",
  querystring: workingSetQuerySchema,
  response: { 200: describeJsonResponse('The records by table', workingSetPageSchema) },
};

export const manifestRouteSchema = {
  operationId: 'getManifest',
  summary: "List the caller's working set",
  parsedByHandler: { headers: conditionalHeadersSchema },
  response: {
    200: describeJsonResponse('One entry for each record', manifestSchema),
    304: EMPTY_RESPONSE,
  },
};
