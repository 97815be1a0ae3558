import { formatWords, hasTermWithPrefix, splitWords } from '@toeboard/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { TextField } from '../TextField';
import { OptionList } from './OptionList';
import type { SelectProps } from './selectProps';

/** The rows are not virtualised, so a longer list is narrowed by searching. */
const MAX_ROW_COUNT = 100;

/** Matches word prefixes and ignores case and accents, as the record search does. */
function containsAllWords(label: string, searchWords: string[]): boolean {
  const labelWords = formatWords(label);
  return searchWords.every((prefix) => hasTermWithPrefix(labelWords, prefix));
}

export function SearchableOptions<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const [searchText, setSearchText] = useState('');
  const searchWords = splitWords(searchText);
  const matches = options.filter((option) => containsAllWords(option.label, searchWords));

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
      <OptionList
        label={label}
        options={matches.slice(0, MAX_ROW_COUNT)}
        value={value}
        onChange={onChange}
      />
      <AppText tone="neutral" style={styles.message}>
        {matches.length === 0 && t('common.noMatches')}
        {matches.length > MAX_ROW_COUNT && t('common.searchForMore')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { paddingVertical: spacing.xl, textAlign: 'center' },
});
