import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { darkTheme, fixedColors, lightTheme, mediaColors } from './colors';
import { getBandColors, getContrastRatio } from './contrast';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

describe('getContrastRatio', () => {
  it.each([
    ['#000000', '#ffffff', 21],
    ['#ffffff', '#767676', 4.54],
    ['#0958d9', '#0958d9', 1],
  ])('rates %s against %s as %d', (firstColor, secondColor, expectedRatio) => {
    expect(getContrastRatio(firstColor, secondColor)).toBeCloseTo(expectedRatio, 2);
  });
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_themeName, { colors, tones }) => {
  const tonePairs = Object.entries(tones).flatMap(([tone, { foreground, background }]) => [
    [`${tone} on its tint`, foreground, background],
    [`${tone} on a surface`, foreground, colors.surface],
    [`${tone} on the page`, foreground, colors.page],
  ]);

  it.each([
    ['text on the page', colors.text, colors.page],
    ['text on a surface', colors.text, colors.surface],
    ['secondary text on the page', colors.textSecondary, colors.page],
    ['secondary text on a surface', colors.textSecondary, colors.surface],
    ['a primary button', colors.onPrimary, colors.primary],
    ['the header title', colors.onPrimary, colors.header],
    ['the header caption', colors.onHeaderSecondary, colors.header],
    ['a tab badge', colors.onPrimary, colors.badge],
    ...tonePairs,
  ])('gives %s a contrast of 4.5:1', (_pairName, foreground, background) => {
    expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it('gives input borders a contrast of 3:1', () => {
    const ratio = getContrastRatio(colors.inputBorder, colors.surface);

    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
  });
});

describe('fixed colours', () => {
  it.each([
    ['the offline banner', fixedColors.onBrandYellow, fixedColors.brandYellow],
    ['a camera control', mediaColors.foreground, mediaColors.control],
    ['the selected camera mode', mediaColors.selected, mediaColors.background],
    ['the recording timer', mediaColors.foreground, mediaColors.recordBadge],
  ])('give %s a contrast of 4.5:1', (_pairName, foreground, background) => {
    expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

describe('getBandColors', () => {
  it('gives text on any band colour a contrast of 4.5:1', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^#[0-9a-fA-F]{6}$/), (bandColor) => {
        const { foreground, background } = getBandColors(bandColor);

        expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
      }),
      { numRuns: 2000 },
    );
  });
});
