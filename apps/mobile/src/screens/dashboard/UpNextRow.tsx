import { useNavigation } from '@react-navigation/native';
import { isInspectionOverdue } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getRecordAppearance, IconDisc, ListRow } from '../../components';
import { useAppSelector, useRecordTitles, useToday } from '../../hooks';
import { joinDetails, useFormatters, useTerms } from '../../i18n';
import { getRecordKind, selectInspection, selectSitesById, type ListedDraft } from '../../store';
import type { Tone } from '../../theme';
import { useDraftDescription } from '../drafts/useDraftDescription';
import { useOpenDraft } from '../drafts/useOpenDraft';
import { useOpenInspection } from '../inspections';
import { countDaysSince } from '../records/countDaysSince';
import { useOpenRecord } from '../records/useOpenRecord';
import type { RecordItem, UpNextItem } from './upNextItems';

function FailedSyncRow({ recordId }: { recordId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getRecordTitle } = useRecordTitles();
  return (
    <ListRow
      leading={<IconDisc icon="alert-circle" tone="danger" />}
      title={getRecordTitle(recordId)}
      subtitle={t('dashboard.upNext.failed_sync')}
      subtitleTone="danger"
      onPress={() => navigation.navigate('Tabs', { screen: 'Sync' })}
    />
  );
}

function UnfinishedWorkRow({ draft }: { draft: ListedDraft }): ReactElement {
  const { t } = useTranslation();
  const openDraft = useOpenDraft();
  const { kind, title, savedAt, contentSummary } = useDraftDescription(draft);
  const today = useToday();
  const inspection = useAppSelector((state) => selectInspection(state, draft.record_id));
  const isOverdue = inspection !== undefined && isInspectionOverdue(inspection, today);
  const status = isOverdue ? t('inspections.status.overdue') : t(`drafts.kind.${draft.kind}`);
  return (
    <ListRow
      leading={<IconDisc {...getRecordAppearance(kind)} />}
      title={title}
      subtitle={joinDetails([status, draft.kind === 'inspection_run' ? contentSummary : savedAt])}
      subtitleTone={isOverdue ? 'danger' : undefined}
      onPress={() => openDraft(draft)}
    />
  );
}

function useSubtitle(item: RecordItem): { subtitle: string; subtitleTone?: Tone } {
  const { t } = useTranslation();
  const { getInlineTerm } = useTerms();
  const { formatDate } = useFormatters();
  const today = useToday();
  const sitesById = useAppSelector(selectSitesById);
  const { site_id } = item.tableRecord.record;
  const siteName = site_id && sitesById.get(site_id)?.name;

  switch (item.reason) {
    case 'rejected':
    case 'reopened':
      return { subtitle: t(`dashboard.upNext.${item.reason}`), subtitleTone: 'danger' };
    case 'due': {
      const count = countDaysSince(item.dueDate, today);
      if (count > 0) {
        const subtitle = joinDetails([siteName, t('common.daysOverdue', { count })]);
        return { subtitle, subtitleTone: 'danger' };
      }
      const date = formatDate(item.dueDate, { isInline: true });
      return { subtitle: joinDetails([siteName, t('common.due', { date })]) };
    }
    case 'unactioned_failure': {
      const values = { count: item.itemCount, action: getInlineTerm('action') };
      const subtitle = joinDetails([siteName, t('dashboard.upNext.unactionedFailure', values)]);
      return { subtitle, subtitleTone: 'warning' };
    }
    default:
      return { subtitle: joinDetails([siteName, t(`dashboard.upNext.${item.reason}`)]) };
  }
}

function RecordRow({ item }: { item: RecordItem }): ReactElement {
  const openRecord = useOpenRecord();
  const openInspection = useOpenInspection();
  const { getRecordTitle } = useRecordTitles();
  const subtitleProps = useSubtitle(item);
  const { recordId, tableRecord } = item;
  return (
    <ListRow
      leading={<IconDisc {...getRecordAppearance(getRecordKind(tableRecord))} />}
      title={getRecordTitle(recordId)}
      {...subtitleProps}
      onPress={() =>
        tableRecord.table === 'inspections'
          ? openInspection(tableRecord.record)
          : openRecord(tableRecord)
      }
    />
  );
}

export function UpNextRow({ item }: { item: UpNextItem }): ReactElement {
  if (item.reason === 'failed_sync') return <FailedSyncRow recordId={item.recordId} />;
  if (item.reason === 'draft') return <UnfinishedWorkRow draft={item.draft} />;
  return <RecordRow item={item} />;
}
