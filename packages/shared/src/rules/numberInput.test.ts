import { describe, expect, it } from 'vitest';
import { formatNumberInput, parseNumberInput } from './numberInput';

describe('parseNumberInput', () => {
  it.each([
    ['1,5', ',', 1.5],
    ['1.5', '.', 1.5],
    ['1,500', ',', 1.5],
    [' 12 ', '.', 12],
    ['0', '.', 0],
    ['-0', '.', 0],
    ['007', '.', 7],
    ['-4.25', '.', -4.25],
    ['\u22124', '.', -4],
    ['+4', '.', 4],
    ['.5', '.', 0.5],
    ['5.', '.', 5],
    ['999999999999999', '.', 999_999_999_999_999],
  ])('parses %j with decimal separator %j as %d', (text, decimalSeparator, value) => {
    expect(parseNumberInput(text, decimalSeparator)).toEqual({ isValid: true, value });
  });

  it.each([
    ['٣', 3],
    ['١٫٥٠٠', 1.5],
    ['\u061c-٣', -3],
    ['۱۲', 12],
    ['४२', 42],
    ['๙', 9],
    ['１０', 10],
  ])('parses the non-Latin digits %j as %d', (text, value) => {
    expect(parseNumberInput(text, '.')).toEqual({ isValid: true, value });
  });

  it.each([
    ['1.5', ',', 1.5],
    ['1,25', '.', 1.25],
    ['0.125', ',', 0.125],
  ])('accepts %j under %j because it cannot mark thousands', (text, decimalSeparator, value) => {
    expect(parseNumberInput(text, decimalSeparator)).toEqual({ isValid: true, value });
  });

  it.each([
    ['1,500', '.'],
    ['1.500', ','],
    ['-12,000', '.'],
    ['١,٥٠٠', '\u066b'],
  ])('rejects %j with decimal separator %j as ambiguous', (text, decimalSeparator) => {
    expect(parseNumberInput(text, decimalSeparator)).toEqual({
      isValid: false,
      error: 'ambiguous',
    });
  });

  it.each([
    '1,.2',
    '1,500.5',
    '1 500',
    '١٬٥٠٠',
    '1e3',
    '0x10',
    '2²',
    '½',
    '3-',
    '3 m',
    '-',
    '.',
    '',
  ])('rejects %j as invalid', (text) => {
    expect(parseNumberInput(text, '.')).toEqual({ isValid: false, error: 'invalid' });
  });

  it.each(['9007199254740993', '0.1234567890123456789', '12345678.12345678'])(
    'rejects %j as too long to hold exactly',
    (text) => {
      expect(parseNumberInput(text, '.')).toEqual({ isValid: false, error: 'too_long' });
    },
  );
});

describe('formatNumberInput', () => {
  it.each([
    [1.125, ',', '1,125'],
    [1500, '.', '1500'],
    [-0.0000001, '.', '-0.0000001'],
    [0, '.', '0'],
  ])('formats %d with decimal separator %j as %j', (value, decimalSeparator, expectedText) => {
    expect(formatNumberInput(value, decimalSeparator)).toBe(expectedText);
  });
});
