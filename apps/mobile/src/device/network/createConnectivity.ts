import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { BackendClient } from '@toeboard/shared';
import type { Connectivity } from '../../store/dependencies';

/** Offline means that the phone has no network, or that the server does not answer on it. */
export function createConnectivity(
  apiUrl: string,
  backend: Pick<BackendClient, 'checkHealth'>,
): Connectivity {
  // The default probe polls a Google host. `configure` drops existing listeners, so it runs first.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, useNativeReachability: false });

  /** A null field is not known yet and counts as online, so that it never delays the queue. */
  async function checkIsOnline(state: NetInfoState): Promise<boolean> {
    if (state.isConnected === false) return false;
    // On Android this field can hold the system's own result despite `useNativeReachability`, and
    // that is false on a site network that reaches the server but not the public internet.
    if (state.isInternetReachable === false) return backend.checkHealth();
    return true;
  }

  return {
    subscribe: (listener) => {
      let latestState: NetInfoState | null = null;
      let wasOnline: boolean | null = null;

      const unsubscribe = NetInfo.addEventListener(async (state) => {
        latestState = state;
        const isOnline = await checkIsOnline(state);
        if (state !== latestState || isOnline === wasOnline) return;
        wasOnline = isOnline;
        listener(isOnline);
      });

      return () => {
        latestState = null;
        unsubscribe();
      };
    },
  };
}
