export type * from './BackendClient';
export * from './createHttpBackendClient';
export { UPLOAD_CHUNK_BYTES } from './resumableUpload';
