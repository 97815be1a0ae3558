import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../hooks';
import { I18nProvider } from '../providers/I18nProvider';
import { QueryProvider } from '../providers/QueryProvider';
import { ToastProvider } from '../providers/ToastProvider';
import { selectConfig } from '../store';
import { RootStack } from './RootStack';
import { useNavigationTheme } from './useNavigationTheme';

export function SignedInRoot(): ReactElement {
  const navigationTheme = useNavigationTheme();
  const terminology = useAppSelector(
    (state) => selectConfig(state)?.tenant.terminology,
    shallowEqual,
  );
  return (
    <I18nProvider terminology={terminology}>
      <ToastProvider>
        <QueryProvider>
          <NavigationContainer theme={navigationTheme}>
            <RootStack />
          </NavigationContainer>
        </QueryProvider>
      </ToastProvider>
    </I18nProvider>
  );
}
