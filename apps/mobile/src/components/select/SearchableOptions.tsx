import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { TextField } from '../TextField';
import type { SelectProps } from './selectProps';

/** The rows are not virtualised, so a longer list is narrowed by searching. */
const MAX_ROW_COUNT = 100;

export function SearchableOptions<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Value>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim().toLowerCase();
  const matches = options.filter((option) => option.label.toLowerCase().includes(query));

  return (
    // The minimum height stops the sheet from resizing as the user types.
    <View style={{ minHeight: windowHeight }}>
      <TextField
        label={t('common.search')}
        value={searchText}
        onChangeText={setSearchText}
        autoCorrect={false}
        enterKeyHint="search"
      />
      <View role="radiogroup" aria-label={label}>
        {matches.slice(0, MAX_ROW_COUNT).map((option) => (
          <AppPressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={styles.row}
          >
            <AppText style={styles.label}>{option.label}</AppText>
            {option.value === value && <Icon name="checkmark-circle" tone="info" />}
          </AppPressable>
        ))}
      </View>
      <AppText tone="neutral" style={styles.message}>
        {matches.length === 0 && t('common.noMatches')}
        {matches.length > MAX_ROW_COUNT && t('common.searchForMore')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  label: { flex: 1 },
  message: { paddingVertical: spacing.xl, textAlign: 'center' },
}));
