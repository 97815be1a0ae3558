export type * from './BackendClient';
export { UPLOAD_CHUNK_BYTES } from './resumableUpload';
