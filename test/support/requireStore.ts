import type { AppStore, Runtime } from '../../apps/mobile/src/store';

export function requireStore(runtime: Runtime): AppStore {
  const snapshot = runtime.getSnapshot();
  if (snapshot.status === 'signed_in') return snapshot.store;
  throw new Error(`runtime status must be signed_in, received ${snapshot.status}`);
}
