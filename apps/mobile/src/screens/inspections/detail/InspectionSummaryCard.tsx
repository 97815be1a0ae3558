import type { Inspection } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider, Notice, SummaryFields } from '../../../components';
import { useAppSelector, useLabelContext, useToday } from '../../../hooks';
import { joinDetails, useFormatters } from '../../../i18n';
import { getInspectionStatus, selectOpenRun } from '../../../store';
import { RecordSummaryCard } from '../../records/RecordSummaryCard';
import { CardProgress } from '../CardProgress';
import { InspectionStatusChip } from '../InspectionStatusChip';
import { useInspectionNames } from '../useInspectionNames';
import { listInspectionSummaryFields } from './listInspectionSummaryFields';
import { ResultTotals } from './ResultTotals';

export function InspectionSummaryCard({ inspection }: { inspection: Inspection }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const fields = listInspectionSummaryFields(useLabelContext(), inspection);
  const { checklistName, siteName } = useInspectionNames(inspection);
  const { id, kind, status, scheduled_for, answers, status_events } = inspection;
  const run = useAppSelector((state) => selectOpenRun(state, id));
  const cancelReason = status_events.find(({ transition }) => transition === 'cancel')?.reason;
  const dueText =
    scheduled_for && t('common.due', { date: formatDate(scheduled_for, { isInline: true }) });
  return (
    <RecordSummaryCard
      recordId={id}
      statusChip={
        <InspectionStatusChip status={getInspectionStatus(inspection, today, run !== undefined)} />
      }
      title={checklistName}
      details={joinDetails([
        siteName,
        kind === 'ad_hoc' && t('inspections.adHoc'),
        status === 'completed' && dueText,
      ])}
    >
      {run && <CardProgress runId={run.id} />}
      {status === 'completed' ? <ResultTotals answers={answers} /> : <Divider />}
      <SummaryFields fields={fields} />
      {typeof cancelReason === 'string' && (
        <Notice
          tone="neutral"
          title={t('inspections.detail.cancelledReason')}
          message={cancelReason}
        />
      )}
    </RecordSummaryCard>
  );
}
