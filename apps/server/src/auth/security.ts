import type { FastifySchema } from 'fastify';

// Values for `security` in a route's schema. A route without one takes only an access token.

type Security = NonNullable<FastifySchema['security']>;

export const NO_AUTHENTICATION: Security = [];
export const ACCESS_TOKEN_OR_API_KEY: Security = [{ accessToken: [] }, { apiKey: [] }];

export function acceptsApiKey(schema: FastifySchema | undefined): boolean {
  return schema?.security?.some((requirement) => 'apiKey' in requirement) ?? false;
}
