import { describe, expect, it } from 'vitest';
import { ENGLISH_LOCALE } from '../../../../../../test/support/locales';
import { createI18n } from '../../../i18n/createI18n';
import { getDueDateError } from './getDueDateError';

const { t } = createI18n(ENGLISH_LOCALE);

describe('getDueDateError on 15 March', () => {
  it.each([
    [null, undefined, 'Choose a due date'],
    ['2027-03-14', undefined, 'Choose today or a later date'],
    ['2027-03-15', undefined, undefined],
    ['2027-03-10', '2027-03-10', undefined],
    ['2027-03-11', '2027-03-10', 'Choose today or a later date'],
  ])('for due date %s and saved date %s returns %s', (dueDate, savedDate, expectedError) => {
    expect(getDueDateError(t, dueDate, '2027-03-15', savedDate)).toBe(expectedError);
  });
});
