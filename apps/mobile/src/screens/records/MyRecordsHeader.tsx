import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton, ScreenHeader } from '../../components';
import { spacing } from '../../theme';
import type { ListScope } from '../filters/listScope';
import { SHARE_ICON } from '../sharing/shareIcon';
import { SearchField } from './SearchField';

interface MyRecordsHeaderProps {
  scope: ListScope;
  searchText: string;
  onChangeSearchText: (searchText: string) => void;
  onShare: () => void;
}

export function MyRecordsHeader({
  scope,
  searchText,
  onChangeSearchText,
  onShare,
}: MyRecordsHeaderProps): ReactElement {
  const { t } = useTranslation();
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  function toggleSearch(): void {
    if (isSearchOpen) onChangeSearchText('');
    setIsSearchOpen(!isSearchOpen);
  }

  return (
    <ScreenHeader
      title={t(`records.title.${scope}`)}
      trailing={
        <>
          <IconButton icon={SHARE_ICON} label={t('sharing.csv.share')} onPress={onShare} />
          <IconButton
            icon={isSearchOpen ? 'close' : 'search'}
            label={t(isSearchOpen ? 'records.search.close' : 'common.search')}
            onPress={toggleSearch}
            style={styles.searchButton}
          />
        </>
      }
    >
      {isSearchOpen && <SearchField value={searchText} onChangeText={onChangeSearchText} />}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  searchButton: { marginEnd: -spacing.md },
});
