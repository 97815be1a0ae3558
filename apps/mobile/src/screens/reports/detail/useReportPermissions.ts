import {
  canEditReport,
  canRaiseAction,
  canTransition,
  isReviewer,
  REPORT_TRANSITIONS,
  type Report,
  type ReportEdit,
  type ReportTransition,
} from '@toeboard/shared';
import { useAppSelector } from '../../../hooks';
import { selectHasModule, selectHasRefusedWrite, selectUser } from '../../../store';

export interface ReportPermissions {
  canApprove: boolean;
  canReject: boolean;
  canResubmit: boolean;
  /** Ignores open actions, which only disable the button. */
  canClose: boolean;
  canSetSeverity: boolean;
  canCorrectAnswers: boolean;
  canAddMedia: boolean;
  canRaise: boolean;
}

/** What Report detail offers the signed-in user. */
export function useReportPermissions(report: Report): ReportPermissions {
  const user = useAppSelector(selectUser);
  const isWritable = useAppSelector(
    (state) => selectHasModule(state, 'reports') && !selectHasRefusedWrite(state, report.id),
  );
  const isEditAllowed = (edit: ReportEdit): boolean =>
    isWritable && canEditReport(user, report, edit);
  const isTransitionAllowed = (transition: ReportTransition['transition']): boolean =>
    isWritable && canTransition(user, report, REPORT_TRANSITIONS[transition]);

  return {
    canApprove: isTransitionAllowed('approve'),
    canReject: isTransitionAllowed('reject'),
    canResubmit: isTransitionAllowed('resubmit'),
    canClose: isTransitionAllowed('close'),
    canSetSeverity: isEditAllowed('severity'),
    // The author changes answers in Edit and resubmit.
    canCorrectAnswers: isEditAllowed('answers') && isReviewer(user.role),
    canAddMedia: isEditAllowed('add_media'),
    canRaise: isWritable && report.status !== 'closed' && canRaiseAction(user, 'report'),
  };
}
