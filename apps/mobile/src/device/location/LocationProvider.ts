interface LocationFix {
  lat: number;
  lng: number;
  /** The radius of uncertainty, or null when the platform reports none. */
  accuracyMeters: number | null;
}

/** `unavailable` covers disabled location services, a platform error and the timeout. */
export type LocationResult =
  { status: 'fix'; fix: LocationFix } | { status: 'denied' } | { status: 'unavailable' };

/** With no data connection, a receiver needs 30 s or more to read its orbits from the satellites. */
export const LOCATION_TIMEOUT_MS = 60_000;

export interface LocationProvider {
  /**
   * Requests the foreground permission if needed, then waits up to `LOCATION_TIMEOUT_MS` for one
   * fix. Needs no data connection and never rejects.
   */
  getCurrentLocation: () => Promise<LocationResult>;
}
