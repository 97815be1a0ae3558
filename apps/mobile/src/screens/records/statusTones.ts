import type { ActionStatus, InspectionStatus, ReportStatus } from '@toeboard/shared';
import type { Tone } from '../../theme';

export const TONE_BY_STATUS: Record<ReportStatus | ActionStatus | InspectionStatus, Tone> = {
  draft: 'neutral',
  submitted: 'info',
  in_review: 'warning',
  approved: 'success',
  rejected: 'danger',
  closed: 'neutral',
  open: 'info',
  done_pending_verification: 'warning',
  reopened: 'accent',
  planned: 'info',
  in_progress: 'warning',
  overdue: 'danger',
  completed: 'success',
  cancelled: 'neutral',
};
