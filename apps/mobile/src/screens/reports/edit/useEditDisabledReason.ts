import { canEditReport, type ReportEdit } from '@toeboard/shared';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../hooks';
import { selectHasModule, selectHasRefusedWrite, selectReport, selectUser } from '../../../store';

/** Why `edit` cannot be sent now, or undefined. The report can change after its form was started. */
export function useEditDisabledReason(reportId: string, edit: ReportEdit): string | undefined {
  const { t } = useTranslation();
  const user = useAppSelector(selectUser);
  const report = useAppSelector((state) => selectReport(state, reportId));
  const hasReportsModule = useAppSelector((state) => selectHasModule(state, 'reports'));
  const hasRefusedWrite = useAppSelector((state) => selectHasRefusedWrite(state, reportId));

  if (!hasReportsModule) return t('reports.noModule.title');
  if (!report) return t('reportDetail.missing.title');
  if (hasRefusedWrite) return t('reports.disabled.refusedWrite');
  if (canEditReport(user, report, edit)) return undefined;
  return t(report.status === 'closed' ? 'reports.disabled.closed' : 'reports.disabled.forbidden');
}
