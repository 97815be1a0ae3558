import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Icon } from '../../components';
import {
  createThemedStyles,
  iconSizes,
  radii,
  sizes,
  spacing,
  typography,
  useTheme,
} from '../../theme';

interface SearchFieldProps {
  value: string;
  onChangeText: (value: string) => void;
}

const MAX_SEARCH_LENGTH = 200;

export function SearchField({ value, onChangeText }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.field}>
      <Icon name="search" size={iconSizes.md} tone="neutral" />
      <TextInput
        autoFocus
        role="searchbox"
        aria-label={t('records.search.label')}
        placeholder={t('records.search.placeholder')}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        enterKeyHint="search"
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    backgroundColor: tones.neutral.background,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
}));
