import { fixedColors, type ColorPair } from './colors';

function getLinearChannel(hexColor: string, offset: number): number {
  const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function getRelativeLuminance(hexColor: string): number {
  return (
    0.2126 * getLinearChannel(hexColor, 1) +
    0.7152 * getLinearChannel(hexColor, 3) +
    0.0722 * getLinearChannel(hexColor, 5)
  );
}

/** Returns the WCAG contrast ratio, from 1 to 21, of two `#rrggbb` colours. */
export function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Pairs a tenant's `#rrggbb` band colour with black or white text, one of which exceeds 4.5:1. */
export function getBandColors(background: string): ColorPair {
  const { black, white } = fixedColors;
  const isLight = getContrastRatio(black, background) >= getContrastRatio(white, background);
  return { background, foreground: isLight ? black : white };
}
