import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createConnectivity } from './createConnectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const REACHABLE = { isConnected: true, isInternetReachable: true };
const UNREACHABLE = { isConnected: true, isInternetReachable: false };
const DISCONNECTED = { isConnected: false, isInternetReachable: false };

function subscribeToConnectivity(healthResult: boolean | Promise<boolean> = false) {
  const reportedStates: boolean[] = [];
  const connectivity = createConnectivity('https://api.example.com', {
    checkHealth: async () => healthResult,
  });
  const unsubscribe = connectivity.subscribe((isOnline) => reportedStates.push(isOnline));
  return { reportedStates, unsubscribe };
}

async function emitState(state: object) {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  await listener({ ...state } as NetInfoState);
}

it("probes the app's own server", () => {
  subscribeToConnectivity();

  expect(NetInfo.configure).toHaveBeenLastCalledWith({
    reachabilityUrl: 'https://api.example.com/health',
    useNativeReachability: false,
  });
});

it.each([
  [REACHABLE, true],
  [UNREACHABLE, false],
  [DISCONNECTED, false],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
])('maps %j to isOnline %s', async (state, expectedIsOnline) => {
  const { reportedStates } = subscribeToConnectivity();

  await emitState(state);

  expect(reportedStates).toEqual([expectedIsOnline]);
});

it('is online when the server answers on a network without internet access', async () => {
  const { reportedStates } = subscribeToConnectivity(true);

  await emitState(UNREACHABLE);

  expect(reportedStates).toEqual([true]);
});

it('reports only changes', async () => {
  const { reportedStates } = subscribeToConnectivity();

  for (const state of [REACHABLE, REACHABLE, UNREACHABLE, DISCONNECTED]) await emitState(state);

  expect(reportedStates).toEqual([true, false]);
});

it('ignores a health check that fails after a newer state arrived', async () => {
  const slowFailure = new Promise<boolean>((resolve) => setTimeout(() => resolve(false)));
  const { reportedStates } = subscribeToConnectivity(slowFailure);

  await Promise.all([emitState(UNREACHABLE), emitState(REACHABLE)]);

  expect(reportedStates).toEqual([true]);
});

it('ignores a health check that ends after unsubscribing', async () => {
  const { reportedStates, unsubscribe } = subscribeToConnectivity();
  const pendingEvent = emitState(UNREACHABLE);

  unsubscribe();
  await pendingEvent;

  expect(reportedStates).toEqual([]);
});
