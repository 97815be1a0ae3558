import { useEffect, useEffectEvent, useState } from 'react';
import type { LocationResult } from '../../../device/location/LocationProvider';
import { useDevice } from '../../../hooks';
import type { ReportLocation } from './coordinates';

export type LocationRequestStatus = 'idle' | 'locating' | 'denied' | 'unavailable';

interface LocationRequest {
  status: LocationRequestStatus;
  startRequest: () => void;
  /** Discards the result of a pending request, and clears an earlier failure. */
  cancelRequest: () => void;
}

export function useLocationRequest(
  shouldStartOnMount: boolean,
  onFix: (location: ReportLocation) => void,
): LocationRequest {
  const { location: locationProvider } = useDevice();
  const [status, setStatus] = useState<LocationRequestStatus>(
    shouldStartOnMount ? 'locating' : 'idle',
  );

  const applyResult = useEffectEvent((result: LocationResult) => {
    if (result.status !== 'fix') return setStatus(result.status);
    const { lat, lng, accuracyMeters } = result.fix;
    onFix({ lat, lng, accuracy_m: accuracyMeters });
    setStatus('idle');
  });

  useEffect(() => {
    if (status !== 'locating') return;
    let isCancelled = false;
    void locationProvider.getCurrentLocation().then((result) => {
      if (!isCancelled) applyResult(result);
    });
    return () => {
      isCancelled = true;
    };
  }, [status, locationProvider]);

  return {
    status,
    startRequest: () => setStatus('locating'),
    cancelRequest: () => setStatus('idle'),
  };
}
