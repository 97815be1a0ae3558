import type { Inspection } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../components';
import { useAppSelector, useToday } from '../../hooks';
import { joinDetails, useFormatters } from '../../i18n';
import {
  countResults,
  getInspectionStatus,
  selectOpenRun,
  selectUser,
  selectUsersById,
} from '../../store';
import { RecordCard } from '../records/RecordCard';
import { SyncStateLabel } from '../sync/SyncStateLabel';
import { CardProgress } from './CardProgress';
import { InspectionStatusChip } from './InspectionStatusChip';
import { useInspectionNames } from './useInspectionNames';
import { useOpenInspection } from './useOpenInspection';

export function InspectionCard({ inspection }: { inspection: Inspection }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTimeOrDate } = useFormatters();
  const today = useToday();
  const openInspection = useOpenInspection();
  const { checklistName, siteName } = useInspectionNames(inspection);
  const run = useAppSelector((state) => selectOpenRun(state, inspection.id));
  const isAssignee = useAppSelector(selectUser).id === inspection.assignee_id;
  const assignee = useAppSelector(selectUsersById).get(inspection.assignee_id);
  const status = getInspectionStatus(inspection, today, run !== undefined);
  const failedCount = countResults(inspection.answers).fail;

  function formatRelevantDate(): string {
    const { completed_at, scheduled_for } = inspection;
    if (completed_at !== null) return formatTimeOrDate(completed_at);
    if (scheduled_for === null) return t('inspections.adHoc');
    const date = formatDate(scheduled_for, { isInline: true });
    return t(status === 'cancelled' ? 'inspections.wasDue' : 'common.due', { date });
  }

  return (
    <RecordCard
      kind="inspection"
      title={checklistName}
      details={joinDetails([siteName, formatRelevantDate(), !isAssignee && assignee?.name])}
      chips={
        <>
          <InspectionStatusChip status={status} />
          {failedCount > 0 && (
            <StatusChip
              tone="danger"
              label={t('inspections.failedCount', { count: failedCount })}
            />
          )}
        </>
      }
      trailing={run ? <CardProgress runId={run.id} /> : <SyncStateLabel recordId={inspection.id} />}
      onPress={() => openInspection(inspection)}
    />
  );
}
