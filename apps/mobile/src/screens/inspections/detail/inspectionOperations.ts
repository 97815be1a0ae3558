import { canEditInspection, canTransition, INSPECTION_TRANSITIONS } from '@toeboard/shared';
import {
  selectCanSendAsAdHoc,
  selectHasRefusedWrite,
  selectInspection,
  selectUnfinishedRun,
  selectUser,
  type RootState,
} from '../../../store';

export interface InspectionOperations {
  runOperation: 'start' | 'continue' | 'send_as_ad_hoc' | null;
  canEdit: boolean;
  canCancel: boolean;
}

function selectRunOperation(
  state: RootState,
  inspectionId: string,
  canStart: boolean,
): InspectionOperations['runOperation'] {
  if (selectCanSendAsAdHoc(state, inspectionId)) return 'send_as_ad_hoc';
  if (selectUnfinishedRun(state, inspectionId)) return 'continue';
  return canStart ? 'start' : null;
}

/** What the user can do with an inspection. Select it with `shallowEqual`. */
export function selectInspectionOperations(
  state: RootState,
  inspectionId: string,
): InspectionOperations {
  const inspection = selectInspection(state, inspectionId);
  if (!inspection || selectHasRefusedWrite(state, inspectionId)) {
    const runOperation = selectRunOperation(state, inspectionId, false);
    return { runOperation, canEdit: false, canCancel: false };
  }
  const user = selectUser(state);
  const canStart = canTransition(user, inspection, INSPECTION_TRANSITIONS.complete);
  return {
    runOperation: selectRunOperation(state, inspectionId, canStart),
    canEdit: canEditInspection(user, inspection),
    canCancel: canTransition(user, inspection, INSPECTION_TRANSITIONS.cancel),
  };
}
