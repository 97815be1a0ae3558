import { isAwaitingApprovalBy, type Report, type StatusEvent } from '@toeboard/shared';
import { useTranslation } from 'react-i18next';
import type { IconAppearance } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { joinDetails, useFormatters, useTerms } from '../../../i18n';
import { selectUser, selectUsersById } from '../../../store';

export interface HistoryEntry {
  key: string;
  appearance: IconAppearance;
  title: string;
  details: string;
  reason?: string;
}

type HistoryEvent = Pick<StatusEvent, 'id' | 'transition' | 'actor_id' | 'at' | 'reason'>;

const KNOWN_TRANSITIONS = ['submit', 'resubmit', 'approve', 'reject', 'close'] as const;

const COMPLETED: IconAppearance = { icon: 'checkmark-circle', tone: 'success' };
const REJECTED: IconAppearance = { icon: 'close-circle', tone: 'danger' };
const PENDING: IconAppearance = { icon: 'radio-button-on', tone: 'warning' };

/** The server writes the submit event, so a report that it has not received has none yet. */
function listEvents({ id, status_events, author_id, created_at }: Report): HistoryEvent[] {
  if (status_events.length > 0) return status_events;
  return [{ id, transition: 'submit', actor_id: author_id, at: created_at, reason: null }];
}

function useEventEntries(report: Report): HistoryEntry[] {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const usersById = useAppSelector(selectUsersById);
  return listEvents(report).map(({ id, transition, actor_id, at, reason }) => {
    const titleKey = KNOWN_TRANSITIONS.find((name) => name === transition) ?? 'other';
    return {
      key: id,
      appearance: transition === 'reject' ? REJECTED : COMPLETED,
      title: t(`reportDetail.history.${titleKey}`),
      details: joinDetails([actor_id && usersById.get(actor_id)?.name, formatDateTime(at)]),
      reason: reason ?? undefined,
    };
  });
}

function usePendingStep(report: Report): Pick<HistoryEntry, 'title' | 'details'> | null {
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

/** The report's status events, oldest first, then the step that it is waiting for. */
export function useHistoryEntries(report: Report): HistoryEntry[] {
  const entries = useEventEntries(report);
  const pendingStep = usePendingStep(report);
  if (!pendingStep) return entries;
  return [...entries, { ...pendingStep, key: 'pending', appearance: PENDING }];
}
