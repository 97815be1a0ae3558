import type { FieldChange, StatusEvent } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Card, SectionHeading, type IconAppearance } from '../../components';
import { useAppSelector } from '../../hooks';
import { joinDetails, useFormatters } from '../../i18n';
import { selectUsersById } from '../../store';
import { EditDetails, type DescribeField } from './EditDetails';
import { HistoryEntry } from './HistoryEntry';
import { buildTimeline, type Edit, type RecordHistory } from './timeline';

export interface EventDescription {
  title: string;
  /** Defaults to a green check mark. */
  appearance?: IconAppearance;
}

export interface PendingEntry {
  title: string;
  details: string;
}

interface HistoryCardProps {
  record: RecordHistory;
  /** Returns undefined for a transition that this release does not know. */
  describeEvent: (event: StatusEvent) => EventDescription | undefined;
  describeField: DescribeField;
  /** Replaces the title "Edited", unless it returns undefined. */
  getEditTitle?: (changes: FieldChange[]) => string | undefined;
  /** The step that the record is waiting for. */
  pendingEntry?: PendingEntry | null;
}

const COMPLETED: IconAppearance = { icon: 'checkmark-circle', tone: 'success' };
const EDITED: IconAppearance = { icon: 'create-outline', tone: 'neutral' };
const PENDING: IconAppearance = { icon: 'radio-button-on', tone: 'warning' };

/** Who changed a record, when and why, oldest first. */
export function HistoryCard({
  record,
  describeEvent,
  describeField,
  getEditTitle,
  pendingEntry,
}: HistoryCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const usersById = useAppSelector(selectUsersById);

  function formatActorAndTime({ actor_id, at }: StatusEvent | Edit): string {
    return joinDetails([actor_id && usersById.get(actor_id)?.name, formatDateTime(at)]);
  }

  function renderEvent(event: StatusEvent): ReactElement {
    const description = describeEvent(event);
    return (
      <HistoryEntry
        key={event.id}
        appearance={description?.appearance ?? COMPLETED}
        title={description?.title ?? t('history.unknownEvent')}
        details={formatActorAndTime(event)}
      >
        {event.reason !== null && <AppText selectable>{event.reason}</AppText>}
      </HistoryEntry>
    );
  }

  function renderEdit(edit: Edit): ReactElement {
    return (
      <HistoryEntry
        key={edit.id}
        appearance={EDITED}
        title={getEditTitle?.(edit.changes) ?? t('history.edited')}
        details={formatActorAndTime(edit)}
      >
        <EditDetails changes={edit.changes} describeField={describeField} />
      </HistoryEntry>
    );
  }

  return (
    <Card style={styles.card}>
      <SectionHeading title={t('history.title')} />
      {buildTimeline(record).map((item) =>
        'changes' in item ? renderEdit(item) : renderEvent(item),
      )}
      {pendingEntry && <HistoryEntry appearance={PENDING} {...pendingEntry} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
});
