// The package's root module would add every icon font to the bundle.
import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { iconSizes, useTheme, type Tone } from '../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Overrides `tone`. */
  color?: string;
}

/** Hidden from screen readers: the adjacent text or the enclosing control carries the label. */
export function Icon({ name, size = iconSizes.lg, tone, color }: IconProps): ReactElement {
  const { colors, tones } = useTheme();
  const toneColor = tone ? tones[tone].foreground : colors.text;
  return <Ionicons aria-hidden name={name} size={size} color={color ?? toneColor} />;
}
