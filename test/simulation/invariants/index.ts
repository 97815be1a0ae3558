import type { Simulation } from '../model/Simulation';
import {
  checkActionsKeptLinks,
  checkMediaArrivedIntact,
  checkNewRecordsArrived,
  checkNothingElseArrived,
  checkPhonesMatchServer,
} from './deliveryInvariants';
import {
  checkDraftFilesExist,
  checkNoUnexpectedErrors,
  checkOneItemInFlight,
  checkQueuedRecordsAreVisible,
  checkSavedAnswersAreStored,
  checkSavedDraftsAreIntact,
  checkUnsentWorkIsStored,
} from './phoneInvariants';
import type { ServerState } from './serverState';
import {
  checkHistoriesAreLegal,
  checkNoConflictWithOwnRetry,
  checkRunsArrivedIntact,
  checkTransitionsArrivedOnce,
} from './transitionInvariants';
import {
  checkLastWriteWins,
  checkUpdatesArrivedInOrder,
  checkUpdatesArrivedOnce,
} from './updateInvariants';

/** Hold after every event, faults and restarts included. */
const CONTINUOUS_INVARIANTS = [
  checkNoUnexpectedErrors,
  checkOneItemInFlight,
  checkQueuedRecordsAreVisible,
  checkUnsentWorkIsStored,
  checkSavedAnswersAreStored,
  checkSavedDraftsAreIntact,
  checkDraftFilesExist,
];

/** Hold once the faults have stopped and the queues have drained. */
const FINAL_INVARIANTS = [
  checkNewRecordsArrived,
  checkActionsKeptLinks,
  checkUpdatesArrivedOnce,
  checkUpdatesArrivedInOrder,
  checkLastWriteWins,
  checkTransitionsArrivedOnce,
  checkNoConflictWithOwnRetry,
  checkHistoriesAreLegal,
  checkRunsArrivedIntact,
  checkMediaArrivedIntact,
  checkNothingElseArrived,
  checkPhonesMatchServer,
];

export class InvariantError extends Error {
  constructor(invariantName: string, cause: unknown) {
    super(`${invariantName}: ${(cause as Error).message}`, { cause });
  }
}

export function checkContinuousInvariants(simulation: Simulation): void {
  for (const checkInvariant of CONTINUOUS_INVARIANTS) {
    try {
      checkInvariant(simulation);
    } catch (error) {
      throw new InvariantError(checkInvariant.name, error);
    }
  }
}

export async function checkFinalInvariants(
  simulation: Simulation,
  serverState: ServerState,
): Promise<void> {
  for (const checkInvariant of FINAL_INVARIANTS) {
    try {
      await checkInvariant(simulation, serverState);
    } catch (error) {
      throw new InvariantError(checkInvariant.name, error);
    }
  }
}
