import { useNavigation } from '@react-navigation/native';
import type { Report } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../../components';
import { useAppDispatch, useQueueCommand } from '../../../hooks';
import { useTerms } from '../../../i18n';
import { enqueueTransition, startReportEditDraft } from '../../../store';
import { useCloseDisabledReason } from './useCloseDisabledReason';
import type { ReportPermissions } from './useReportPermissions';

interface ReportButtonsProps {
  report: Report;
  permissions: ReportPermissions;
  onReject: () => void;
}

export function hasFooterButtons(permissions: ReportPermissions): boolean {
  const { canApprove, canReject, canResubmit, canClose } = permissions;
  return canApprove || canReject || canResubmit || canClose;
}

export function ReportButtons({ report, permissions, onReject }: ReportButtonsProps): ReactElement {
  const { id, status_version } = report;
  const { t } = useTranslation();
  const { getInlineTerm } = useTerms();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { runCommand, isRunning } = useQueueCommand();
  const closeDisabledReason = useCloseDisabledReason(id);

  function getSuccessTitle(transition: 'approve' | 'close'): string {
    const nextRole = report.approval_chain[report.approval_step + 1];
    if (transition === 'approve' && nextRole) {
      return t('reportDetail.approvedStep', { role: getInlineTerm(nextRole) });
    }
    return t(`reportDetail.history.${transition}`);
  }

  function runTransition(transition: 'approve' | 'close'): void {
    const command = enqueueTransition(id, { table: 'reports', transition, status_version });
    void runCommand(command, getSuccessTitle(transition));
  }

  function openEditForm(): void {
    navigation.navigate('ReportForm', { draftId: dispatch(startReportEditDraft(report)) });
  }

  // The key cancels a press that began before another user's transition arrived.
  return (
    <ButtonRow key={status_version}>
      {permissions.canReject && (
        <Button variant="danger" label={t('reportDetail.footer.reject')} onPress={onReject} />
      )}
      {permissions.canApprove && (
        <Button
          icon="checkmark"
          label={t('reportDetail.footer.approve')}
          isLoading={isRunning}
          onPress={() => runTransition('approve')}
        />
      )}
      {permissions.canClose && (
        <Button
          icon="checkmark-done"
          label={t('reportDetail.footer.close')}
          isLoading={isRunning}
          disabledReason={closeDisabledReason}
          onPress={() => runTransition('close')}
        />
      )}
      {permissions.canResubmit && (
        <Button
          icon="create-outline"
          label={t('reportDetail.footer.resubmit')}
          onPress={openEditForm}
        />
      )}
    </ButtonRow>
  );
}
