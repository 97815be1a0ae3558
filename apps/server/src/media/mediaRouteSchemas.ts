import { idSchema, mediaUploadResultSchema, mediaUploadSchema } from '@toeboard/shared';
import { z } from 'zod';
import { ACCESS_TOKEN_OR_API_KEY } from '../auth/security';
import {
  binarySchema,
  describeFileResponse,
  describeJsonResponse,
  EMPTY_RESPONSE,
} from '../openapi/responses';
import { headHeadersSchema, patchHeadersSchema, postHeadersSchema } from './tusHeaders';

const idParamsSchema = z.object({ id: idSchema });

const MEDIA_TYPES = ['image/*', 'video/*'];
const UPLOAD_RESPONSE = describeJsonResponse('The file is stored', mediaUploadResultSchema);

export const uploadRouteSchema = {
  operationId: 'uploadMedia',
  summary: 'Upload a photo or a video in one request, with `file` as the last part',
  consumes: ['multipart/form-data'],
  parsedByHandler: { body: mediaUploadSchema.extend({ file: binarySchema }) },
  response: { 200: UPLOAD_RESPONSE },
};

export const originalRouteSchema = {
  operationId: 'getMedia',
  summary: 'Download a photo or a video',
  security: ACCESS_TOKEN_OR_API_KEY,
  params: idParamsSchema,
  parsedByHandler: { headers: z.object({ range: z.string().optional() }) },
  response: {
    200: describeFileResponse('The file', MEDIA_TYPES),
    206: describeFileResponse('The requested range', MEDIA_TYPES),
  },
};

export const thumbnailRouteSchema = {
  operationId: 'getThumbnail',
  summary: "Download a photo's thumbnail",
  security: ACCESS_TOKEN_OR_API_KEY,
  params: idParamsSchema,
  response: { 200: describeFileResponse('The thumbnail', ['image/jpeg']) },
};

export const tusPostRouteSchema = {
  operationId: 'createUpload',
  summary: 'Start a resumable upload (tus 1.0)',
  description: 'Upload-Metadata holds `id`, `parent_type`, `parent_id` and `kind`.',
  parsedByHandler: { headers: postHeadersSchema },
  response: { 201: EMPTY_RESPONSE },
};

export const tusHeadRouteSchema = {
  operationId: 'getUploadOffset',
  summary: "Get a resumable upload's progress, in the Upload-Offset header",
  params: idParamsSchema,
  parsedByHandler: { headers: headHeadersSchema },
  response: { 200: EMPTY_RESPONSE },
};

export const tusPatchRouteSchema = {
  operationId: 'appendUploadChunk',
  summary: 'Append a chunk to a resumable upload. The last chunk gets 200',
  params: idParamsSchema,
  consumes: [patchHeadersSchema.shape['content-type'].value],
  parsedByHandler: { headers: patchHeadersSchema, body: binarySchema },
  response: { 200: UPLOAD_RESPONSE, 204: EMPTY_RESPONSE },
};
