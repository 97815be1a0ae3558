import { canTransition, INSPECTION_TRANSITIONS, type Inspection } from '@toeboard/shared';
import { isAdHocRun, type InspectionRunDraft } from '../drafts';
import type { RootState } from '../rootReducer';
import { selectIsDraftSubmitted } from './draftSelectors';
import { selectRun, selectUnfinishedRun } from './inspectionRunSelectors';
import { selectInspection } from './recordSelectors';
import { selectUser } from './sessionSelectors';

/** Why a run can no longer complete the inspection that it was started on. */
export type RunConflict = 'reassigned' | 'cancelled' | 'completed';

/** A worker stops receiving an inspection once it is reassigned, so `inspection` can be missing. */
export function classifyRunConflict(inspection: Inspection | undefined): RunConflict {
  const status = inspection?.status;
  return status === 'cancelled' || status === 'completed' ? status : 'reassigned';
}

export function selectRunConflict(state: RootState, runId: string): RunConflict | null {
  const run = selectRun(state, runId);
  if (!run || isAdHocRun(run)) return null;
  // Between queueing a run and deleting its draft, the inspection is completed by this very run.
  if (selectIsDraftSubmitted(state, runId)) return null;
  const inspection = selectInspection(state, run.record_id);
  // The cache can lose a row without a trace, so only a refresh proves that the server withdrew it.
  // Until then the run is sent as planned, and the server refuses it if it has to.
  const isAbsenceConfirmed =
    run.is_inspection_unlisted || state.refresh.lastOutcome === 'succeeded';
  if (!inspection && !isAbsenceConfirmed) return null;
  const canComplete =
    inspection && canTransition(selectUser(state), inspection, INSPECTION_TRANSITIONS.complete);
  return canComplete ? null : classifyRunConflict(inspection);
}

/** The inspection's unfinished run, provided that finishing it would complete the inspection. */
export function selectOpenRun(
  state: RootState,
  inspectionId: string,
): InspectionRunDraft | undefined {
  const run = selectUnfinishedRun(state, inspectionId);
  return run && selectRunConflict(state, run.id) === null ? run : undefined;
}
