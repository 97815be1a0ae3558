import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { assertNoFieldErrors, createApiError, createValidationError, parseInput } from './errors';

describe('createApiError', () => {
  it.each([
    ['invalid_token', 401],
    ['account_disabled', 403],
    ['payload_too_large', 413],
  ] as const)('gives %s the status %d', (code, status) => {
    expect(createApiError(code, 'message')).toMatchObject({ code, status });
  });
});

describe('createValidationError', () => {
  it('names each field in the response', () => {
    const fields = { title: 'is required', lat: 'is too large' };

    expect(createValidationError(fields).toResponse()).toEqual({
      error: {
        code: 'validation_failed',
        message: 'title: is required; lat: is too large',
        fields,
      },
    });
  });

  it('reports at most 20 fields', () => {
    const entries = Array.from({ length: 1000 }, (_, index) => [`field_${index}`, 'is invalid']);

    const { fields } = createValidationError(Object.fromEntries(entries));

    expect(Object.keys(fields!)).toHaveLength(20);
  });
});

describe('assertNoFieldErrors', () => {
  it('accepts an empty set of errors', () => {
    expect(() => assertNoFieldErrors({})).not.toThrow();
  });

  it('throws when a field has an error', () => {
    expect(() => assertNoFieldErrors({ title: 'is required' })).toThrow('title: is required');
  });
});

describe('parseInput', () => {
  const schema = z.object({ media: z.array(z.object({ id: z.string().trim() })) });

  it('returns the output of the schema', () => {
    expect(parseInput(schema, { media: [{ id: ' a ' }] })).toEqual({ media: [{ id: 'a' }] });
  });

  it.each([
    ['media.0.id', { media: [{ id: 7 }] }],
    ['body', null],
  ])('names the invalid path %s', (path, input) => {
    expect(() => parseInput(schema, input)).toThrow(
      expect.objectContaining({ status: 400, fields: { [path]: expect.any(String) } }),
    );
  });
});
