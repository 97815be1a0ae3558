import { Linking } from 'react-native';
import { logError } from './logError';

export function openSettings(): void {
  Linking.openSettings().catch(logError);
}
