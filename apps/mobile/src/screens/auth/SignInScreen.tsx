import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Card, Logo, SectionHeading } from '../../components';
import { useIsShortWindow } from '../../hooks';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { LanguageSwitch } from './LanguageSwitch';
import { SignInForm, type SignInFormProps } from './SignInForm';

const CARD_OVERLAP = 48;
/** Keeps the Sign in button above the keyboard while the password is typed. */
const KEYBOARD_OFFSET = sizes.input + sizes.button + spacing.lg;

export function SignInScreen({ endedSession }: SignInFormProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <StatusBar style="light" />
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
      >
        <View style={[styles.header, isShortWindow && styles.shortHeader]}>
          <View style={[styles.brand, isShortWindow && styles.shortBrand]}>
            <Logo size={isShortWindow ? 44 : 84} />
            <AppText role="heading" variant="count" allowFontScaling={false} style={styles.appName}>
              {t('auth.appName')}
            </AppText>
          </View>
          <AppText style={styles.tagline}>{t('auth.tagline')}</AppText>
        </View>
        <View style={styles.column}>
          <Card style={styles.card}>
            <SectionHeading title={t('auth.signIn')} />
            <SignInForm endedSession={endedSession} />
          </Card>
          <LanguageSwitch />
          <AppText variant="caption" tone="neutral" style={styles.accountHint}>
            {t('auth.accountHint')}
          </AppText>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.header },
  content: { flexGrow: 1, backgroundColor: colors.page },
  header: {
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: 64,
    paddingBottom: CARD_OVERLAP + 34,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.header,
  },
  shortHeader: { paddingTop: spacing.md, paddingBottom: CARD_OVERLAP + spacing.lg },
  brand: { alignItems: 'center', gap: spacing.lg },
  shortBrand: { flexDirection: 'row', gap: spacing.md },
  appName: { color: colors.onPrimary },
  tagline: { marginTop: spacing.xs, textAlign: 'center', color: colors.onHeaderSecondary },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    marginTop: -CARD_OVERLAP,
    paddingHorizontal: spacing.lg,
  },
  card: { gap: spacing.lg, paddingHorizontal: 20, paddingVertical: 22 },
  accountHint: { padding: 20, paddingTop: spacing.xs, textAlign: 'center' },
}));
