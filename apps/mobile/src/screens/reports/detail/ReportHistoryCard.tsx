import { isAwaitingApprovalBy, type Report } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector, useLabelContext } from '../../../hooks';
import { useTerms } from '../../../i18n';
import { selectUser } from '../../../store';
import { HistoryCard, type PendingEntry } from '../../history';
import { describeReportHistory } from './reportHistory';

function usePendingEntry(report: Report): PendingEntry | null {
  const { t } = useTranslation();
  const { getInlineTerm } = useTerms();
  const user = useAppSelector(selectUser);
  const { status, approval_chain, approval_step } = report;
  if (status === 'submitted') {
    return {
      title: t('reportDetail.history.unsentTitle'),
      details: t('reportDetail.history.unsentDetails'),
    };
  }

  const [currentRole, ...laterRoles] = approval_chain.slice(approval_step).map(getInlineTerm);
  if (status !== 'in_review' || !currentRole) return null;
  return {
    title: isAwaitingApprovalBy(user, report)
      ? t('reportDetail.history.waitingForYou')
      : t('reportDetail.history.waitingForRole', { role: currentRole }),
    details: [
      t('reportDetail.history.step', { step: approval_step + 1, stepCount: approval_chain.length }),
      ...laterRoles.map((role) => t('reportDetail.history.thenRole', { role })),
    ].join(', '),
  };
}

export function ReportHistoryCard({ report }: { report: Report }): ReactElement {
  const source = describeReportHistory(useLabelContext(), report);
  return <HistoryCard {...source} pendingEntry={usePendingEntry(report)} />;
}
