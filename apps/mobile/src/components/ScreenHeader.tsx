import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  /** A stack screen passes this for a back button. A tab omits it and gets the large title. */
  onBack?: () => void;
  trailing?: ReactNode;
  /** Shown under the title. */
  children?: ReactNode;
}

/** Keeps a reference such as 7F3A-9C21 on one line. */
const NON_BREAKING_HYPHEN = '\u2011';

export function ScreenHeader({
  title,
  onBack,
  trailing,
  children,
}: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
      <View style={styles.row}>
        {onBack && (
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            onPress={onBack}
            style={styles.backButton}
          />
        )}
        <AppText
          role="heading"
          aria-label={title}
          variant={onBack ? 'heading' : 'title'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {title.replaceAll('-', NON_BREAKING_HYPHEN)}
        </AppText>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.touchTarget },
  backButton: { marginStart: -spacing.md },
  title: { flexGrow: 1, flexShrink: 1, marginEnd: spacing.sm },
}));
