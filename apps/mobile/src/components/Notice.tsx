import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getOutlineColor, iconSizes, radii, sizes, spacing, useTheme, type Tone } from '../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  tone: Tone;
  message: string;
  title?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** Shown between the message and the action. */
  children?: ReactNode;
}

export function Notice({
  tone,
  message,
  title,
  icon,
  action,
  children,
}: NoticeProps): ReactElement {
  const toneColors = useTheme().tones[tone];
  return (
    <View
      style={[
        styles.notice,
        { backgroundColor: toneColors.background, borderColor: getOutlineColor(toneColors) },
      ]}
    >
      {icon && <Icon name={icon} tone={tone} size={iconSizes.md} />}
      <View style={styles.content}>
        <View accessible role="alert" style={styles.text}>
          {title !== undefined && (
            <AppText variant="label" tone={tone}>
              {title}
            </AppText>
          )}
          <AppText variant="caption" tone={tone}>
            {message}
          </AppText>
        </View>
        {children}
        {action && (
          <AppPressable
            onPress={() => action.onPress()}
            style={[styles.action, { borderColor: toneColors.foreground }]}
          >
            <AppText variant="buttonCompact" tone={tone}>
              {action.label}
            </AppText>
          </AppPressable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.input,
  },
  content: { flex: 1, gap: spacing.sm },
  text: { gap: spacing.xxs },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.input,
  },
});
