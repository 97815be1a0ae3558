import { useNavigation } from '@react-navigation/native';
import { canEditInspection, type Inspection } from '@toeboard/shared';
import { useAppStore } from '../../hooks';
import { selectUnfinishedRun, selectUser } from '../../store';

/** Returns a function that opens an inspection, or its run if continuing is all the user can do. */
export function useOpenInspection(): (inspection: Inspection) => void {
  const navigation = useNavigation();
  const store = useAppStore();
  return function openInspection(inspection) {
    const run = selectUnfinishedRun(store.getState(), inspection.id);
    const canEdit = canEditInspection(selectUser(store.getState()), inspection);
    if (run && inspection.status === 'planned' && !canEdit) {
      navigation.navigate('InspectionRun', { draftId: run.id });
    } else {
      navigation.navigate('InspectionDetail', { inspectionId: inspection.id });
    }
  };
}
