import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './src/App';
import { registerBackgroundSync } from './src/device/background/registerBackgroundSync';
import { createNativeDependencies } from './src/device/createNativeDependencies';
import { createNativeDevice } from './src/device/createNativeDevice';
import { parseApiUrl } from './src/device/network/parseApiUrl';
import { logError } from './src/device/system/logError';
import { createRuntime } from './src/store/createRuntime';

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { isRelease: !__DEV__ });
const device = createNativeDevice();
const runtime = createRuntime(createNativeDependencies(apiUrl, device.preferences));

function Root(): ReactElement {
  const app = createElement(App, { runtime, device });
  return createElement(SafeAreaProvider, { initialMetrics: initialWindowMetrics }, app);
}

runtime.start().catch(logError);
registerBackgroundSync((signal) => runtime.syncInBackground(signal));
registerRootComponent(Root);
