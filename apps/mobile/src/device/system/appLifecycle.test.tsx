import { AppState, type AppStateStatus } from 'react-native';
import { appLifecycle } from './appLifecycle';

const listeners = new Set<(state: AppStateStatus) => void>();

beforeEach(() => {
  listeners.clear();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

function emitStates(...states: AppStateStatus[]) {
  for (const state of states) listeners.forEach((listener) => listener(state));
}

it.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
  ['unknown', false],
] as const)('maps the state %s to isForeground %s', (state, expectedIsForeground) => {
  AppState.currentState = state;

  expect(appLifecycle.isForeground()).toBe(expectedIsForeground);
});

it('reports one change when iOS passes through inactive', () => {
  const changes: boolean[] = [];
  appLifecycle.subscribe((isForeground) => changes.push(isForeground));

  emitStates('inactive', 'background', 'active');

  expect(changes).toEqual([false, true]);
});

it('reports nothing after unsubscribing', () => {
  const changes: boolean[] = [];
  const unsubscribe = appLifecycle.subscribe((isForeground) => changes.push(isForeground));

  unsubscribe();
  emitStates('background');

  expect(changes).toEqual([]);
});
