import { describe, expect, it } from 'vitest';
import { findFirstInvalidField } from './invalidFields';

function createFakeView(top) {
  return { measureLayout: (_container, onSuccess) => onSuccess(0, top) };
}

describe('findFirstInvalidField', () => {
  it('returns the topmost field, whichever error appeared first', async () => {
    const invalidFields = new Map([
      [createFakeView(900), 'Site: Choose one'],
      [createFakeView(120), 'Title: Too short'],
    ]);

    const field = await findFirstInvalidField(invalidFields, createFakeView(0));

    expect(field).toEqual({ top: 120, message: 'Title: Too short' });
  });

  it('returns undefined for a valid form', async () => {
    expect(await findFirstInvalidField(new Map(), createFakeView(0))).toBeUndefined();
  });
});
