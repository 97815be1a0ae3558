export type Tone = 'info' | 'success' | 'warning' | 'danger' | 'accent' | 'neutral';

export interface ColorPair {
  foreground: string;
  background: string;
}

/** Colours that are the same in both themes. */
export const fixedColors = {
  black: '#000000',
  white: '#ffffff',
  brandBlue: '#0958d9',
  brandYellow: '#ffc53d',
  onBrandYellow: '#1f1f1f',
} as const;

/** The camera, the viewer and the mark-up editor are dark in both themes. */
export const mediaColors = {
  background: '#000000',
  foreground: '#ffffff',
  foregroundSecondary: '#b3b3b3',
  control: '#303030',
  selected: '#ffc53d',
  record: '#f5222d',
  recordBadge: '#cf1322',
  /** Behind white text or an icon that is drawn over a photo. */
  overlay: 'rgba(0, 0, 0, 0.72)',
} as const;

const lightColors = {
  page: '#f5f5f5',
  surface: '#ffffff',
  divider: '#ececec',
  chipBorder: '#d9d9d9',
  inputBorder: '#8c8c8c',
  text: '#1f1f1f',
  textSecondary: '#595959',
  primary: '#0958d9',
  onPrimary: '#ffffff',
  header: '#0958d9',
  onHeaderSecondary: '#d6e8ff',
  headerControl: 'rgba(255, 255, 255, 0.14)',
  badge: '#cf1322',
  scrim: 'rgba(0, 0, 0, 0.56)',
};

export interface Theme {
  isDark: boolean;
  colors: typeof lightColors;
  tones: Record<Tone, ColorPair>;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tones: {
    info: { foreground: '#0958d9', background: '#e6f4ff' },
    success: { foreground: '#237804', background: '#f0fbe4' },
    warning: { foreground: '#874d00', background: '#fff4d6' },
    danger: { foreground: '#cf1322', background: '#fff1f0' },
    accent: { foreground: '#531dab', background: '#f4ebff' },
    neutral: { foreground: '#595959', background: '#f0f0f0' },
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    ...lightColors,
    page: '#000000',
    surface: '#1f1f1f',
    divider: '#303030',
    chipBorder: '#434343',
    inputBorder: '#737373',
    text: '#ffffff',
    textSecondary: '#b3b3b3',
    primary: '#1668dc',
    header: '#002c8c',
    scrim: 'rgba(0, 0, 0, 0.72)',
  },
  tones: {
    info: { foreground: '#69b1ff', background: '#112545' },
    success: { foreground: '#95de64', background: '#1d3712' },
    warning: { foreground: '#ffd666', background: '#443111' },
    danger: { foreground: '#ff9c96', background: '#431418' },
    accent: { foreground: '#d3adf7', background: '#301c4d' },
    neutral: { foreground: '#b3b3b3', background: '#303030' },
  },
};

/** A toast is dark in both themes, so that it stands out from the cards beneath it. */
export const toastColors = {
  background: darkTheme.tones.neutral.background,
  border: '#595959',
  foreground: darkTheme.colors.text,
  success: darkTheme.tones.success.foreground,
  info: darkTheme.tones.info.foreground,
  error: darkTheme.tones.danger.foreground,
  warning: darkTheme.tones.warning.foreground,
} as const;

export const shadows = {
  card: '0 1px 4px rgba(0, 0, 0, 0.08)',
  floating: '0 6px 20px rgba(0, 0, 0, 0.24)',
} as const;

/** The foreground at 20% opacity. It outlines a tint, which is as light as the page behind it. */
export function getOutlineColor({ foreground }: ColorPair): string {
  return `${foreground}33`;
}
