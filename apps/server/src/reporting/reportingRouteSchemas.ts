import {
  exportTableSchema,
  idSchema,
  insightsQuerySchema,
  insightsSchema,
  recordTableSchema,
  SEARCH_PAGE_SIZE,
  searchFilterSchema,
  timestampSchema,
} from '@toeboard/shared';
import { z } from 'zod';
import { ACCESS_TOKEN_OR_API_KEY } from '../auth/security';
import { createCursorSchema } from '../http/cursor';
import { describeFileResponse, describeJsonResponse } from '../openapi/responses';
import { anyRecordSchema } from '../records/recordRouteSchemas';

const sortKeySchema = z.object({
  // Parsing with `timestampSchema` would drop the microseconds.
  time: z.iso.datetime({ precision: 6 }).refine((time) => timestampSchema.safeParse(time).success),
  id: idSchema,
});
const cursorSchema = createCursorSchema(sortKeySchema);

export const searchRouteSchema = {
  operationId: 'searchRecords',
  summary: 'Search the records that the caller may see',
  security: ACCESS_TOKEN_OR_API_KEY,
  params: z.object({ table: recordTableSchema }),
  querystring: searchFilterSchema.safeExtend({ cursor: cursorSchema.optional() }),
  response: {
    200: describeJsonResponse(
      `Up to ${SEARCH_PAGE_SIZE} records, newest first`,
      z.object({ records: z.array(anyRecordSchema), next_cursor: z.string().nullable() }),
    ),
  },
};

export const insightsRouteSchema = {
  operationId: 'getInsights',
  summary: "Get aggregates of the whole tenant's records. Workers are refused",
  security: ACCESS_TOKEN_OR_API_KEY,
  querystring: insightsQuerySchema,
  response: { 200: describeJsonResponse('One section for each module', insightsSchema) },
};

export const exportRouteSchema = {
  operationId: 'exportCsv',
  summary: 'Export the records that match the search filters',
  security: ACCESS_TOKEN_OR_API_KEY,
  params: z.object({ table: exportTableSchema }),
  querystring: searchFilterSchema,
  response: { 200: describeFileResponse('UTF-8 with a byte-order mark', ['text/csv']) },
};
