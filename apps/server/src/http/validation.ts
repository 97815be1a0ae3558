import { ApiError, parseInput } from '@toeboard/shared';
import type { FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';

/** Validates each route's `schema` with `parseInput`, so that errors name the invalid fields. */
export const compileValidator: FastifySchemaCompiler<z.ZodType> = ({ schema }) => {
  return (input) => {
    try {
      return { value: parseInput(schema, input) };
    } catch (error) {
      if (error instanceof ApiError) return { error };
      throw error;
    }
  };
};
