import type { Inspection } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonSheet } from '../../../components';
import { useTerms } from '../../../i18n';
import { cancelInspection } from '../../../store';

interface CancelSheetProps {
  inspection: Inspection;
  onClose: () => void;
}

export function CancelSheet({ inspection, onClose }: CancelSheetProps): ReactElement {
  const { t } = useTranslation();
  const { getTerm, getInlineTerm } = useTerms();
  const inlineTerms = { inspection: getInlineTerm('inspection') };
  return (
    <ReasonSheet
      title={t('inspections.cancel.label', inlineTerms)}
      message={t('inspections.cancel.message')}
      confirmLabel={t('inspections.cancel.confirm', inlineTerms)}
      confirmVariant="danger"
      successTitle={t('inspections.cancel.done', { inspection: getTerm('inspection') })}
      buildCommand={(reason) => cancelInspection(inspection, reason)}
      onClose={onClose}
    />
  );
}
