import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from '../../apps/mobile/src/App';
import { createRuntime } from '../../apps/mobile/src/store/createRuntime';
import { isAppView } from './appViewPath';
import { createPreviewDevice } from './device/createPreviewDevice';
import { PhoneSafeAreaProvider } from './device/PhoneSafeAreaProvider';
import { PreviewPage } from './frame/PreviewPage';
import { loadPreviewDependencies } from './runtime/loadPreviewDependencies';

async function startApp(): Promise<void> {
  const runtime = createRuntime(await loadPreviewDependencies());
  const device = createPreviewDevice();
  registerRootComponent(() => (
    <PhoneSafeAreaProvider>
      <App runtime={runtime} device={device} />
    </PhoneSafeAreaProvider>
  ));
  await runtime.start();
}

if (isAppView(window.location.search)) void startApp();
else registerRootComponent(PreviewPage);
