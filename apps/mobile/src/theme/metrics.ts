export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

/** `gap` is for a card of several blocks, and `paddingVertical` for every card. */
export const cardSpacing = { gap: 10, paddingVertical: 14 } as const;

export const radii = { input: 10, card: 14, sheet: 20, pill: 999 } as const;

export const sizes = {
  touchTarget: 48,
  input: 52,
  button: 56,
  tabBar: 56,
  iconDisc: 44,
  progressBar: 8,
} as const;

export const iconSizes = { xs: 16, sm: 18, md: 20, lg: 22, xl: 24 } as const;

export const PRESSED_OPACITY = 0.65;
export const DISABLED_OPACITY = 0.4;
