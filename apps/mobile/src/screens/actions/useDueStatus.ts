import type { CorrectiveAction } from '@toeboard/shared';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks';
import { useFormatters } from '../../i18n';
import { countOverdueDays } from './countOverdueDays';

interface DueStatus {
  /** "Due tomorrow" or "Due 12 Jan". */
  dueText: string;
  /** "2 days overdue", or null. */
  overdueText: string | null;
}

export function useDueStatus(action: CorrectiveAction): DueStatus {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const count = countOverdueDays(action, useToday());
  return {
    dueText: t('common.due', { date: formatDate(action.due_date, { isInline: true }) }),
    overdueText: count > 0 ? t('common.daysOverdue', { count }) : null,
  };
}
