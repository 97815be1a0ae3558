export const MEBIBYTE = 1024 * 1024;

/** Input limits. The server refuses anything larger, and the phone applies them as the user types. */
export const LIMITS = {
  jsonBodyBytes: 4 * MEBIBYTE,
  /** Array items and object keys in a JSON body. The largest inspection has about 23,000. */
  jsonEntryCount: 50_000,
  titleMinLength: 3,
  titleMaxLength: 120,
  descriptionLength: 20_000,
  textLength: 2_000,
  passwordMinLength: 8,
  photoBytes: 20 * MEBIBYTE,
  photoLongEdgePixels: 2048,
  videoBytes: 100 * MEBIBYTE,
  videoDurationMs: 60_000,
  mediaPerParent: 10,
  templateFieldCount: 200,
  checklistItemCount: 500,
  idsPerRequest: 100,
} as const;
