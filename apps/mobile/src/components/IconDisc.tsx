import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

export interface IconAppearance {
  icon: IconName;
  tone: Tone;
}

interface IconDiscProps extends IconAppearance {
  size?: number;
}

export function IconDisc({ icon, tone, size = sizes.iconDisc }: IconDiscProps): ReactElement {
  const backgroundColor = useTheme().tones[tone].background;
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} tone={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
