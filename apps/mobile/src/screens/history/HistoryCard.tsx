import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, SectionHeading, type IconAppearance } from '../../components';
import { useLabelContext } from '../../hooks';
import { joinDetails } from '../../i18n';
import { findUserName } from '../../i18n/labelContext';
import { cardSpacing } from '../../theme';
import { EditDetails } from './EditDetails';
import { HistoryEntry } from './HistoryEntry';
import { listHistoryItems, type HistorySource } from './historyItems';

export interface PendingEntry {
  title: string;
  details: string;
}

interface HistoryCardProps extends HistorySource {
  /** The step that the record is waiting for. */
  pendingEntry?: PendingEntry | null;
}

const PENDING: IconAppearance = { icon: 'radio-button-on', tone: 'warning' };

export function HistoryCard({ pendingEntry, ...source }: HistoryCardProps): ReactElement {
  const context = useLabelContext();
  const { t, formatDateTime } = context;
  return (
    <Card style={styles.card}>
      <SectionHeading title={t('history.title')} />
      {listHistoryItems(t, source).map((item) => (
        <HistoryEntry
          key={item.id}
          appearance={item.appearance}
          title={item.title}
          details={joinDetails([findUserName(context, item.actor_id), formatDateTime(item.at)])}
        >
          {item.reason !== null && <AppText selectable>{item.reason}</AppText>}
          {item.changes.length > 0 && <EditDetails changes={item.changes} />}
        </HistoryEntry>
      ))}
      {pendingEntry && <HistoryEntry appearance={PENDING} {...pendingEntry} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: cardSpacing.gap },
});
