import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getOutlineColor, radii, sizes, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

export interface IconAppearance {
  icon: IconName;
  tone: Tone;
}

interface IconDiscProps extends IconAppearance {
  size?: number;
  /** For a disc that sits on the page instead of a card. */
  isOutlined?: boolean;
}

export function IconDisc({
  icon,
  tone,
  size = sizes.iconDisc,
  isOutlined = false,
}: IconDiscProps): ReactElement {
  const toneColors = useTheme().tones[tone];
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: toneColors.background },
        isOutlined && { borderWidth: 1, borderColor: getOutlineColor(toneColors) },
      ]}
    >
      <Icon name={icon} tone={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
