import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { DeviceContext } from '../../../apps/mobile/src/providers/DeviceContext';
import { I18nProvider } from '../../../apps/mobile/src/providers/I18nProvider';
import { ToastProvider } from '../../../apps/mobile/src/providers/ToastProvider';
import { createFakeDevice } from '../../../dev/fakes/device/createFakeDevice';

/** Renders a component that needs neither the store nor navigation. Screens use `renderApp`. */
export function renderWithProviders(element: ReactElement, { device = createFakeDevice() } = {}) {
  function Providers({ children }: PropsWithChildren) {
    return (
      <DeviceContext value={device}>
        <I18nProvider>
          <ToastProvider>{children}</ToastProvider>
        </I18nProvider>
      </DeviceContext>
    );
  }

  render(element, { wrapper: Providers });
  return { device };
}
