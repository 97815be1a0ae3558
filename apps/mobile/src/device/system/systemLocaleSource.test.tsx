import { getCalendars, getLocales, type Calendar, type Locale } from 'expo-localization';
import { systemLocaleSource } from './systemLocaleSource';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));

it("reads every language, the first locale's region formats and the clock setting", () => {
  jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock: false } as Calendar]);
  jest.mocked(getLocales).mockReturnValue([
    { languageCode: 'pt', regionCode: 'BR', decimalSeparator: ',', digitGroupingSeparator: '.' },
    { languageCode: 'es', regionCode: 'MX', decimalSeparator: '.', digitGroupingSeparator: ',' },
  ] as [Locale, Locale]);

  expect(systemLocaleSource.getSystemLocale()).toEqual({
    languageCodes: ['pt', 'es'],
    regionCode: 'BR',
    uses24HourClock: false,
    decimalSeparator: ',',
    groupingSeparator: '.',
  });
});
