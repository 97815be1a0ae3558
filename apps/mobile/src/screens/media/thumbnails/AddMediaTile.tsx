import type { ReactElement } from 'react';
import { AppPressable, Icon, type IconName } from '../../../components';
import { createThemedStyles, radii } from '../../../theme';
import { TileContent } from './TileContent';

interface AddMediaTileProps {
  icon: IconName;
  label: string;
  /** Greys the tile. It stays pressable, so that a press can explain the limit. */
  isLimitReached: boolean;
  onPress: () => Promise<void>;
}

export function AddMediaTile({
  icon,
  label,
  isLimitReached,
  onPress,
}: AddMediaTileProps): ReactElement {
  const styles = useStyles();
  const tone = isLimitReached ? 'neutral' : 'info';
  return (
    <AppPressable
      aria-label={label}
      onPress={() => void onPress()}
      style={[styles.tile, isLimitReached && styles.greyedTile]}
    >
      <TileContent tone={tone} label={label}>
        <Icon name={icon} tone={tone} size={28} />
      </TileContent>
    </AppPressable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  tile: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: radii.input,
    borderColor: tones.info.foreground,
  },
  greyedTile: { borderColor: colors.inputBorder },
}));
