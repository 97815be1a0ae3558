import { useNavigation } from '@react-navigation/native';
import type { Report } from '@toeboard/shared';
import { useState, type ReactElement } from 'react';
import { DoubleTapGuard, Screen } from '../../../components';
import { useAppDispatch, useAppSelector, usePullToRefresh } from '../../../hooks';
import { getSeverityLevels, selectHasRefusedWrite, startReportMediaDraft } from '../../../store';
import { LinkedActionsCard, useRaiseAction } from '../../actions';
import { useSeverity } from '../../records/useSeverity';
import { SeverityCard } from '../severity/SeverityCard';
import { DetailsCard } from './DetailsCard';
import { RejectSheet } from './RejectSheet';
import { hasFooterButtons, ReportButtons } from './ReportButtons';
import { ReportHistoryCard } from './ReportHistoryCard';
import { ReportSeveritySheet } from './ReportSeveritySheet';
import { ReportSummaryCard } from './ReportSummaryCard';
import { useReportPermissions } from './useReportPermissions';

interface ReportDetailProps {
  report: Report;
  header: ReactElement;
}

export function ReportDetail({ report, header }: ReportDetailProps): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const refreshControl = usePullToRefresh();
  const raiseAction = useRaiseAction();
  const permissions = useReportPermissions(report);
  const hasRefusedWrite = useAppSelector((state) => selectHasRefusedWrite(state, report.id));
  const severity = useSeverity(report);
  const levels = getSeverityLevels(report);
  const [openSheet, setOpenSheet] = useState<'severity' | 'reject' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function openMediaForm(): void {
    navigation.navigate('ReportMedia', { draftId: dispatch(startReportMediaDraft(report.id)) });
  }

  function openActionForm(): void {
    raiseAction({ sourceType: 'report', sourceId: report.id, siteId: report.site_id });
  }

  function openAnswersForm(): void {
    navigation.navigate('ReportAnswers', { reportId: report.id });
  }

  const footer = (
    <DoubleTapGuard contentKey={`${report.status_version}:${openSheet}`}>
      <ReportButtons
        report={report}
        permissions={permissions}
        onReject={() => setOpenSheet('reject')}
      />
    </DoubleTapGuard>
  );

  return (
    <>
      <Screen
        // A refusal scrolls back to the top, where its notice is.
        key={String(hasRefusedWrite)}
        header={header}
        footer={hasFooterButtons(permissions) ? footer : undefined}
        refreshControl={refreshControl}
      >
        <ReportSummaryCard
          report={report}
          onAddMedia={permissions.canAddMedia ? openMediaForm : undefined}
        />
        <SeverityCard
          rating={severity && levels && { ...severity, ...levels }}
          onPress={permissions.canSetSeverity ? () => setOpenSheet('severity') : undefined}
        />
        <LinkedActionsCard
          sourceId={report.id}
          onRaiseAction={permissions.canRaise ? openActionForm : undefined}
        />
        <DetailsCard
          report={report}
          onCorrect={permissions.canCorrectAnswers ? openAnswersForm : undefined}
        />
        <ReportHistoryCard report={report} />
      </Screen>
      {openSheet === 'severity' && <ReportSeveritySheet report={report} onClose={closeSheet} />}
      {openSheet === 'reject' && <RejectSheet report={report} onClose={closeSheet} />}
    </>
  );
}
