import * as Location from 'expo-location';
import { HOUR_MS } from '../../../../../test/support/durations';
import { LOCATION_TIMEOUT_MS } from './LocationProvider';
import { nativeLocationProvider } from './nativeLocationProvider';

jest.mock('../system/logError');
jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));
jest.useFakeTimers();

const location = jest.mocked(Location);
const GRANTED = { granted: true } as Location.LocationPermissionResponse;
const NOT_GRANTED = { granted: false } as Location.LocationPermissionResponse;
let isWatching: boolean;

beforeEach(() => {
  jest.clearAllMocks();
  isWatching = false;
  location.getForegroundPermissionsAsync.mockResolvedValue(NOT_GRANTED);
  location.requestForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  location.hasServicesEnabledAsync.mockResolvedValue(true);
  location.watchPositionAsync.mockImplementation(async () => {
    isWatching = true;
    return { remove: () => (isWatching = false) };
  });
});

function emitPosition({ latitude = 53.48, ageMs = 0 } = {}) {
  const [, onPosition] = location.watchPositionAsync.mock.lastCall!;
  const coords = { latitude, longitude: -2.24, accuracy: 6 };
  onPosition({ coords, timestamp: Date.now() - ageMs } as Location.LocationObject);
}

function emitError() {
  const [, , onError] = location.watchPositionAsync.mock.lastCall!;
  onError!('Cannot obtain current location');
}

function expireTimeout() {
  jest.advanceTimersByTime(LOCATION_TIMEOUT_MS);
}

/** Calls `emitEvents` once the watch has started. */
async function requestLocation(emitEvents: () => void) {
  const result = nativeLocationProvider.getCurrentLocation();
  await jest.advanceTimersByTimeAsync(0);
  emitEvents();
  return result;
}

it('resolves to the fix and its accuracy', async () => {
  expect(await requestLocation(emitPosition)).toEqual({
    status: 'fix',
    fix: { lat: 53.48, lng: -2.24, accuracyMeters: 6 },
  });
});

it('uses satellites and never asks for network location', async () => {
  await requestLocation(emitPosition);

  expect(location.watchPositionAsync.mock.lastCall?.[0]).toMatchObject({
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false,
  });
});

it('does not prompt again once the permission is granted', async () => {
  location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);

  await requestLocation(emitPosition);

  expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it('skips an old cached position', async () => {
  const result = await requestLocation(() => {
    emitPosition({ latitude: 10, ageMs: HOUR_MS });
    emitPosition({ latitude: 20 });
  });

  expect(result).toMatchObject({ fix: { lat: 20 } });
});

it('gets a fix when the device clock is ahead of satellite time', async () => {
  const result = await requestLocation(() => {
    emitPosition({ ageMs: HOUR_MS });
    emitPosition({ ageMs: HOUR_MS });
  });

  expect(result.status).toBe('fix');
});

it('is denied when the user refuses the permission', async () => {
  location.requestForegroundPermissionsAsync.mockResolvedValue(NOT_GRANTED);

  expect(await nativeLocationProvider.getCurrentLocation()).toEqual({ status: 'denied' });
});

it('is unavailable when location services are off', async () => {
  location.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await nativeLocationProvider.getCurrentLocation()).toEqual({ status: 'unavailable' });
});

it.each(['requestForegroundPermissionsAsync', 'watchPositionAsync'] as const)(
  'is unavailable when %s rejects',
  async (functionName) => {
    location[functionName].mockRejectedValue(new Error('Location request has been rejected'));

    expect(await nativeLocationProvider.getCurrentLocation()).toEqual({ status: 'unavailable' });
  },
);

it.each([
  ['the timeout', expireTimeout],
  ['a watch error', emitError],
])('is unavailable after %s', async (_description, emitEvents) => {
  expect(await requestLocation(emitEvents)).toEqual({ status: 'unavailable' });
});

it.each([
  ['a fix', emitPosition],
  ['the timeout', expireTimeout],
  ['a watch error', emitError],
])('stops watching after %s', async (_description, emitEvents) => {
  await requestLocation(emitEvents);

  expect(isWatching).toBe(false);
});
