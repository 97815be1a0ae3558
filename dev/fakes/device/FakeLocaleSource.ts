import { EventEmitter } from 'eventemitter3';
import type { SystemLocale } from '../../../apps/mobile/src/i18n/locale';
import type { SystemLocaleSource } from '../../../apps/mobile/src/preferences/createPreferenceStore';
import type { Unsubscribe } from '../../../apps/mobile/src/store/dependencies';

export const UK_SYSTEM_LOCALE: SystemLocale = {
  languageCodes: ['en'],
  regionCode: 'GB',
  uses24HourClock: true,
  decimalSeparator: '.',
  groupingSeparator: ',',
};

export class FakeLocaleSource implements SystemLocaleSource {
  private systemLocale = UK_SYSTEM_LOCALE;
  private readonly events = new EventEmitter<'change'>();

  getSystemLocale(): SystemLocale {
    return this.systemLocale;
  }

  setSystemLocale(changes: Partial<SystemLocale>): void {
    this.systemLocale = { ...this.systemLocale, ...changes };
    this.events.emit('change');
  }

  subscribe(listener: () => void): Unsubscribe {
    this.events.on('change', listener);
    return () => this.events.off('change', listener);
  }
}
