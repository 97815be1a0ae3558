import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from '../../apps/mobile/src/App';
import { createRuntime } from '../../apps/mobile/src/store/createRuntime';
import { isAppView } from './appViewPath';
import { createPreviewDevice } from './device/createPreviewDevice';
import { PhoneSafeAreaProvider } from './device/PhoneSafeAreaProvider';
import { PreviewPage } from './frame/PreviewPage';
import { phoneSystem } from './phoneSystem';
import { loadPreviewDependencies } from './runtime/loadPreviewDependencies';

const BACKGROUND_TASK_INTERVAL_MS = 5_000;

async function startApp(): Promise<void> {
  const device = createPreviewDevice();
  const runtime = createRuntime(await loadPreviewDependencies(device.preferences));
  registerRootComponent(() => (
    <PhoneSafeAreaProvider>
      <App runtime={runtime} device={device} />
    </PhoneSafeAreaProvider>
  ));
  setInterval(() => {
    if (phoneSystem.isLocked()) void runtime.syncInBackground();
  }, BACKGROUND_TASK_INTERVAL_MS);
  await runtime.start();
}

if (isAppView(window.location.search)) void startApp();
else registerRootComponent(PreviewPage);
