import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card, Notice } from '../../components';
import { useAppSelector } from '../../hooks';
import { useFormatters } from '../../i18n';
import {
  selectIsOffline,
  selectMetadata,
  selectQueuedRecordCount,
  selectSessionEndReason,
  type RootState,
} from '../../store';
import { spacing } from '../../theme';
import { useSyncNow } from './useSyncNow';

/** After the session has ended, a connection alone does not restart the queue. */
function selectIsWaitingForConnection(state: RootState): boolean {
  return (
    selectIsOffline(state) && selectQueuedRecordCount(state) > 0 && !selectSessionEndReason(state)
  );
}

export function SyncSummary(): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const syncNow = useSyncNow();
  const count = useAppSelector(selectQueuedRecordCount);
  const lastSyncedAt = useAppSelector((state) => selectMetadata(state).last_synced_at);
  const isOffline = useAppSelector(selectIsOffline);
  const isWaitingForConnection = useAppSelector(selectIsWaitingForConnection);
  const [isSyncing, setIsSyncing] = useState(false);

  async function handleSyncPress(): Promise<void> {
    setIsSyncing(true);
    await syncNow();
    setIsSyncing(false);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View accessible style={styles.text}>
          <AppText variant="bodyStrong">
            {isOffline && count === 0
              ? t('sync.summary.offline')
              : t('sync.summary.waiting', { count })}
          </AppText>
          <AppText variant="caption" tone="neutral">
            {lastSyncedAt
              ? t('sync.summary.lastSynced', {
                  time: formatDateTime(lastSyncedAt, { isInline: true }),
                })
              : t('sync.summary.neverSynced')}
          </AppText>
        </View>
        <Button
          isCompact
          icon="sync-outline"
          label={t('sync.summary.syncNow')}
          isLoading={isSyncing}
          onPress={() => void handleSyncPress()}
          style={styles.button}
        />
      </View>
      {isWaitingForConnection && (
        <Notice
          tone="warning"
          icon="cloud-offline"
          title={t('sync.offline.title')}
          message={t('sync.offline.message')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  // The text takes the spare width while both fit. A button that has wrapped fills its own line.
  text: { flexGrow: 100, flexBasis: 150 },
  button: { flexGrow: 1 },
});
