import {
  LOCATION_TIMEOUT_MS,
  type LocationProvider,
} from '../../../apps/mobile/src/device/location/LocationProvider';

export const browserLocationProvider: LocationProvider = {
  getCurrentLocation: () =>
    new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({
            status: 'fix',
            fix: { lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy },
          }),
        (error) =>
          resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
        { enableHighAccuracy: true, timeout: LOCATION_TIMEOUT_MS },
      );
    }),
};
