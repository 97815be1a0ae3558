import {
  canEditReport,
  canRaiseAction,
  canTransition,
  isReviewer,
  LIMITS,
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
  const canResubmit = isTransitionAllowed('resubmit');
  const hasFreeMediaSlot = report.media.length < LIMITS.mediaPerParent;

  return {
    canApprove: isTransitionAllowed('approve'),
    canReject: isTransitionAllowed('reject'),
    canResubmit,
    canClose: isTransitionAllowed('close'),
    canSetSeverity: isEditAllowed('severity'),
    // The author of a rejected report changes answers and media in Edit and resubmit.
    canCorrectAnswers: isEditAllowed('answers') && isReviewer(user.role),
    canAddMedia: isEditAllowed('add_media') && !canResubmit && hasFreeMediaSlot,
    canRaise: isWritable && report.status !== 'closed' && canRaiseAction(user, 'report'),
  };
}
