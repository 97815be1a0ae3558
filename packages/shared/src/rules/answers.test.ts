import { describe, expect, it } from 'vitest';
import type { FieldKind, FieldValue, TemplateField } from '../schemas';
import { mergeAnswers, validateAnswers } from './answers';

function buildField(kind: FieldKind, overrides: Partial<TemplateField> = {}): TemplateField {
  return { key: 'value', label: 'Value', kind, required: true, options: ['None'], ...overrides };
}

describe('validateAnswers', () => {
  it.each<[FieldKind, FieldValue]>([
    ['text', 'Barrier moved'],
    ['number', 0],
    ['number', -1.5],
    ['bool', false],
    ['date', '2027-03-15'],
    ['choice', 'None'],
  ])('accepts a required %s field answered %j', (kind, value) => {
    expect(validateAnswers([buildField(kind)], { value })).toEqual({});
  });

  it.each<[FieldKind, FieldValue, string]>([
    ['text', 7, 'must be a string'],
    ['number', '7', 'must be a number'],
    ['bool', 0, 'must be a boolean'],
    ['date', '2027-02-30', 'must be a date in the format YYYY-MM-DD'],
    ['choice', 'none', 'must be one of ["None"]'],
  ])('refuses a %s field answered %j', (kind, value, problem) => {
    expect(validateAnswers([buildField(kind)], { value })).toEqual({ 'answers.value': problem });
  });

  it.each([null, '', ' \n'])('refuses a required field answered %j', (value) => {
    expect(validateAnswers([buildField('text')], { value })).toEqual({
      'answers.value': 'is required',
    });
  });

  it('accepts an optional field without an answer', () => {
    expect(validateAnswers([buildField('date', { required: false })], {})).toEqual({});
  });

  it('does not read an inherited property as an answer', () => {
    const field = buildField('text', { key: 'constructor' });

    expect(validateAnswers([field], {})).toEqual({ 'answers.constructor': 'is required' });
  });

  it('refuses a key that the template lacks', () => {
    expect(Object.keys(validateAnswers([], { extra: 1 }))).toEqual(['answers.extra']);
  });
});

describe('mergeAnswers', () => {
  it('keeps the keys that the changes omit', () => {
    expect(mergeAnswers({ days: 2, stopped: false }, { days: 0 })).toEqual({
      days: 0,
      stopped: false,
    });
  });

  it.each([null, ' '])('removes an answer that is changed to %j', (note) => {
    expect(mergeAnswers({ note: 'Barrier moved' }, { note })).toStrictEqual({});
  });
});
