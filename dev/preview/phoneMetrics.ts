/** The screen of a 6.1-inch phone, in points. */
export const PHONE_SIZE = { width: 390, height: 844 };

/** The status bar and the home indicator of that phone. */
export const PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
