import type { z } from 'zod';
import { authResponseSchema } from '../schemas/auth';
import { tenantConfigSchema } from '../schemas/config';
import { insightsSchema } from '../schemas/insights';
import type { RecordTable } from '../schemas/recordBase';
import { manifestSchema } from '../schemas/records';
import type { BackendClient, RequestOptions, TaggedResponse } from './BackendClient';
import { openEventConnection, type EventSocket } from './eventConnection';
import { createHttpTransport, type HttpResponse } from './httpTransport';
import { sendMultipartUpload } from './multipartUpload';
import {
  assertStatus,
  parseBody,
  parseCsv,
  parseRecord,
  parseSearchPage,
  parseWorkingSetPage,
} from './responses';
import { sendResumableUpload } from './resumableUpload';

const DEFAULT_TIMEOUT_MS = 30_000;
/** A failed health check makes the phone count as offline, so a slow link must still pass it. */
const HEALTH_TIMEOUT_MS = 15_000;
/** An export is far larger than a JSON response, so it gets this multiple of `timeoutMs`. */
const EXPORT_TIMEOUT_FACTOR = 10;

export interface HttpBackendClientOptions {
  baseUrl: string;
  /** The limit for a whole JSON call, and for an upload's time without progress. Default: 30 s. */
  timeoutMs?: number;
  /** Defaults to the global class, which Node 20 lacks. */
  WebSocket?: new (url: string) => EventSocket;
}

function getRecordPath(table: RecordTable, id: string): string {
  return `/records/${table}/${encodeURIComponent(id)}`;
}

export function createHttpBackendClient(clientOptions: HttpBackendClientOptions): BackendClient {
  const { timeoutMs = DEFAULT_TIMEOUT_MS, WebSocket = globalThis.WebSocket } = clientOptions;
  const baseUrl = clientOptions.baseUrl.replace(/\/$/, '');
  const transport = createHttpTransport(baseUrl, timeoutMs);

  function postJson(url: string, data: object): Promise<HttpResponse> {
    return transport.sendRequest({ method: 'POST', url, data });
  }

  async function getIfChanged<Body>(
    url: string,
    schema: z.ZodType<Body>,
    etag: string | null,
    options: RequestOptions,
  ): Promise<TaggedResponse<Body> | null> {
    // An explicit If-None-Match bypasses the platform's HTTP cache, so the 304 reaches this code.
    const headers = etag === null ? {} : { 'If-None-Match': etag };
    const response = await transport.sendRequest({ url, headers }, options);
    if (etag !== null && response.status === 304) return null;
    return { body: parseBody(response, schema), etag: response.headers.etag ?? null };
  }

  return {
    checkHealth() {
      const timeout = Math.min(timeoutMs, HEALTH_TIMEOUT_MS);
      return transport
        .sendRequest({ method: 'HEAD', url: '/health', timeout })
        .then((response) => response.status === 204)
        .catch(() => false);
    },

    async signIn({ email, password }) {
      return parseBody(await postJson('/auth/login', { email, password }), authResponseSchema);
    },

    async refreshSession(refreshToken) {
      const response = await postJson('/auth/refresh', { refresh_token: refreshToken });
      return parseBody(response, authResponseSchema);
    },

    async signOut(refreshToken) {
      assertStatus(await postJson('/auth/logout', { refresh_token: refreshToken }), 204);
    },

    async changePassword(change, options) {
      const request = { method: 'POST', url: '/auth/password', data: change };
      assertStatus(await transport.sendRequest(request, options), 204);
    },

    getConfig: (etag, options) => getIfChanged('/config', tenantConfigSchema, etag, options),

    getManifest: (etag, options) => getIfChanged('/mine/manifest', manifestSchema, etag, options),

    async getWorkingSet(query, options) {
      if ('ids' in query && query.ids.length === 0) {
        return { reports: [], inspections: [], corrective_actions: [], next_cursor: null };
      }
      const params = 'ids' in query ? { ids: query.ids.join(',') } : query;
      const response = await transport.sendRequest({ url: '/mine', params }, options);
      return parseWorkingSetPage(response, query);
    },

    async getRecord(table, id, options) {
      const response = await transport.sendRequest({ url: getRecordPath(table, id) }, options);
      return parseRecord(response, table, id);
    },

    async upsertRecord({ table, id, fields, idempotencyKey }, options) {
      const headers = { 'Idempotency-Key': idempotencyKey };
      const request = { method: 'PUT', url: getRecordPath(table, id), headers, data: fields };
      return parseRecord(await transport.sendRequest(request, options), table, id);
    },

    async transitionRecord({ id, body, idempotencyKey }, options) {
      const url = `/records/${encodeURIComponent(id)}/transition`;
      const request = {
        method: 'POST',
        url,
        headers: { 'Idempotency-Key': idempotencyKey },
        data: body,
      };
      return parseRecord(await transport.sendRequest(request, options), body.table, id);
    },

    async searchRecords(table, params, options) {
      const response = await transport.sendRequest({ url: `/records/${table}`, params }, options);
      return parseSearchPage(response, table);
    },

    async getInsights(params, options) {
      const response = await transport.sendRequest({ url: '/insights', params }, options);
      return parseBody(response, insightsSchema);
    },

    async exportCsv(table, params, options) {
      const timeout = timeoutMs * EXPORT_TIMEOUT_FACTOR;
      const request = { url: `/exports/${table}.csv`, params, timeout };
      return parseCsv(await transport.sendRequest(request, options));
    },

    uploadMedia: (upload, file, options) => sendMultipartUpload(transport, upload, file, options),

    uploadMediaResumable: (upload, file, options) =>
      sendResumableUpload({ transport, upload, file, options }),

    getMediaUrl(mediaId, variant) {
      const url = `${baseUrl}/media/${encodeURIComponent(mediaId)}`;
      return variant === 'thumbnail' ? `${url}/thumbnail` : url;
    },

    connectEvents(accessToken, listener) {
      const socket = new WebSocket(`${baseUrl.replace(/^http/, 'ws')}/events`);
      return openEventConnection(socket, accessToken, listener);
    },
  };
}
