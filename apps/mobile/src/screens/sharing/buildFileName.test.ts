import { expect, it } from 'vitest';
import { buildFileName } from './buildFileName';

it.each([
  ['Cut hand', 'Incident 7F3A-9C21 Cut hand.pdf'],
  ['../../a\\b: "50%" [c]?\n', 'Incident 7F3A-9C21 a b 50 c.pdf'],
  ['Złamana ręka 足場 🚧', 'Incident 7F3A-9C21 Złamana ręka 足場.pdf'],
])('names the file for the title %j', (title, expectedName) => {
  expect(buildFileName(['Incident 7F3A-9C21', title], 'pdf')).toBe(expectedName);
});

it('stays within 255 bytes', () => {
  expect(Buffer.byteLength(buildFileName(['𠮷'.repeat(120)], 'pdf'))).toBeLessThanOrEqual(255);
});
