import { act, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../../apps/mobile/src/App';
import {
  requestSync,
  selectIsSyncIdle,
  type AppStore,
  type AppThunk,
} from '../../../apps/mobile/src/store';
import { DEMO_USERS, type UserInput } from '../../../dev/demo';
import { createDemoBackend, type FakeBackend } from '../../../dev/fake-backend';
import { createFakeDevice, type FakeDevice } from '../../../dev/fakes/device/createFakeDevice';
import { FakePhone } from '../../../dev/fakes/runtime';
import { generateId } from '../builders/ids';
import { requireStore } from '../requireStore';
import { waitForTabTransition } from './interactions';

export interface RenderAppOptions {
  /** Null opens the sign-in screen. */
  user?: UserInput | null;
  backend?: FakeBackend;
  phone?: FakePhone;
  device?: FakeDevice;
}

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

const activePhones: FakePhone[] = [];

afterEach(() => activePhones.splice(0).forEach((phone) => phone.killApp()));

/** Mounts the whole app on the real runtime and in-memory fakes, and waits for its first sync. */
export async function renderApp({
  user = DEMO_USERS.worker,
  backend = createDemoBackend(),
  phone = new FakePhone({ backend, generateId }),
  device = createFakeDevice(phone.files),
}: RenderAppOptions = {}) {
  let runtime = phone.launchApp();
  activePhones.push(phone);

  function getStore(): AppStore {
    return requireStore(runtime);
  }

  async function waitForSync() {
    if (runtime.getSnapshot().status !== 'signed_in') return;
    await waitFor(() => expect(selectIsSyncIdle(getStore().getState())).toBe(true), {
      interval: 5,
    });
  }

  /** Runs a store command, for arranging state without going through its screen. */
  async function dispatch<Result>(command: AppThunk<Result>): Promise<Awaited<Result>> {
    return await act(async () => await getStore().dispatch(command));
  }

  async function syncNow() {
    await act(async () => getStore().dispatch(requestSync()));
    await waitForSync();
  }

  async function setAirplaneMode(isEnabled: boolean) {
    await act(async () => {
      backend.setReachable(!isEnabled);
      phone.setNetworkOnline(!isEnabled);
    });
    await waitForSync();
  }

  async function mountApp() {
    render(<App runtime={runtime} device={device} />);
    await waitForTabTransition();
    await waitForSync();
  }

  /** Kills the app with no chance to flush, then launches it on the same storage. */
  async function restartApp() {
    runtime = phone.launchApp();
    screen.unmount();
    await runtime.start();
    await mountApp();
  }

  await runtime.start();
  if (user) await runtime.signIn(user);
  await mountApp();
  return {
    backend,
    phone,
    device,
    getStore,
    dispatch,
    waitForSync,
    syncNow,
    setAirplaneMode,
    restartApp,
  };
}
