import { describe, expect, it } from 'vitest';
import { buildStrokePath, getStrokeWidth } from './strokes';

const DRAG_POINTS = [
  { x: 100, y: 200 },
  { x: 150.4, y: 260 },
  { x: 300, y: 200 },
];

describe('buildStrokePath', () => {
  it.each([
    ['pen', 'through every point', 'M100 200 L150 260 L300 200'],
    ['arrow', 'with its head at the last point', 'M100 200 L300 200 M257 175 L300 200 L257 225'],
    ['circle', 'across the drag', 'M100 200 A99 99 0 0 1 300 200 A99 99 0 0 1 100 200 Z'],
  ] as const)('draws the %s %s', (tool, _description, expectedPath) => {
    expect(buildStrokePath({ tool, colorName: 'red', points: DRAG_POINTS }, 10)).toBe(expectedPath);
  });
});

describe('getStrokeWidth', () => {
  it.each([
    [2000, 1500, 20],
    [450, 600, 6],
  ])('scales with the long edge of a %i x %i photo', (width, height, expectedWidth) => {
    expect(getStrokeWidth({ width, height })).toBe(expectedWidth);
  });
});
