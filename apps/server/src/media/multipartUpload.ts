import type { FastifyMultipartBaseOptions, Multipart, MultipartFile } from '@fastify/multipart';
import {
  createApiError,
  createValidationError,
  mediaUploadSchema,
  parseInput,
  type ApiError,
  type MediaUpload,
} from '@toeboard/shared';
import type { FastifyRequest } from 'fastify';
import { getErrorMessage } from '../getErrorMessage';
import type { IncomingFile } from './uploadService';

/** `receiveFile` enforces the file's size, which depends on its kind. */
export const MULTIPART_OPTIONS: FastifyMultipartBaseOptions = {
  limits: { parts: 16, fieldSize: 1024, fileSize: Infinity },
};

/** The part of Content-Length that is allowed for boundaries, headers and fields. */
const MAX_FORM_OVERHEAD_BYTES = 64 * 1024;

function createMalformedFormError(cause: unknown): ApiError {
  return createValidationError({
    body: `is not a complete multipart form (${getErrorMessage(cause)})`,
  });
}

async function readNextPart(parts: AsyncIterator<Multipart>): Promise<Multipart | undefined> {
  try {
    return (await parts.next()).value;
  } catch (error) {
    throw createMalformedFormError(error);
  }
}

/** Ends only after the form's closing boundary, so a truncated file is never taken as complete. */
async function* readFileContent(
  filePart: MultipartFile,
  parts: AsyncIterator<Multipart>,
): AsyncIterable<Uint8Array> {
  try {
    yield* filePart.file;
  } catch (error) {
    throw createMalformedFormError(error);
  }
  const extraPart = await readNextPart(parts);
  if (extraPart) throw createValidationError({ [extraPart.fieldname]: 'must not follow file' });
}

function parseFields(fields: Map<string, unknown>): MediaUpload {
  const missingField = mediaUploadSchema.keyof().options.find((name) => !fields.has(name));
  if (missingField) throw createValidationError({ [missingField]: 'is required before file' });
  return parseInput(mediaUploadSchema, Object.fromEntries(fields));
}

/** Reads the form's fields, and stops at the start of its file. */
export async function readMultipartUpload(request: FastifyRequest): Promise<IncomingFile> {
  if (!request.isMultipart()) {
    throw createApiError('unsupported_media_type', 'Content-Type must be multipart/form-data');
  }
  const parts = request.parts();
  const fields = new Map<string, unknown>();
  let part = await readNextPart(parts);
  while (part?.type === 'field') {
    fields.set(part.fieldname, part.value);
    part = await readNextPart(parts);
  }
  if (part?.fieldname !== 'file') {
    throw createValidationError({ file: 'is required, as a part with a filename' });
  }
  return {
    upload: parseFields(fields),
    minSizeBytes: Number(request.headers['content-length'] ?? 0) - MAX_FORM_OVERHEAD_BYTES,
    content: readFileContent(part, parts),
  };
}
