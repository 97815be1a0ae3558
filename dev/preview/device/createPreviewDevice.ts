import type { DeviceDependencies } from '../../../apps/mobile/src/device/DeviceDependencies';
import { createPreviewMediaDevices } from '../media/createPreviewMediaDevices';
import { browserLocationProvider } from './browserLocationProvider';
import { HtmlDateTimePicker } from './HtmlDateTimePicker';

function getDecimalSeparator(): string {
  const parts = new Intl.NumberFormat(navigator.language).formatToParts(0.5);
  return parts.find(({ type }) => type === 'decimal')?.value ?? '.';
}

export function createPreviewDevice(): DeviceDependencies {
  return {
    media: createPreviewMediaDevices(),
    location: browserLocationProvider,
    haptics: { playFeedback: () => undefined },
    openSettings: () =>
      window.alert('A phone opens its settings here. In a browser, use the site settings.'),
    getDecimalSeparator,
    DateTimePicker: HtmlDateTimePicker,
  };
}
