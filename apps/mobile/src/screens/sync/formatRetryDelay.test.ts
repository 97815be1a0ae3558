import { expect, it } from 'vitest';
import { ENGLISH_LOCALE } from '../../../../../test/support/locales';
import { createI18n } from '../../i18n/createI18n';
import { formatRetryDelay } from './formatRetryDelay';

it.each([
  [-3_000, 'Next in 1 s'],
  [5_900, 'Next in 5 s'],
  [59_000, 'Next in 59 s'],
  [60_000, 'Next in 1 min'],
  [61_000, 'Next in 2 min'],
  [30 * 60_000 + 900, 'Next in 30 min'],
])('formats a retry delay of %i ms as "%s"', (delayMs, expectedText) => {
  expect(formatRetryDelay(createI18n(ENGLISH_LOCALE).t, delayMs)).toBe(expectedText);
});
