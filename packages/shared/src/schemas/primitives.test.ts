import { describe, expect, it } from 'vitest';
import {
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  removeUnstorableCharacters,
  timestampSchema,
} from './primitives';

describe('removeUnstorableCharacters', () => {
  it.each([
    ['NUL', 'a\0b'],
    ['an unpaired high surrogate', 'a\ud83eb'],
    ['an unpaired low surrogate', 'a\uddbab'],
  ])('drops %s', (_description, text) => {
    expect(removeUnstorableCharacters(text)).toBe('ab');
  });

  it.each(['👷🏽‍♀️', 'سقالة\u200f', 'a\tb\r\nc\u0001'])('keeps %j', (text) => {
    expect(removeUnstorableCharacters(text)).toBe(text);
  });
});

describe('createTextSchema', () => {
  it.each([
    ['abc', true],
    ['abcd', false],
    ['abc\0', true],
    ['🦺🦺🦺', true],
    ['🦺🦺🦺🦺', false],
  ])('with a limit of 3 code points, the validity of %j is %s', (text, isValid) => {
    expect(createTextSchema(3).safeParse(text).success).toBe(isValid);
  });
});

describe('createRequiredTextSchema', () => {
  it('trims the spaces that a dropped character exposes', () => {
    expect(createRequiredTextSchema(1, 3).parse('\0 abc \0')).toBe('abc');
  });

  it.each(['', '   ', '\0'])('refuses the blank text %j', (text) => {
    expect(createRequiredTextSchema(1, 3).safeParse(text).success).toBe(false);
  });
});

describe('idSchema', () => {
  it('converts a UUID to lower case', () => {
    expect(idSchema.parse('7F3A9C21-0000-4000-8000-00000000000A')).toBe(
      '7f3a9c21-0000-4000-8000-00000000000a',
    );
  });

  it.each(['', '7F3A-9C21', 7])('refuses %j', (id) => {
    expect(idSchema.safeParse(id).success).toBe(false);
  });
});

describe('dateSchema', () => {
  it('keeps a date as its string', () => {
    expect(dateSchema.parse('2028-02-29')).toBe('2028-02-29');
  });

  it('names the latest date when it refuses a later one', () => {
    expect(() => dateSchema.parse('9999-12-31')).toThrow('9999-12-30');
  });

  it.each(['2027-02-29', '0000-01-01', '15/03/2027', '2027-03-15T00:00:00Z'])(
    'refuses %s',
    (date) => {
      expect(dateSchema.safeParse(date).success).toBe(false);
    },
  );
});

describe('timestampSchema', () => {
  it.each(['2027-03-15T00:00:00Z', '2027-03-15T14:00:00+14:00', '2027-03-15T00:00:00.000400Z'])(
    'normalises %s to UTC with milliseconds',
    (timestamp) => {
      expect(timestampSchema.parse(timestamp)).toBe('2027-03-15T00:00:00.000Z');
    },
  );

  it.each([
    'yesterday',
    '2027-03-15T00:00:00',
    '2027-02-30T00:00:00Z',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-14:00',
  ])('refuses %s', (timestamp) => {
    expect(timestampSchema.safeParse(timestamp).success).toBe(false);
  });
});
