import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { logError } from '../system/logError';
import type { HapticFeedback, Haptics } from './Haptics';

const PLAYERS_BY_FEEDBACK: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const nativeHaptics: Haptics = {
  playFeedback: (feedback) => void PLAYERS_BY_FEEDBACK[feedback]().catch(logError),
};
