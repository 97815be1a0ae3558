import * as Location from 'expo-location';
import { logError } from '../system/logError';
import {
  LOCATION_TIMEOUT_MS,
  type LocationProvider,
  type LocationResult,
} from './LocationProvider';

/** iOS first reports its cached position, which may be from another site. */
const MAX_FIX_AGE_MS = 60_000;

const WATCH_OPTIONS: Location.LocationOptions = {
  // Lower settings use Wi-Fi and cell look-ups instead of satellites, and those need a connection.
  accuracy: Location.Accuracy.High,
  distanceInterval: 0,
  // Android would otherwise ask to turn on network location, and fail if the user declines.
  mayShowUserSettingsDialog: false,
};

/** Checks first, because Android asks a user who chose approximate location on every request. */
async function requestPermission(): Promise<boolean> {
  const currentPermission = await Location.getForegroundPermissionsAsync();
  if (currentPermission.granted) return true;
  const requestedPermission = await Location.requestForegroundPermissionsAsync();
  return requestedPermission.granted;
}

/** Uses a watch, because `getCurrentPositionAsync` has no timeout option and cannot be cancelled. */
async function waitForFix(): Promise<LocationResult> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let subscription: Promise<Location.LocationSubscription> | undefined;
  let updateCount = 0;

  const result = await new Promise<LocationResult>((resolve) => {
    const resolveUnavailable = (): void => resolve({ status: 'unavailable' });

    function handlePosition({ coords, timestamp }: Location.LocationObject): void {
      updateCount += 1;
      // Later updates are live, and a wrong device clock must not discard them.
      if (updateCount === 1 && Date.now() - timestamp > MAX_FIX_AGE_MS) return;
      const fix = { lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy };
      resolve({ status: 'fix', fix });
    }

    timer = setTimeout(resolveUnavailable, LOCATION_TIMEOUT_MS);
    subscription = Location.watchPositionAsync(WATCH_OPTIONS, handlePosition, resolveUnavailable);
    subscription.catch(resolveUnavailable);
  });

  clearTimeout(timer);
  subscription?.then((watch) => watch.remove()).catch(logError);
  return result;
}

export const nativeLocationProvider: LocationProvider = {
  getCurrentLocation: async () => {
    try {
      if (!(await requestPermission())) return { status: 'denied' };
      if (!(await Location.hasServicesEnabledAsync())) return { status: 'unavailable' };
      return await waitForFix();
    } catch (error) {
      logError(error);
      return { status: 'unavailable' };
    }
  },
};
