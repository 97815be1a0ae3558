import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button } from '../../../components';
import { spacing } from '../../../theme';
import type { SearchStatus } from './useServerResults';

interface OlderRecordsFooterProps {
  status: SearchStatus;
  onLoadMore: () => void;
}

export function OlderRecordsFooter({
  status,
  onLoadMore,
}: OlderRecordsFooterProps): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'complete') return null;
  return (
    <View style={styles.footer}>
      {(status === 'offline' || status === 'failed') && (
        <AppText variant="caption" tone="neutral" style={styles.message}>
          {t(`records.older.${status}`)}
        </AppText>
      )}
      {status !== 'offline' && (
        <Button
          variant="text"
          label={t('records.older.load')}
          isLoading={status === 'loading'}
          onPress={onLoadMore}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  message: { textAlign: 'center' },
});
