import { expect, it } from 'vitest';
import { formatReference } from './reference';

it('formats the first eight hex digits of an id in upper case', () => {
  expect(formatReference('7f3a9c21-52b0-4e8d-8000-000000000000')).toBe('7F3A-9C21');
});
