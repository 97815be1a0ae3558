import { createApiError } from '@toeboard/shared';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Dependencies } from '../dependencies';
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

/** Authenticates every route of `app`, before the request's body is read. */
export function requireSession(app: FastifyInstance, dependencies: Dependencies): void {
  app.decorateRequest('session');
  app.addHook('onRequest', async (request) => {
    const claims = verifyToken(dependencies.jwt, getBearerToken(request), 'access');
    request.session = await loadSession(dependencies, claims);
  });
}
