import type { RuntimeDependencies } from '../../../apps/mobile/src/store/dependencies';
import { systemClock } from '../../../apps/mobile/src/store/systemClock';
import { bindToConnectivity } from '../network/bindToConnectivity';
import { browserConnectivity } from '../network/browserConnectivity';
import { createPreviewBackend } from '../network/createPreviewBackend';
import { browserFileSharing } from './browserFileSharing';
import { browserLifecycle } from './browserLifecycle';
import { browserSecureStore } from './browserSecureStore';
import { createIndexedDbStore } from './createIndexedDbStore';
import { loadIndexedDbFileStore } from './loadIndexedDbFileStore';

export async function loadPreviewDependencies(): Promise<RuntimeDependencies> {
  return {
    backend: bindToConnectivity(await createPreviewBackend(), browserConnectivity),
    secureStore: browserSecureStore,
    durableStore: createIndexedDbStore('toeboard-durable'),
    cacheStore: createIndexedDbStore('toeboard-cache'),
    files: await loadIndexedDbFileStore('toeboard-files'),
    connectivity: browserConnectivity,
    lifecycle: browserLifecycle,
    // A tab keeps uploading while the display sleeps, and expo-image keeps no cache in a browser.
    wakeLock: { acquire: () => undefined, release: () => undefined },
    imageCache: { clear: async () => undefined },
    sharing: browserFileSharing,
    clock: systemClock,
    generateId: () => crypto.randomUUID(),
    generateRandom: Math.random,
    logError: (error) => console.error(error),
  };
}
