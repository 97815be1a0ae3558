import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, sizes } from '../theme';

interface InputFrameProps {
  isInvalid: boolean;
  isFocused?: boolean;
  children: ReactNode;
}

export function InputFrame({
  isInvalid,
  isFocused = false,
  children,
}: InputFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {children}
    </View>
  );
}

// Border and padding always add up to 2, so the content stays still when the border thickens.
const useStyles = createThemedStyles(({ colors, tones }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.input,
    padding: 1,
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: { padding: 0, borderWidth: 2, borderColor: tones.info.foreground },
  invalid: { padding: 0, borderWidth: 2, borderColor: tones.danger.foreground },
}));
