export { fixedColors, getOutlineColor, mediaColors, shadows, toastColors } from './colors';
export type { ColorPair, Theme, Tone } from './colors';
export { getBandColors } from './contrast';
export * from './createThemedStyles';
export * from './markupColors';
export * from './metrics';
export * from './typography';
export * from './useTheme';
