import { describe, expect, it } from 'vitest';
import { clampTransform, getTargetIndex, IDENTITY_TRANSFORM, scaleTransform } from './gestureMath';

const VIEWPORT = { width: 400, height: 600 };
const CONTENT = { width: 400, height: 200 };

describe('getTargetIndex', () => {
  it.each([
    ['stays after a short, slow drag', 1, -60, 0, 1],
    ['advances after a drag past half the page', 1, -240, 0, 2],
    ['advances after a short, fast swipe', 1, -60, -900, 2],
    ['goes back after a swipe to the right', 1, 240, 0, 0],
    ['moves one page after a very fast swipe', 1, -300, -9000, 2],
    ['stays on the first page', 0, 300, 900, 0],
    ['stays on the last page', 4, -300, -900, 4],
  ])('%s', (_name, index, translationX, velocityX, expectedIndex) => {
    const layout = { index, pageCount: 5, pageWidth: 400 };

    expect(getTargetIndex(layout, translationX, velocityX)).toBe(expectedIndex);
  });
});

describe('scaleTransform', () => {
  it('keeps the content under the focal point stationary', () => {
    const transform = scaleTransform(IDENTITY_TRANSFORM, 2, { x: 300, y: 250 }, VIEWPORT);

    expect(transform).toEqual({ x: -100, y: 50, scale: 2 });
  });

  it.each([
    [0.2, 1],
    [50, 5],
  ])('limits a factor of %d to a scale of %d', (factor, expectedScale) => {
    const { scale } = scaleTransform(IDENTITY_TRANSFORM, factor, { x: 0, y: 0 }, VIEWPORT);

    expect(scale).toBe(expectedScale);
  });
});

describe('clampTransform', () => {
  it("stops at the content's edge", () => {
    expect(clampTransform({ x: 900, y: 0, scale: 2 }, CONTENT, VIEWPORT).x).toBe(200);
  });

  it('centres an axis on which the content is smaller than the viewport', () => {
    expect(clampTransform({ x: 0, y: 80, scale: 2 }, CONTENT, VIEWPORT).y).toBe(0);
  });
});
