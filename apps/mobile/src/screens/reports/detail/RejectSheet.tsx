import type { Report } from '@toeboard/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonSheet } from '../../../components';
import { enqueueTransition } from '../../../store';

interface RejectSheetProps {
  report: Report;
  onClose: () => void;
}

export function RejectSheet({ report, onClose }: RejectSheetProps): ReactElement {
  const { t } = useTranslation();
  // The report can change while the user types. The reason applies to the version that they read.
  const [initialVersion] = useState(report.status_version);
  return (
    <ReasonSheet
      title={t('reportDetail.reject.title')}
      message={t('reportDetail.reject.message')}
      confirmLabel={t('reportDetail.reject.confirm')}
      confirmVariant="danger"
      successTitle={t('reportDetail.history.reject')}
      buildCommand={(reason) =>
        enqueueTransition(report.id, {
          table: 'reports',
          transition: 'reject',
          reason,
          status_version: initialVersion,
        })
      }
      onClose={onClose}
    />
  );
}
