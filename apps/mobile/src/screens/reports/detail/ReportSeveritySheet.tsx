import type { Report } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector, useQueueCommand } from '../../../hooks';
import {
  enqueueUpdate,
  getSeverityLevels,
  selectConfig,
  type SeverityLevels,
} from '../../../store';
import { SeveritySheet } from '../severity/SeveritySheet';

interface ReportSeveritySheetProps {
  report: Report;
  onClose: () => void;
}

export function ReportSeveritySheet({
  report,
  onClose,
}: ReportSeveritySheetProps): ReactElement | null {
  const { t } = useTranslation();
  const config = useAppSelector(selectConfig);
  const { runCommand, failureMessage } = useQueueCommand();

  async function saveLevels(levels: SeverityLevels): Promise<void> {
    const isUnchanged =
      levels.likelihood === report.likelihood && levels.consequence === report.consequence;
    if (isUnchanged) return onClose();
    const command = enqueueUpdate({ table: 'reports', id: report.id, fields: levels });
    if (await runCommand(command, t('reportDetail.history.edits.severity'))) onClose();
  }

  if (!config) return null;
  return (
    <SeveritySheet
      matrix={config.severity_matrix}
      initialLevels={getSeverityLevels(report)}
      failureMessage={failureMessage}
      onSave={(levels) => void saveLevels(levels)}
      onClose={onClose}
    />
  );
}
