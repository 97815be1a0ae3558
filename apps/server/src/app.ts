import fastifyCors from '@fastify/cors';
import fastifyHelmet from '@fastify/helmet';
import fastifyJwt from '@fastify/jwt';
import fastifyWebsocket from '@fastify/websocket';
import { LIMITS } from '@toeboard/shared';
import Fastify, { type FastifyInstance } from 'fastify';
import { authRoutes } from './auth/authRoutes';
import { passwordRoutes } from './auth/passwordRoutes';
import { requireSession } from './auth/requireSession';
import { createConfigCache } from './config/configCache';
import { configRoutes } from './config/configRoutes';
import { openDatabase } from './db/database';
import type { Dependencies } from './dependencies';
import { eventRoutes, WEBSOCKET_OPTIONS } from './events/eventRoutes';
import { healthRoutes } from './health/healthRoutes';
import { createCorsOptions } from './http/cors';
import { handleError, handleInvalidUrl, handleUnknownRoute } from './http/errorHandlers';
import { registerJsonParser } from './http/jsonParser';
import { createLoggerOptions } from './http/logging';
import { compileValidator } from './http/validation';
import { registerJobs } from './jobs/registerJobs';
import { mediaRoutes } from './media/mediaRoutes';
import { createMediaDirectories } from './media/mediaStorage';
import { tusRoutes } from './media/tusRoutes';
import { registerOpenApi } from './openapi/registerOpenApi';
import { recordRoutes } from './records/recordRoutes';
import { reportingRoutes } from './reporting/reportingRoutes';
import type { Settings } from './settings';

export type AppOptions = Omit<Settings, 'host' | 'port'>;

/** Closes a connection that carries no bytes for this long. A slow upload has no total limit. */
const IDLE_TIMEOUT_MS = 120_000;

/** Short enough that a phone gets its 503 before its own timeout of 30 s. */
const STATEMENT_TIMEOUT_MS = 10_000;

async function createHttpApp(options: AppOptions): Promise<FastifyInstance> {
  const app = Fastify({
    logger: createLoggerOptions(options.logLevel),
    trustProxy: options.trustProxy,
    bodyLimit: LIMITS.jsonBodyBytes,
    connectionTimeout: IDLE_TIMEOUT_MS,
    frameworkErrors: handleInvalidUrl,
    // Fastify's own 503 is not in the API's error format. The pool outlives the last request.
    return503OnClosing: false,
  });
  app.setValidatorCompiler(compileValidator);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownRoute);
  app.removeContentTypeParser('text/plain');
  registerJsonParser(app);
  // Phones are shared, so no response may stay in an HTTP cache after sign-out.
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  await app.register(fastifyHelmet);
  await app.register(fastifyCors, createCorsOptions(options.corsOrigins));
  await app.register(fastifyJwt, { secret: options.jwtSecret, verify: { algorithms: ['HS256'] } });
  await app.register(fastifyWebsocket, WEBSOCKET_OPTIONS);
  await registerOpenApi(app);
  return app;
}

/** Builds the API on a migrated database, without listening. `close()` releases everything. */
export async function buildApp(options: AppOptions): Promise<FastifyInstance> {
  const mediaDirectories = await createMediaDirectories(options.mediaDirectory);
  const app = await createHttpApp(options);
  const database = openDatabase(options.databaseUrl, { statementTimeoutMs: STATEMENT_TIMEOUT_MS });
  app.addHook('onClose', () => database.destroy());

  const dependencies: Dependencies = {
    database,
    jwt: app.jwt,
    configCache: createConfigCache(database),
    mediaDirectories,
  };
  registerJobs(app, dependencies);
  await app.register(healthRoutes, dependencies);
  await app.register(authRoutes, dependencies);
  await app.register(eventRoutes, { ...dependencies, databaseUrl: options.databaseUrl });
  await app.register(async (authenticatedApp) => {
    requireSession(authenticatedApp, dependencies);
    await authenticatedApp.register(passwordRoutes, dependencies);
    await authenticatedApp.register(configRoutes);
    await authenticatedApp.register(recordRoutes, dependencies);
    await authenticatedApp.register(reportingRoutes, dependencies);
    await authenticatedApp.register(mediaRoutes, dependencies);
    await authenticatedApp.register(tusRoutes, dependencies);
  });
  return app;
}
