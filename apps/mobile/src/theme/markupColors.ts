/** Stroke colours for photo mark-up. They become part of the photo, so no theme changes them. */
export const markupColors = {
  red: '#f5222d',
  yellow: '#ffc53d',
  green: '#52c41a',
  blue: '#1677ff',
  white: '#ffffff',
} as const;

export type MarkupColorName = keyof typeof markupColors;

/** Keeps a stroke visible on a background of its own colour. */
export const MARKUP_OUTLINE_COLOR = 'rgba(0, 0, 0, 0.45)';
