import { z } from 'zod';

export const binarySchema = z.file();

interface ContentResponse<Schema> {
  description: string;
  content: Record<string, { schema: Schema }>;
}

export function describeJsonResponse<Schema extends z.ZodType>(
  description: string,
  schema: Schema,
): ContentResponse<Schema> {
  return { description, content: { 'application/json': { schema } } };
}

export function describeFileResponse(
  description: string,
  contentTypes: string[],
): ContentResponse<z.ZodType> {
  const entries = contentTypes.map((contentType) => [contentType, { schema: binarySchema }]);
  return { description, content: Object.fromEntries(entries) };
}

export const EMPTY_RESPONSE = z.undefined();
