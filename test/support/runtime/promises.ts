import { setImmediate } from 'node:timers/promises';

/** The fakes use no real timers, so one turn of the event loop completes all pending work. */
export async function flushPromises() {
  await setImmediate();
}

export function createDeferred() {
  let resolve!: () => void;
  const promise = new Promise<void>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}
