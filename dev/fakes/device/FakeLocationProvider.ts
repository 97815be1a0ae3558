import type {
  LocationProvider,
  LocationResult,
} from '../../../apps/mobile/src/device/location/LocationProvider';

/** Requests stay pending, as with a receiver that has no fix, until a test calls `setResult`. */
export class FakeLocationProvider implements LocationProvider {
  requestCount = 0;
  private result: LocationResult | null = null;
  private readonly pendingRequests: ((result: LocationResult) => void)[] = [];

  getCurrentLocation = (): Promise<LocationResult> => {
    this.requestCount += 1;
    if (this.result) return Promise.resolve(this.result);
    return new Promise((resolve) => this.pendingRequests.push(resolve));
  };

  /** Resolves the pending requests, and every later one, to `result`. */
  setResult(result: LocationResult): void {
    this.result = result;
    for (const resolve of this.pendingRequests.splice(0)) resolve(result);
  }
}
