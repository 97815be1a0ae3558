import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { Provider as StoreProvider } from 'react-redux';
import { LoadingState } from './components';
import type { DeviceDependencies } from './device/DeviceDependencies';
import { SignedInRoot } from './navigation/SignedInRoot';
import { DeviceContext } from './providers/DeviceContext';
import { I18nProvider } from './providers/I18nProvider';
import { RuntimeContext } from './providers/RuntimeContext';
import { ThemeProvider } from './providers/ThemeProvider';
import { RootView } from './RootView';
import { SignInScreen } from './screens/auth/SignInScreen';
import { StorageErrorScreen } from './screens/auth/StorageErrorScreen';
import { AppErrorBoundary } from './screens/crash/AppErrorBoundary';
import type { Runtime, RuntimeSnapshot } from './store';
import { fontAssets } from './theme/fontAssets';

interface AppProps {
  runtime: Runtime;
  device: DeviceDependencies;
}

void SplashScreen.preventAutoHideAsync();

function renderContent(snapshot: RuntimeSnapshot): ReactElement {
  switch (snapshot.status) {
    case 'starting':
      return <LoadingState />;
    case 'storage_error':
      return <StorageErrorScreen />;
    case 'signed_out':
      return <SignInScreen endedSession={snapshot.endedSession} />;
    case 'signed_in':
      // The key discards one user's screens and toasts before another user's appear.
      return (
        <StoreProvider key={snapshot.userId} store={snapshot.store}>
          <SignedInRoot />
        </StoreProvider>
      );
  }
}

/** The entry point starts `runtime` and provides the safe-area insets. */
export function App({ runtime, device }: AppProps): ReactElement | null {
  const snapshot = useSyncExternalStore(runtime.subscribe, runtime.getSnapshot);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  // After a font error, the app opens in the system font.
  const areFontsPending = !areFontsLoaded && !fontError;
  const isReady = !areFontsPending && snapshot.status !== 'starting';

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (areFontsPending) return null;
  return (
    <RuntimeContext value={runtime}>
      <DeviceContext value={device}>
        <ThemeProvider>
          <I18nProvider>
            <RootView>
              <AppErrorBoundary>{renderContent(snapshot)}</AppErrorBoundary>
            </RootView>
          </I18nProvider>
        </ThemeProvider>
      </DeviceContext>
    </RuntimeContext>
  );
}
