import type { JWT } from '@fastify/jwt';
import type { WebSocket } from '@fastify/websocket';
import {
  createApiError,
  createValidationError,
  eventAuthMessageSchema,
  eventPingMessageSchema,
  parseInput,
  type ServerEvent,
} from '@toeboard/shared';
import type { FastifyBaseLogger } from 'fastify';
import { verifyToken } from '../auth/tokens';
import { toApiError } from '../http/toApiError';
import type { EventHub, Subscriber } from './eventHub';

const AUTH_TIMEOUT_MS = 5_000;

/** A socket closes with this plus the HTTP status of the error, and the error's code as reason. */
const CLOSE_CODE_OFFSET = 4000;

function parseMessage(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw createValidationError({ message: 'must be JSON' });
  }
}

/** Runs the `/events` protocol on one socket: an access token first, then only pings. */
export function handleEventSocket(
  socket: WebSocket,
  { hub, jwt, logger }: { hub: EventHub; jwt: JWT; logger: FastifyBaseLogger },
): void {
  const subscriber: Subscriber = { sendEvent, closeWithError };
  let hasToken = false;
  let closeTimer = setTimeout(() => {
    closeWithError(createApiError('request_timeout', 'no access_token was received'));
  }, AUTH_TIMEOUT_MS);

  function sendEvent(event: ServerEvent): void {
    socket.send(JSON.stringify(event));
  }

  function closeWithError(error: unknown): void {
    const { status, code } = toApiError(error);
    if (code === 'internal_error') logger.error({ err: error }, 'event socket failed');
    socket.close(CLOSE_CODE_OFFSET + status, code);
  }

  function handleAuthMessage(message: unknown): void {
    const { access_token } = parseInput(eventAuthMessageSchema, message);
    const claims = verifyToken(jwt, access_token, 'access');
    const remainingMs = claims.exp * 1000 - Date.now();
    hasToken = true;
    clearTimeout(closeTimer);
    closeTimer = setTimeout(() => {
      closeWithError(createApiError('invalid_token', 'access token has expired'));
    }, remainingMs);
    hub.addSubscriber(subscriber, claims);
  }

  function handlePingMessage(message: unknown): void {
    parseInput(eventPingMessageSchema, message);
    sendEvent({ type: 'pong' });
  }

  socket.on('message', (data) => {
    try {
      const message = parseMessage(data.toString());
      if (hasToken) handlePingMessage(message);
      else handleAuthMessage(message);
    } catch (error) {
      closeWithError(error);
    }
  });

  socket.once('close', () => {
    clearTimeout(closeTimer);
    hub.removeSubscriber(subscriber);
  });
}
