import { terminologyKeySchema } from '@toeboard/shared';
import { describe, expect, it } from 'vitest';
import { ENGLISH_LOCALE, SPANISH_LOCALE } from '../../../../test/support/locales';
import { createI18n } from './createI18n';
import { createTerms } from './terms';

const TEXTS_WITH_SYNTAX = ['{{time}}', '{{- time}}', '$t(common.back)', '$& <b>R&D</b>'];

describe('tenant terminology', () => {
  it.each(terminologyKeySchema.options)('has a default label for %s', (key) => {
    expect(createI18n(ENGLISH_LOCALE).exists(`terms.${key}`)).toBe(true);
  });

  it('replaces only the labels that the tenant sets', () => {
    const { getTerm } = createTerms(createI18n(ENGLISH_LOCALE, { near_miss: 'Close call' }).t);

    expect([getTerm('near_miss'), getTerm('incident')]).toEqual(['Close call', 'Incident']);
  });

  it('does not affect an instance created for another tenant', () => {
    createI18n(ENGLISH_LOCALE, { near_miss: 'Close call' });

    expect(createTerms(createI18n(ENGLISH_LOCALE).t).getTerm('near_miss')).toBe('Near miss');
  });

  it.each(TEXTS_WITH_SYNTAX)('keeps the label %s as plain text', (label) => {
    expect(createTerms(createI18n(ENGLISH_LOCALE, { site: label }).t).getTerm('site')).toBe(label);
  });

  it.each([
    ['Close call', 'close call'],
    ['Corrective Actions', 'corrective actions'],
    ['HSE Tasks', 'HSE tasks'],
    ['Class A event', 'class A event'],
  ])('writes "%s" as "%s" inside a sentence', (label, expectedText) => {
    const { getInlineTerm } = createTerms(createI18n(ENGLISH_LOCALE, { actions: label }).t);

    expect(getInlineTerm('actions')).toBe(expectedText);
  });
});

describe('interpolation', () => {
  it('capitalises a term that starts a translated sentence', () => {
    const text = createI18n(SPANISH_LOCALE).t('insights.stats.open', { actions: 'órdenes HSE' });

    expect(text).toBe('Órdenes HSE pendientes');
  });

  it.each(TEXTS_WITH_SYNTAX)('keeps the value %s as plain text', (value) => {
    const text = createI18n(ENGLISH_LOCALE).t('common.dateTime', { date: value, time: '09:12' });

    expect(text).toBe(`${value}, 09:12`);
  });
});
