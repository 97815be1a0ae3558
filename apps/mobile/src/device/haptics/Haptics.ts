export type HapticFeedback = 'selection' | 'success' | 'warning' | 'error';

export interface Haptics {
  /** Never throws. Does nothing on a phone without a haptic engine. */
  playFeedback: (feedback: HapticFeedback) => void;
}
