import {
  classifyReportEdit,
  isAwaitingApprovalBy,
  type FieldChange,
  type Report,
  type StatusEvent,
} from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconAppearance } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { useTerms } from '../../../i18n';
import { selectUser } from '../../../store';
import { HistoryCard, type EventDescription, type PendingEntry } from '../../history';
import { useDescribeReportField } from './useDescribeReportField';

const KNOWN_TRANSITIONS = ['submit', 'resubmit', 'approve', 'reject', 'close'] as const;

const REJECTED: IconAppearance = { icon: 'close-circle', tone: 'danger' };

/** The server writes the submit event, so a report that it has not received has none yet. */
function listEvents({ id, status, status_events, author_id, created_at }: Report): StatusEvent[] {
  if (status_events.length > 0) return status_events;
  return [
    {
      id,
      record_type: 'reports',
      record_id: id,
      transition: 'submit',
      from_status: null,
      to_status: status,
      actor_id: author_id,
      reason: null,
      at: created_at,
      received_at: created_at,
    },
  ];
}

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
  const { t } = useTranslation();
  const describeField = useDescribeReportField(report);
  const pendingEntry = usePendingEntry(report);

  function describeEvent(event: StatusEvent): EventDescription | undefined {
    const transition = KNOWN_TRANSITIONS.find((name) => name === event.transition);
    if (!transition) return undefined;
    return {
      title: t(`reportDetail.history.${transition}`),
      appearance: transition === 'reject' ? REJECTED : undefined,
    };
  }

  function getEditTitle(changes: FieldChange[]): string | undefined {
    const [edit, ...otherEdits] = new Set(changes.map(classifyReportEdit));
    if (!edit || edit === 'content' || otherEdits.length > 0) return undefined;
    return t(`reportDetail.history.edits.${edit}`);
  }

  return (
    <HistoryCard
      record={{ ...report, status_events: listEvents(report) }}
      describeEvent={describeEvent}
      describeField={describeField}
      getEditTitle={getEditTitle}
      pendingEntry={pendingEntry}
    />
  );
}
