import { expect, it } from 'vitest';
import { parseCoordinate } from './coordinates';

it.each([
  ['lat', '53.480', 53.48],
  ['lat', '53,480', 53.48],
  ['lat', '0', 0],
  ['lng', '-2.242612345678901', -2.2426123456],
  ['lng', '116.07', 116.07],
  ['lat', '116.07', null],
  ['lng', '-180.1', null],
  ['lat', '53.48, -2.24', null],
  ['lat', '', null],
] as const)('parses %s %j as %j', (axis, text, expectedDegrees) => {
  expect(parseCoordinate(axis, text)).toBe(expectedDegrees);
});
