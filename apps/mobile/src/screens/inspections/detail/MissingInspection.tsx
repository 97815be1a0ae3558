import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { useTerms } from '../../../i18n';
import { selectQueuedRunResult, selectUnfinishedRun } from '../../../store';
import { RunCard } from '../RunCard';
import { InspectionSummaryCard } from './InspectionSummaryCard';

/** For an inspection that is not cached: the user's run of it, or else an explanation. */
export function MissingInspection({ inspectionId }: { inspectionId: string }): ReactElement {
  const { t } = useTranslation();
  const { getInlineTerm } = useTerms();
  const navigation = useNavigation();
  const run = useAppSelector((state) => selectUnfinishedRun(state, inspectionId));
  const queuedResult = useAppSelector((state) => selectQueuedRunResult(state, inspectionId));
  if (run) return <RunCard run={run} />;
  if (queuedResult) return <InspectionSummaryCard inspection={queuedResult} />;
  return (
    <EmptyState
      icon="clipboard-outline"
      title={t('inspections.detail.missingTitle', { inspection: getInlineTerm('inspection') })}
      message={t('inspections.detail.missingMessage')}
      action={{ label: t('common.goBack'), onPress: navigation.goBack }}
    />
  );
}
