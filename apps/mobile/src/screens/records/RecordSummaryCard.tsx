import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card } from '../../components';
import { cardSpacing, spacing } from '../../theme';
import { SyncFailureNotice } from '../sync/SyncFailureNotice';
import { SyncStateLabel } from '../sync/SyncStateLabel';

interface RecordSummaryCardProps {
  recordId: string;
  statusChip: ReactElement;
  title: string;
  details?: string;
  children: ReactNode;
}

/** The first card of a detail screen. */
export function RecordSummaryCard({
  recordId,
  statusChip,
  title,
  details,
  children,
}: RecordSummaryCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.states}>
        {statusChip}
        <SyncStateLabel recordId={recordId} />
      </View>
      <View>
        <AppText selectable role="heading" variant="recordTitle">
          {title}
        </AppText>
        {details !== undefined && (
          <AppText variant="caption" tone="neutral">
            {details}
          </AppText>
        )}
      </View>
      <SyncFailureNotice recordId={recordId} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: cardSpacing.gap },
  states: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
