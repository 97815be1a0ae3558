import { useNavigation } from '@react-navigation/native';
import { getLocalDate, isActionOverdue, isReviewer } from '@toeboard/shared';
import { useTranslation } from 'react-i18next';
import { RECORD_APPEARANCE } from '../../components';
import { useAppSelector, useCurrentTime } from '../../hooks';
import { useTerms } from '../../i18n';
import {
  selectFailedRecordIds,
  selectHasModule,
  selectMyOpenActions,
  selectQueuedRecordCount,
  selectReportsToReview,
  selectUser,
} from '../../store';
import type { CountTileContent } from './CountTile';
import { countDaysSince, getStepStartTime } from './waitingTime';

function useActionsTile(): CountTileContent | null {
  const { t } = useTranslation();
  const { getInlineTerm } = useTerms();
  const navigation = useNavigation();
  const today = getLocalDate(useCurrentTime());
  const actions = useAppSelector(selectMyOpenActions);
  const hasActionsModule = useAppSelector((state) => selectHasModule(state, 'actions'));
  if (!hasActionsModule) return null;

  const overdueCount = actions.filter(({ record }) => isActionOverdue(record, today)).length;
  return {
    ...RECORD_APPEARANCE.action,
    label: t('dashboard.actions.label', { actions: getInlineTerm('actions') }),
    count: actions.length,
    caption:
      overdueCount > 0
        ? t('dashboard.actions.overdue', { count: overdueCount })
        : t('dashboard.actions.noneOverdue'),
    isUrgent: overdueCount > 0,
    onPress: () => navigation.navigate('RecordList', { list: 'open_actions' }),
  };
}

function useApprovalsTile(): CountTileContent | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentTimeMs = useCurrentTime();
  const reports = useAppSelector(selectReportsToReview);
  const canReview = useAppSelector(
    (state) => isReviewer(selectUser(state).role) && selectHasModule(state, 'reports'),
  );
  if (!canReview) return null;

  const [oldestTime] = reports.map(({ record }) => getStepStartTime(record)).sort();
  return {
    icon: 'checkmark-done',
    tone: 'warning',
    label: t('dashboard.approvals.label'),
    count: reports.length,
    caption: oldestTime
      ? t('dashboard.approvals.oldest', { count: countDaysSince(oldestTime, currentTimeMs) })
      : t('dashboard.approvals.none'),
    onPress: () => navigation.navigate('RecordList', { list: 'approvals' }),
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
  return [useActionsTile(), useApprovalsTile(), useQueueTile()].filter((tile) => tile !== null);
}
