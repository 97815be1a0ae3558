import { formatReference, type Inspection } from '@toeboard/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Button, DoubleTapGuard, Screen, ScreenHeader } from '../../../components';
import { useAppSelector, usePullToRefresh } from '../../../hooks';
import { useTerms } from '../../../i18n';
import type { RootStackScreenProps } from '../../../navigation/types';
import { selectInspection, selectRefusedRun } from '../../../store';
import { SharePdfButton } from '../../sharing/SharePdfButton';
import { CancelSheet } from '../sheets/CancelSheet';
import { EditScheduleSheet, type EditOperation } from '../sheets/EditScheduleSheet';
import { ChecklistPreviewCard } from './ChecklistPreviewCard';
import { ConflictingRunNotice } from './ConflictingRunNotice';
import { InspectionButtons } from './InspectionButtons';
import { InspectionHistoryCard } from './InspectionHistoryCard';
import { selectInspectionOperations } from './inspectionOperations';
import { InspectionResult } from './InspectionResult';
import { InspectionSummaryCard } from './InspectionSummaryCard';
import { MissingInspection } from './MissingInspection';
import { RefusedRunSummaryCard } from './RefusedRunSummaryCard';

interface OpenSheet {
  operation: EditOperation | 'cancel';
  /** As it was when the sheet opened, so that a colleague's later change counts as a conflict. */
  inspection: Inspection;
}

export function InspectionDetailScreen({
  navigation,
  route,
}: RootStackScreenProps<'InspectionDetail'>): ReactElement {
  const { inspectionId } = route.params;
  const { t } = useTranslation();
  const { getTerm, getInlineTerm } = useTerms();
  const refreshControl = usePullToRefresh();
  const inspection = useAppSelector((state) => selectInspection(state, inspectionId));
  const refusedResult = useAppSelector((state) => selectRefusedRun(state, inspectionId)?.result);
  const operations = useAppSelector(
    (state) => selectInspectionOperations(state, inspectionId),
    shallowEqual,
  );
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const result = refusedResult ?? (inspection?.status === 'completed' ? inspection : undefined);

  function openSheet(operation: OpenSheet['operation']): void {
    if (inspection) setSheet({ operation, inspection });
  }

  function renderContent(): ReactElement {
    const summary = (
      <>
        <ConflictingRunNotice inspectionId={inspectionId} />
        {refusedResult && <RefusedRunSummaryCard result={refusedResult} />}
        {!refusedResult && inspection && <InspectionSummaryCard inspection={inspection} />}
      </>
    );
    const history = inspection && <InspectionHistoryCard inspection={inspection} />;
    if (result) return <InspectionResult inspection={result} header={summary} footer={history} />;
    return (
      <>
        {summary}
        {inspection?.status === 'planned' && <ChecklistPreviewCard inspection={inspection} />}
        {history}
        {operations.canCancel && (
          <Button
            isCompact
            variant="danger"
            label={t('inspections.cancel.label', { inspection: getInlineTerm('inspection') })}
            onPress={() => openSheet('cancel')}
          />
        )}
        {!inspection && <MissingInspection inspectionId={inspectionId} />}
      </>
    );
  }

  function renderSheet({ operation, inspection: target }: OpenSheet): ReactElement {
    const sheetProps = { inspection: target, onClose: () => setSheet(null) };
    if (operation === 'cancel') return <CancelSheet {...sheetProps} />;
    return <EditScheduleSheet {...sheetProps} operation={operation} />;
  }

  const title = t('inspections.detail.title', {
    inspection: getTerm('inspection'),
    reference: formatReference(inspectionId),
  });
  const shareButton = result && !refusedResult && <SharePdfButton recordId={inspectionId} />;
  const footer = (
    <DoubleTapGuard contentKey={sheet?.operation ?? ''}>
      <InspectionButtons inspectionId={inspectionId} operations={operations} onEdit={openSheet} />
    </DoubleTapGuard>
  );

  return (
    <>
      <Screen
        header={<ScreenHeader title={title} onBack={navigation.goBack} trailing={shareButton} />}
        footer={operations.runOperation || operations.canEdit ? footer : undefined}
        isScrollable={result === undefined}
        refreshControl={refreshControl}
      >
        {renderContent()}
      </Screen>
      {sheet && renderSheet(sheet)}
    </>
  );
}
