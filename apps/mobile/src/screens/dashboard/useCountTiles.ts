import { useNavigation } from '@react-navigation/native';
import { isActionOverdue, isInspectionOverdue, isReviewer } from '@toeboard/shared';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { RECORD_APPEARANCE } from '../../components';
import { useAppSelector, useToday } from '../../hooks';
import { useTerms } from '../../i18n';
import {
  getWaitStartTime,
  selectApprovals,
  selectDueInspections,
  selectFailedRecordIds,
  selectHasModule,
  selectMyOpenActions,
  selectQueuedRecordCount,
  selectUser,
  type RootState,
} from '../../store';
import { countDaysSince } from '../records/countDaysSince';
import { selectLoadState } from '../records/loadState';
import type { CountTileContent } from './CountTile';

function describeOverdueCount(
  t: TFunction,
  count: number,
  defaultCaption: string,
): Pick<CountTileContent, 'caption' | 'isUrgent'> {
  if (count === 0) return { caption: defaultCaption };
  return { caption: t('dashboard.overdue', { count }), isUrgent: true };
}

function useActionsTile(today: string): CountTileContent | null {
  const { t } = useTranslation();
  const { getInlineTerm } = useTerms();
  const navigation = useNavigation();
  const actions = useAppSelector(selectMyOpenActions);
  const hasActionsModule = useAppSelector((state) => selectHasModule(state, 'actions'));
  if (!hasActionsModule) return null;

  const overdueCount = actions.filter(({ record }) => isActionOverdue(record, today)).length;
  // Up next omits these actions, so the caption explains why they are still counted.
  const doneActions = actions.filter(({ record }) => record.status === 'done_pending_verification');
  const defaultCaption =
    doneActions.length > 0
      ? t('dashboard.actions.markedDone', { count: doneActions.length })
      : t('dashboard.actions.noneOverdue');
  return {
    ...RECORD_APPEARANCE.action,
    ...describeOverdueCount(t, overdueCount, defaultCaption),
    label: t('dashboard.actions.label', { actions: getInlineTerm('actions') }),
    count: actions.length,
    onPress: () => navigation.navigate('RecordList', { list: 'open_actions' }),
  };
}

function selectCanReview(state: RootState): boolean {
  if (!isReviewer(selectUser(state).role)) return false;
  return selectHasModule(state, 'reports') || selectHasModule(state, 'actions');
}

/** A worker has this tile only while an action that they raised awaits their verification. */
function useApprovalsTile(today: string): CountTileContent | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const approvals = useAppSelector(selectApprovals);
  const canReview = useAppSelector(selectCanReview);
  const [oldest] = approvals;
  if (!canReview && !oldest) return null;

  return {
    icon: 'checkmark-done',
    tone: 'warning',
    label: t(canReview ? 'dashboard.approvals.label' : 'dashboard.approvals.workerLabel'),
    count: approvals.length,
    caption: oldest
      ? t('dashboard.approvals.oldest', {
          count: countDaysSince(getWaitStartTime(oldest.record), today),
        })
      : t('dashboard.approvals.none'),
    onPress: () => navigation.navigate('RecordList', { list: 'approvals' }),
  };
}

function useInspectionsTile(today: string): CountTileContent | null {
  const { t } = useTranslation();
  const { getTerm } = useTerms();
  const navigation = useNavigation();
  const inspections = useAppSelector((state) => selectDueInspections(state, today));
  const hasInspectionsModule = useAppSelector((state) => selectHasModule(state, 'inspections'));
  if (!hasInspectionsModule) return null;

  const overdueCount = inspections.filter((record) => isInspectionOverdue(record, today)).length;
  return {
    ...RECORD_APPEARANCE.inspection,
    ...describeOverdueCount(t, overdueCount, t('dashboard.inspections.noneOverdue')),
    label: t('dashboard.inspections.label', { inspections: getTerm('inspections') }),
    count: inspections.length,
    onPress: () => navigation.navigate('RecordList', { list: 'due_inspections' }),
  };
}

function useQueueTile(): CountTileContent {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useAppSelector(selectQueuedRecordCount);
  const failedCount = useAppSelector((state) => selectFailedRecordIds(state).length);
  return {
    icon: 'cloud-upload',
    tone: 'info',
    label: t('dashboard.queue.label'),
    count,
    caption:
      failedCount > 0
        ? t('dashboard.queue.failed', { count: failedCount })
        : t(count > 0 ? 'dashboard.queue.waiting' : 'dashboard.queue.empty'),
    isUrgent: failedCount > 0,
    onPress: () => navigation.navigate('Tabs', { screen: 'Sync' }),
  };
}

/** The tiles for the modules that the user's role has. */
export function useCountTiles(): CountTileContent[] {
  const { t } = useTranslation();
  const today = useToday();
  const areRecordsLoaded = useAppSelector((state) => selectLoadState(state) === 'loaded');
  const recordTiles = [useActionsTile(today), useApprovalsTile(today), useInspectionsTile(today)];
  const queueTile = useQueueTile();

  /** Until the records have loaded, a count of 0 does not mean that there is no work. */
  function markUnknownCount(tile: CountTileContent): CountTileContent {
    if (areRecordsLoaded || tile.count !== 0) return tile;
    return { ...tile, count: null, caption: t('dashboard.notLoaded') };
  }

  return [...recordTiles.filter((tile) => tile !== null).map(markUnknownCount), queueTile];
}
