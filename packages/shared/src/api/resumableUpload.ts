import { MEBIBYTE } from '../limits';

/** The most that a cut or a restart makes a resumable upload send again. */
export const UPLOAD_CHUNK_BYTES = MEBIBYTE;
