import { createHttpBackendClient } from '@toeboard/shared';
import { randomUUID } from 'expo-crypto';
import { createReminderTranslator } from '../i18n/createReminderTranslator';
import type { PreferenceStore } from '../preferences/createPreferenceStore';
import type { RuntimeDependencies } from '../store/dependencies';
import { systemClock } from '../store/systemClock';
import { createConnectivity } from './network/createConnectivity';
import { createNotifications } from './notifications/createNotifications';
import { fileSharing } from './sharing/fileSharing';
import { cacheStore } from './storage/cacheStore';
import { createDurableStore } from './storage/createDurableStore';
import { fileStore } from './storage/fileStore';
import { imageCache } from './storage/imageCache';
import { secureStore } from './storage/secureStore';
import { appLifecycle } from './system/appLifecycle';
import { logError } from './system/logError';
import { wakeLock } from './system/wakeLock';

export function createNativeDependencies(
  apiUrl: string,
  preferences: PreferenceStore,
): RuntimeDependencies {
  const backend = createHttpBackendClient({ baseUrl: apiUrl });
  return {
    backend,
    secureStore,
    durableStore: createDurableStore(),
    cacheStore,
    files: fileStore,
    connectivity: createConnectivity(apiUrl, backend),
    lifecycle: appLifecycle,
    wakeLock,
    imageCache,
    sharing: fileSharing,
    notifications: createNotifications(),
    reminderTranslator: createReminderTranslator(preferences),
    clock: systemClock,
    generateId: randomUUID,
    generateRandom: Math.random,
    logError,
  };
}
