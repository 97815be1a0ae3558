import pLimit from 'p-limit';
import type { z } from 'zod';
import type { KeyValueStore } from '../store/dependencies';
import { readRows } from './readRows';
import { decodeRow, encodeRow } from './rowFormat';

export interface EntityState<Entity> {
  entities: Record<string, Entity>;
}

export interface ReadResult {
  hasFailed: boolean;
  unreadableRowCount: number;
}

/** `removal_failed`: every entity is stored, but the rows of dropped entities remain. */
export type WriteResult = 'complete' | 'removal_failed' | 'failed';

export type WriteListener = (result: WriteResult) => void;

export interface EntityStorageOptions<Entity> {
  store: KeyValueStore;
  keyPrefix: string;
  entitySchema: z.ZodType<Entity>;
  onRead: (result: ReadResult) => void;
  onWrite: WriteListener;
  logError: (error: unknown) => void;
}

/** A redux-persist storage engine for one slice, for use with `serialize` and `deserialize` off. */
export interface EntityStorage<Entity> {
  getItem: () => Promise<EntityState<Entity>>;
  setItem: (key: string, state: EntityState<Entity>) => Promise<WriteResult>;
  removeItem: (key: string) => Promise<WriteResult>;
  /**
   * Waits for the write in progress, then writes whatever is not stored yet. Calls that wait together
   * share one write. `onResult` runs before the next write starts.
   */
  flush: (onResult?: WriteListener) => Promise<WriteResult>;
  /** Waits for earlier writes, and refuses later ones. */
  close: () => Promise<void>;
}

/**
 * Stores one row per entity, and writes only the entities whose reference changed. It deletes only
 * rows that it has loaded or written, so a failed read or a corrupt row cannot erase anything.
 */
export function createEntityStorage<Entity>(
  options: EntityStorageOptions<Entity>,
): EntityStorage<Entity> {
  const { store, keyPrefix, entitySchema, onRead, onWrite, logError } = options;
  const runExclusive = pLimit(1);
  const storedEntities = new Map<string, Entity>();
  const nextWriteListeners: WriteListener[] = [];
  let latestEntities: Record<string, Entity> = {};
  let isClosed = false;

  async function loadEntities(): Promise<ReadResult> {
    const rows = await readRows(store, keyPrefix);
    for (const [key, row] of rows) {
      try {
        if (row !== null)
          storedEntities.set(key.slice(keyPrefix.length), decodeRow(row, entitySchema));
      } catch (error) {
        logError(error);
      }
    }
    return { hasFailed: false, unreadableRowCount: rows.length - storedEntities.size };
  }

  async function getItem(): Promise<EntityState<Entity>> {
    try {
      onRead(await loadEntities());
    } catch (error) {
      logError(error);
      onRead({ hasFailed: true, unreadableRowCount: 0 });
    }
    latestEntities = Object.fromEntries(storedEntities);
    return { entities: latestEntities };
  }

  async function setChangedRows(entities: Record<string, Entity>): Promise<void> {
    const changedEntries = Object.keys(entities)
      .filter((id) => storedEntities.get(id) !== entities[id])
      .map((id) => [id, entities[id] as Entity] as const);
    if (changedEntries.length === 0) return;
    await store.multiSet(changedEntries.map(([id, entity]) => [keyPrefix + id, encodeRow(entity)]));
    for (const [id, entity] of changedEntries) storedEntities.set(id, entity);
  }

  async function removeDroppedRows(entities: Record<string, Entity>): Promise<void> {
    const droppedIds = [...storedEntities.keys()].filter((id) => !(id in entities));
    if (droppedIds.length === 0) return;
    await store.multiRemove(droppedIds.map((id) => keyPrefix + id));
    for (const id of droppedIds) storedEntities.delete(id);
  }

  async function attemptWrite(write: Promise<void>): Promise<boolean> {
    try {
      await write;
      return true;
    } catch (error) {
      logError(error);
      return false;
    }
  }

  async function writeEntities(entities: Record<string, Entity>): Promise<WriteResult> {
    if (!(await attemptWrite(setChangedRows(entities)))) return 'failed';
    return (await attemptWrite(removeDroppedRows(entities))) ? 'complete' : 'removal_failed';
  }

  async function writeLatestEntities(): Promise<void> {
    const listeners = [onWrite, ...nextWriteListeners.splice(0)];
    const result = isClosed ? 'failed' : await writeEntities(latestEntities);
    for (const listener of listeners) listener(result);
  }

  function flush(onResult?: WriteListener): Promise<WriteResult> {
    if (nextWriteListeners.length === 0) runExclusive(writeLatestEntities).catch(logError);
    if (onResult) nextWriteListeners.push(onResult);
    return new Promise((resolve) => nextWriteListeners.push(resolve));
  }

  function setItem(_key: string, state: EntityState<Entity>): Promise<WriteResult> {
    latestEntities = state.entities;
    return flush();
  }

  function close(): Promise<void> {
    return runExclusive(async () => {
      isClosed = true;
    });
  }

  return { getItem, setItem, removeItem: (key) => setItem(key, { entities: {} }), flush, close };
}
