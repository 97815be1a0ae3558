import { mediaKindSchema, type MediaKind } from '@toeboard/shared';
import type { TFunction } from 'i18next';

/** Returns, for example, ["2 photos", "1 video"]. A kind with no files is omitted. */
export function listMediaCounts(t: TFunction, media: { kind: MediaKind }[]): string[] {
  return mediaKindSchema.options.flatMap((kind) => {
    const count = media.filter((item) => item.kind === kind).length;
    return count === 0 ? [] : [t(`common.${kind}Count`, { count })];
  });
}
