import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'react-redux';
import { LoadingState } from './components';
import type { DeviceDependencies } from './device/DeviceDependencies';
import { SignedInRoot } from './navigation/SignedInRoot';
import { DeviceContext } from './providers/DeviceContext';
import { I18nProvider } from './providers/I18nProvider';
import { RuntimeContext } from './providers/RuntimeContext';
import { SignInScreen } from './screens/auth/SignInScreen';
import { StorageErrorScreen } from './screens/auth/StorageErrorScreen';
import type { Runtime, RuntimeSnapshot } from './store';
import { createThemedStyles } from './theme';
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
  const styles = useStyles();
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
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="auto" />
      <KeyboardProvider>
        <RuntimeContext value={runtime}>
          <DeviceContext value={device}>
            <I18nProvider>{renderContent(snapshot)}</I18nProvider>
          </DeviceContext>
        </RuntimeContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.page },
}));
