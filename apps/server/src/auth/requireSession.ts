import { createApiError } from '@toeboard/shared';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Dependencies } from '../dependencies';
import { isApiKey, loadApiKeySession } from './apiKeys';
import { acceptsApiKey } from './security';
import { loadSession, type Session } from './session';
import { verifyToken } from './tokens';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes that `requireSession` covers. */
    session: Session;
  }
}

function getBearerToken(request: FastifyRequest): string {
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  if (token) return token;
  throw createApiError('invalid_token', 'Authorization header must be "Bearer <access token>"');
}

async function authenticateRequest(
  dependencies: Dependencies,
  request: FastifyRequest,
): Promise<Session> {
  const token = getBearerToken(request);
  if (!isApiKey(token)) {
    return loadSession(dependencies, verifyToken(dependencies.jwt, token, 'access'));
  }
  const session = await loadApiKeySession(dependencies, token);
  if (acceptsApiKey(request.routeOptions.schema)) return session;
  throw createApiError('forbidden', 'this route does not accept an API key');
}

/** Authenticates every route of `app`, before the request's body is read. */
export function requireSession(app: FastifyInstance, dependencies: Dependencies): void {
  app.decorateRequest('session');
  app.addHook('onRequest', async (request) => {
    request.session = await authenticateRequest(dependencies, request);
  });
}
