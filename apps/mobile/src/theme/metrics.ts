export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = { input: 10, card: 14, sheet: 20, pill: 999 } as const;

export const sizes = { touchTarget: 48, input: 52, button: 56, tabBar: 56 } as const;

export const PRESSED_OPACITY = 0.65;
