import {
  authResponseSchema,
  credentialsSchema,
  passwordChangeSchema,
  refreshTokenRequestSchema,
} from '@toeboard/shared';
import { describeJsonResponse, EMPTY_RESPONSE } from '../openapi/responses';
import { NO_AUTHENTICATION } from './security';

const SESSION_RESPONSE = describeJsonResponse('The tokens and the user', authResponseSchema);

export const signInRouteSchema = {
  operationId: 'signIn',
  summary: 'Start a session',
  security: NO_AUTHENTICATION,
  body: credentialsSchema,
  response: { 200: SESSION_RESPONSE },
};

export const refreshRouteSchema = {
  operationId: 'refreshSession',
  summary: 'Get new tokens for a session',
  security: NO_AUTHENTICATION,
  body: refreshTokenRequestSchema,
  response: { 200: SESSION_RESPONSE },
};

export const signOutRouteSchema = {
  operationId: 'signOut',
  summary: 'End a session',
  security: NO_AUTHENTICATION,
  body: refreshTokenRequestSchema,
  response: { 204: EMPTY_RESPONSE },
};

export const changePasswordRouteSchema = {
  operationId: 'changePassword',
  summary: "Change the user's password and end their other sessions",
  body: passwordChangeSchema,
  response: { 204: EMPTY_RESPONSE },
};
