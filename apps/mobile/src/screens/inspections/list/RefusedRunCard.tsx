import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../../components';
import { joinDetails } from '../../../i18n';
import type { RefusedRun } from '../../../store';
import { RecordCard } from '../../records/RecordCard';
import { useInspectionNames } from '../useInspectionNames';

export function RefusedRunCard({ refusedRun }: { refusedRun: RefusedRun }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { result, conflict } = refusedRun;
  const { checklistName, siteName } = useInspectionNames(result);
  return (
    <RecordCard
      kind="inspection"
      title={checklistName}
      details={joinDetails([siteName, t(`inspections.conflictLabel.${conflict}`)])}
      chips={<StatusChip tone="danger" label={t('inspections.list.notSent')} />}
      onPress={() => navigation.navigate('InspectionDetail', { inspectionId: result.id })}
    />
  );
}
