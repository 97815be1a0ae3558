import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Dependencies } from '../dependencies';
import { createExportStream } from './exportService';
import { getInsights } from './insightsService';
import { exportRouteSchema, insightsRouteSchema, searchRouteSchema } from './reportingRouteSchemas';
import { searchRecords } from './searchService';

export const reportingRoutes: FastifyPluginAsyncZod<Dependencies> = async (app, dependencies) => {
  app.get('/records/:table', { schema: searchRouteSchema }, ({ session, params, query }) =>
    searchRecords(dependencies, session, params.table, query),
  );

  app.get('/insights', { schema: insightsRouteSchema }, ({ session, query }) =>
    getInsights(dependencies, session, query),
  );

  // Fastify would answer a HEAD request by running the whole export and discarding it.
  const exportOptions = { schema: exportRouteSchema, exposeHeadRoute: false };
  app.get('/exports/:table.csv', exportOptions, (request, reply) => {
    const { table } = request.params;
    const stream = createExportStream(dependencies, request.session, {
      table,
      filter: request.query,
      baseUrl: `${request.protocol}://${request.host}`,
    });
    return reply
      .type('text/csv; charset=utf-8')
      .header('content-disposition', `attachment; filename="${table}.csv"`)
      .send(stream);
  });
};
