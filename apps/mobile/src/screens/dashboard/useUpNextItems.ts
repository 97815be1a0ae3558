import { useNavigation } from '@react-navigation/native';
import { getLocalDate, isActionOverdue } from '@toeboard/shared';
import { useTranslation } from 'react-i18next';
import { RECORD_APPEARANCE, type IconAppearance } from '../../components';
import { useAppSelector, useCurrentTime, useRecordTitles } from '../../hooks';
import { joinDetails, useFormatters } from '../../i18n';
import {
  selectReportDrafts,
  selectFailedRecordIds,
  selectMyOpenActions,
  selectReportsToReview,
  selectSitesById,
} from '../../store';
import { countDaysSince } from './waitingTime';

export interface UpNextItem {
  key: string;
  appearance: IconAppearance;
  title: string;
  subtitle: string;
  isUrgent?: boolean;
  onPress: () => void;
}

const MAX_ITEM_COUNT = 5;

function useFailedSyncItems(): UpNextItem[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getRecordTitle } = useRecordTitles();
  const recordIds = useAppSelector(selectFailedRecordIds);
  return recordIds.slice(0, MAX_ITEM_COUNT).map((recordId) => ({
    key: `failed/${recordId}`,
    appearance: { icon: 'alert-circle', tone: 'danger' },
    title: getRecordTitle(recordId),
    subtitle: t('dashboard.upNext.syncFailed'),
    isUrgent: true,
    onPress: () => navigation.navigate('Tabs', { screen: 'Sync' }),
  }));
}

function useDraftItems(): UpNextItem[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const { getDraftTitle } = useRecordTitles();
  const drafts = useAppSelector(selectReportDrafts);
  return drafts.slice(0, MAX_ITEM_COUNT).map((draft) => ({
    key: `draft/${draft.id}`,
    appearance: RECORD_APPEARANCE[draft.type],
    title: getDraftTitle(draft),
    subtitle: t('dashboard.upNext.draft', {
      time: formatDateTime(draft.updated_at, { isInline: true }),
    }),
    onPress: () => navigation.navigate('ReportForm', { draftId: draft.id }),
  }));
}

function useActionItems(): UpNextItem[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const currentTimeMs = useCurrentTime();
  const actions = useAppSelector(selectMyOpenActions)
    .map(({ record }) => record)
    .sort((first, second) => Date.parse(first.due_date) - Date.parse(second.due_date));
  return actions.slice(0, MAX_ITEM_COUNT).map((action) => {
    const isOverdue = isActionOverdue(action, getLocalDate(currentTimeMs));
    return {
      key: `action/${action.id}`,
      appearance: RECORD_APPEARANCE.action,
      title: action.title,
      subtitle: isOverdue
        ? t('dashboard.upNext.overdue', { count: countDaysSince(action.due_date, currentTimeMs) })
        : t('dashboard.upNext.due', { date: formatDate(action.due_date, { isInline: true }) }),
      isUrgent: isOverdue,
      onPress: () => navigation.navigate('RecordList', { list: 'open_actions' }),
    };
  });
}

function useReviewItems(): UpNextItem[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sitesById = useAppSelector(selectSitesById);
  const reports = useAppSelector(selectReportsToReview);
  return reports.slice(0, MAX_ITEM_COUNT).map(({ record: report }) => ({
    key: `review/${report.id}`,
    appearance: RECORD_APPEARANCE[report.type],
    title: report.title,
    subtitle: joinDetails([t('dashboard.upNext.review'), sitesById.get(report.site_id)?.name]),
    onPress: () => navigation.navigate('ReportDetail', { reportId: report.id }),
  }));
}

/** The first few things that need the user. Work that has not reached the server comes first. */
export function useUpNextItems(): UpNextItem[] {
  const items = [
    ...useFailedSyncItems(),
    ...useDraftItems(),
    ...useActionItems(),
    ...useReviewItems(),
  ];
  return items.slice(0, MAX_ITEM_COUNT);
}
