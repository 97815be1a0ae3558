import type { MediaUpload } from '../schemas/media';

/** Lists only the four values of the API, because a caller may pass a larger object. */
export function listUploadFields({
  id,
  parent_type,
  parent_id,
  kind,
}: MediaUpload): [string, string][] {
  return Object.entries({ id, parent_type, parent_id, kind });
}
