import { createReminderTranslator } from '../../../apps/mobile/src/i18n/createReminderTranslator';
import type { PreferenceStore } from '../../../apps/mobile/src/preferences/createPreferenceStore';
import type { RuntimeDependencies } from '../../../apps/mobile/src/store/dependencies';
import { systemClock } from '../../../apps/mobile/src/store/systemClock';
import { bindToConnectivity } from '../network/bindToConnectivity';
import { browserConnectivity } from '../network/browserConnectivity';
import { createPreviewBackend } from '../network/createPreviewBackend';
import { phoneSystem } from '../phoneSystem';
import { browserFileSharing } from './browserFileSharing';
import { browserLifecycle } from './browserLifecycle';
import { browserSecureStore } from './browserSecureStore';
import { createIndexedDbStore } from './createIndexedDbStore';
import { loadIndexedDbFileStore } from './loadIndexedDbFileStore';

export async function loadPreviewDependencies(
  preferences: PreferenceStore,
): Promise<RuntimeDependencies> {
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
    notifications: phoneSystem.notifications,
    reminderTranslator: createReminderTranslator(preferences),
    clock: systemClock,
    generateId: () => crypto.randomUUID(),
    generateRandom: Math.random,
    logError: (error) => console.error(error),
  };
}
