import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { typography, useTheme, type TextVariant, type Tone } from '../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** `neutral` is secondary text. */
  tone?: Tone;
}

export function AppText({ variant = 'body', tone, style, ...props }: AppTextProps): ReactElement {
  const { colors, tones } = useTheme();
  const color = tone ? tones[tone].foreground : colors.text;
  return <Text style={[typography[variant], { color }, style]} {...props} />;
}
