import { getLocales, type Locale } from 'expo-localization';
import { getDecimalSeparator } from './getDecimalSeparator';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

it.each([
  [',', ','],
  ['.', '.'],
  [null, '.'],
])("maps the first locale's separator %p to %p", (decimalSeparator, expectedSeparator) => {
  jest
    .mocked(getLocales)
    .mockReturnValue([{ decimalSeparator } as Locale, { decimalSeparator: '٫' } as Locale]);

  expect(getDecimalSeparator()).toBe(expectedSeparator);
});
