import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks';
import { joinDetails, useFormatters } from '../../i18n';
import { isAdHocRun, selectRunConflict, type InspectionRunDraft } from '../../store';
import { RecordCard } from '../records/RecordCard';
import { CardProgress } from './CardProgress';
import { InspectionStatusChip } from './InspectionStatusChip';
import { useInspectionNames } from './useInspectionNames';

export function RunCard({ run }: { run: InspectionRunDraft }): ReactElement {
  const { t } = useTranslation();
  const { formatTimeOrDate } = useFormatters();
  const navigation = useNavigation();
  const { checklistName, siteName } = useInspectionNames(run);
  const conflict = useAppSelector((state) => selectRunConflict(state, run.id));
  return (
    <RecordCard
      kind="inspection"
      title={checklistName}
      details={joinDetails([
        siteName,
        isAdHocRun(run) && t('inspections.adHoc'),
        conflict ? t(`inspections.conflictLabel.${conflict}`) : formatTimeOrDate(run.updated_at),
      ])}
      chips={<InspectionStatusChip status="in_progress" />}
      trailing={<CardProgress runId={run.id} />}
      onPress={() => navigation.navigate('InspectionRun', { draftId: run.id })}
    />
  );
}
