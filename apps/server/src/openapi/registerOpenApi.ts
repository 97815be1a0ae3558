import fastifySwagger, { type SwaggerTransform } from '@fastify/swagger';
import {
  correctiveActionSchema,
  errorResponseSchema,
  inspectionSchema,
  reportInputSchema,
  reportSchema,
} from '@toeboard/shared';
import type { FastifyInstance } from 'fastify';
import {
  createJsonSchemaTransform,
  createJsonSchemaTransformObject,
} from 'fastify-type-provider-zod';
import { z } from 'zod';
import { NO_AUTHENTICATION } from '../auth/security';
import { describeJsonResponse, EMPTY_RESPONSE } from './responses';

declare module 'fastify' {
  interface FastifySchema {
    /** The parts of a request that the handler parses itself. Only the document reads this. */
    parsedByHandler?: { body?: z.ZodType; headers?: z.ZodType };
  }
}

/** A schema with an `id` becomes a named component. */
const schemaRegistry = z
  .registry<z.GlobalMeta>()
  .add(reportSchema, { id: 'Report' })
  .add(inspectionSchema, { id: 'Inspection' })
  .add(correctiveActionSchema, { id: 'CorrectiveAction' })
  .add(errorResponseSchema, { id: 'Error' })
  .add(reportInputSchema.shape.answers, { type: 'object', description: 'Answers by field key' })
  .add(EMPTY_RESPONSE, { description: 'No body' });

const convertSchemas = createJsonSchemaTransform({ schemaRegistry });

const ERROR_RESPONSE = describeJsonResponse('A refusal or a failure', errorResponseSchema);

const describeRoute: SwaggerTransform = (route) => {
  const { parsedByHandler, ...schema } = route.schema ?? {};
  const response = { ...(schema.response as object), default: ERROR_RESPONSE };
  return convertSchemas({ ...route, schema: { ...schema, ...parsedByHandler, response } });
};

const documentRouteSchema = {
  operationId: 'getOpenApiDocument',
  summary: 'Get this document',
  security: NO_AUTHENTICATION,
  response: { 200: describeJsonResponse('An OpenAPI 3.1 document', z.looseObject({})) },
};

/** Serves a document of every route that is added to `app` after this call. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  // Response schemas type the handlers and fill the document. Records are already parsed on read.
  app.setSerializerCompiler(() => JSON.stringify);
  await app.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Toeboard API', version: '1.0.0' },
      security: [{ accessToken: [] }],
      components: {
        securitySchemes: {
          accessToken: { type: 'http', scheme: 'bearer', description: 'From POST /auth/login' },
          apiKey: { type: 'http', scheme: 'bearer', description: 'A read-only API key' },
        },
      },
    },
    transform: describeRoute,
    transformObject: createJsonSchemaTransformObject({ schemaRegistry }),
  });
  app.get('/openapi.json', { schema: documentRouteSchema }, async () => app.swagger());
}
