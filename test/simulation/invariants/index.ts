import type { Simulation } from '../model/Simulation';
import {
  checkLastWriteWins,
  checkMediaArrivedIntact,
  checkNothingElseArrived,
  checkPhonesMatchServer,
  checkReportsArrivedOnce,
  checkUpdatesArrivedInOrder,
  checkUpdatesArrivedOnce,
} from './deliveryInvariants';
import {
  checkDraftFilesExist,
  checkNoUnexpectedErrors,
  checkOneItemInFlight,
  checkQueuedReportsAreVisible,
  checkSavedDraftsAreIntact,
  checkUnsentWorkIsStored,
} from './phoneInvariants';
import { loadServerState } from './serverState';

/** Hold after every event, faults and restarts included. */
const CONTINUOUS_INVARIANTS = [
  checkNoUnexpectedErrors,
  checkOneItemInFlight,
  checkQueuedReportsAreVisible,
  checkUnsentWorkIsStored,
  checkSavedDraftsAreIntact,
  checkDraftFilesExist,
];

/** Hold once the faults have stopped and the queues have drained. */
const FINAL_INVARIANTS = [
  checkReportsArrivedOnce,
  checkUpdatesArrivedOnce,
  checkUpdatesArrivedInOrder,
  checkLastWriteWins,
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

export async function checkFinalInvariants(simulation: Simulation): Promise<void> {
  const serverState = await loadServerState(simulation.tenant, 'office');
  for (const checkInvariant of FINAL_INVARIANTS) {
    try {
      await checkInvariant(simulation, serverState);
    } catch (error) {
      throw new InvariantError(checkInvariant.name, error);
    }
  }
}
