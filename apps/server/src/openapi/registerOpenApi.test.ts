import { randomUUID } from 'node:crypto';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import type { FastifyInstance } from 'fastify';
import { beforeAll, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../../../../test/support/server';
import { sendRequest } from '../../../../test/support/server/httpClient';
import { createTestTenant } from '../../../../test/support/server/testTenant';
import { createApiKey } from '../admin/apiKeys';

interface Operation {
  operationId?: string;
  summary?: string;
  security?: object[];
  requestBody?: object;
  responses: Record<string, { description: string }>;
}

interface OpenApiDocument {
  paths: Record<string, Record<string, Operation>>;
  components: { schemas: Record<string, object> };
}

let server: TestServer;
let document: OpenApiDocument;
const registeredRoutes: string[] = [];

function recordRoutes(message: unknown) {
  (message as { fastify: FastifyInstance }).fastify.addHook('onRoute', ({ method, url }) => {
    const path = url.replace(/:(\w+)/g, '{$1}');
    registeredRoutes.push(...[method].flat().map((name) => `${name} ${path}`));
  });
}

/** Fastify adds a HEAD route for each GET route, and the CORS plugin adds the OPTIONS route. */
function isImplicitRoute(route: string) {
  if (route.startsWith('HEAD')) return registeredRoutes.includes(route.replace('HEAD', 'GET'));
  return route === 'OPTIONS *';
}

function listDocumentedRoutes(isIncluded: (operation: Operation) => unknown = () => true) {
  return Object.entries(document.paths)
    .flatMap(([path, operations]) =>
      Object.entries(operations)
        .filter(([, operation]) => isIncluded(operation))
        .map(([method]) => `${method.toUpperCase()} ${path}`),
    )
    .sort();
}

async function listRoutesWithStatus(expectedStatus: number, accessToken?: string) {
  const routes = [];
  for (const route of listDocumentedRoutes()) {
    const [method, path] = route
      .replace('{table}', 'reports')
      .replace('{id}', randomUUID())
      .split(' ');
    const { status } = await sendRequest({ url: server.url, accessToken }, method!, path!);
    if (status === expectedStatus) routes.push(route);
  }
  return routes;
}

beforeAll(async () => {
  subscribe('fastify.initialization', recordRoutes);
  server = await startTestServer();
  unsubscribe('fastify.initialization', recordRoutes);
  document = (await sendRequest(server, 'GET', '/openapi.json')).body;
  return server.stop;
});

it('lists every route of the server', () => {
  const expectedRoutes = registeredRoutes.filter((route) => !isImplicitRoute(route)).sort();

  expect(listDocumentedRoutes()).toEqual(expectedRoutes);
});

it('gives every route an id and a summary', () => {
  expect(listDocumentedRoutes(({ operationId, summary }) => !operationId || !summary)).toEqual([]);
});

it("describes every route's responses", () => {
  const hasPlaceholder = ({ responses }: Operation) =>
    Object.values(responses).some(({ description }) => description === 'Default Response');

  expect(listDocumentedRoutes(hasPlaceholder)).toEqual([]);
});

it('describes the body of every write but the empty one that starts an upload', () => {
  const routes = listDocumentedRoutes(({ requestBody }) => !requestBody);

  expect(routes.filter((route) => /^(POST|PUT|PATCH)/.test(route))).toEqual([
    'POST /media/uploads',
  ]);
});

it('defines every schema that it refers to', () => {
  const names = JSON.stringify(document).match(/(?<=#\/components\/schemas\/)\w+/g)!;

  expect(Object.keys(document.components.schemas)).toEqual(expect.arrayContaining(names));
});

it('marks as secured exactly the routes that refuse a request without a token', async () => {
  const securedRoutes = listDocumentedRoutes(({ security }) => security?.length !== 0);

  expect(await listRoutesWithStatus(401)).toEqual(securedRoutes);
});

it('allows an API key only on the routes that a reporting tool reads', () => {
  expect(
    listDocumentedRoutes(({ security }) => security?.some((item) => 'apiKey' in item)),
  ).toEqual([
    'GET /config',
    'GET /exports/{table}.csv',
    'GET /insights',
    'GET /media/{id}',
    'GET /media/{id}/thumbnail',
    'GET /records/{table}',
    'GET /records/{table}/{id}',
  ]);
});

it('refuses an API key on every other secured route', async () => {
  const { file } = await createTestTenant(server);
  const { key } = await createApiKey(server.database, file.slug, 'Dashboard');

  expect(await listRoutesWithStatus(403, key)).toEqual(
    listDocumentedRoutes(({ security }) => !security),
  );
});
