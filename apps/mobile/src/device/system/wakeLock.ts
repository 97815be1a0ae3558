import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { WakeLock } from '../../store/dependencies';
import { logError } from './logError';

const KEEP_AWAKE_TAG = 'toeboard-upload';

/** On Android both calls reject when the app has no activity, as in a background launch. */
export const wakeLock: WakeLock = {
  acquire: () => void activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(logError),
  release: () => void deactivateKeepAwake(KEEP_AWAKE_TAG).catch(logError),
};
