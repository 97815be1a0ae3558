import { createSelector } from '@reduxjs/toolkit';
import { calculateChecksum, type Manifest, type TaggedResponse } from '@toeboard/shared';
import type { RootState } from '../store/rootReducer';
import type { ResourceName } from '../store/slices/etagsSlice';

/** The sum does not depend on the order in which the rows were read. */
function sumChecksums(texts: string[]): number {
  return texts.reduce((sum, text) => sum + calculateChecksum(text), 0);
}

export function calculateManifestChecksum({ entries }: Manifest): number {
  return sumChecksums(entries.map(({ id, updated_at }) => updated_at + id));
}

export const selectConfigChecksum = createSelector(
  [(state: RootState) => state.config.entities],
  (partsById) => sumChecksums(Object.values(partsById).map((part) => JSON.stringify(part))),
);

/** A damaged or partly written cache has another checksum, so it gets no ETag and is repaired. */
function selectEtag(state: RootState, resourceName: ResourceName, checksum: number): string | null {
  const storedEtag = state.etags.entities[resourceName];
  return storedEtag?.checksum === checksum ? storedEtag.etag : null;
}

export function selectConfigEtag(state: RootState): string | null {
  return selectEtag(state, 'config', selectConfigChecksum(state));
}

/** Rebuilds the last manifest received, provided that the cache holds exactly its records. */
export function restoreManifest(state: RootState): TaggedResponse<Manifest> | null {
  const entries = Object.values(state.records.entities).map(({ table, record }) => ({
    table,
    id: record.id,
    updated_at: record.updated_at,
  }));
  const etag = selectEtag(state, 'manifest', calculateManifestChecksum({ entries }));
  return etag === null ? null : { etag, body: { entries } };
}
