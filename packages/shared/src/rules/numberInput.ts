/** The number of decimal digits that a 64-bit float always holds exactly. */
export const MAX_NUMBER_DIGIT_COUNT = 15;

/** `ambiguous`: the separator could mark thousands or decimals. */
export type NumberInputError = 'invalid' | 'ambiguous' | 'too_long';

export type NumberInputResult =
  { isValid: true; value: number } | { isValid: false; error: NumberInputError };

/** Unicode encodes each script's digits 0 to 9 consecutively. */
const ZERO_CODE_POINTS = Object.values({
  arabicIndic: 0x0660,
  persian: 0x06f0,
  nko: 0x07c0,
  devanagari: 0x0966,
  bengali: 0x09e6,
  gurmukhi: 0x0a66,
  gujarati: 0x0ae6,
  odia: 0x0b66,
  tamil: 0x0be6,
  telugu: 0x0c66,
  kannada: 0x0ce6,
  malayalam: 0x0d66,
  thai: 0x0e50,
  lao: 0x0ed0,
  tibetan: 0x0f20,
  myanmar: 0x1040,
  khmer: 0x17e0,
  fullWidth: 0xff10,
});

const ARABIC_DECIMAL_SEPARATOR = '\u066b';
const DIRECTION_MARKS = /[\u061c\u200e\u200f]/g;
const MINUS_SIGNS = /[\u2212\uff0d]/g;
const NUMBER_PATTERN = /^([+-]?)(\d*)(?:([.,\u066b])(\d*))?$/;

function convertDigitToAscii(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS.find((zero) => codePoint >= zero && codePoint <= zero + 9);
  return zeroCodePoint === undefined ? character : String(codePoint - zeroCodePoint);
}

function normalizeNumberText(text: string): string {
  const trimmedText = text.replace(DIRECTION_MARKS, '').replace(MINUS_SIGNS, '-').trim();
  return Array.from(trimmedText, convertDigitToAscii).join('');
}

/**
 * Parses a typed number. A point or comma other than the region's `decimalSeparator` is accepted
 * wherever it cannot be a thousands separator, because some keypads offer only one of the two.
 */
export function parseNumberInput(text: string, decimalSeparator: string): NumberInputResult {
  const match = NUMBER_PATTERN.exec(normalizeNumberText(text));
  const [, sign = '', integerDigits = '', separator, fractionDigits = ''] = match ?? [];
  if (integerDigits === '' && fractionDigits === '') return { isValid: false, error: 'invalid' };

  const integerPart = integerDigits.replace(/^0+/, '');
  const isDecimalSeparator =
    separator === decimalSeparator || separator === ARABIC_DECIMAL_SEPARATOR;
  if (!isDecimalSeparator && integerPart !== '' && fractionDigits.length === 3) {
    return { isValid: false, error: 'ambiguous' };
  }
  if (integerPart.length + fractionDigits.length > MAX_NUMBER_DIGIT_COUNT) {
    return { isValid: false, error: 'too_long' };
  }
  const magnitude = Number(`0${integerPart}.${fractionDigits}`);
  return { isValid: true, value: sign === '-' && magnitude !== 0 ? -magnitude : magnitude };
}

/** Writes `value` as a user would type it: no thousands separator and no exponent. */
export function formatNumberInput(value: number, decimalSeparator: string): string {
  return value
    .toLocaleString('en-US', {
      useGrouping: false,
      maximumSignificantDigits: MAX_NUMBER_DIGIT_COUNT,
    })
    .replace('.', decimalSeparator);
}
