import type { MethodName } from '../../../dev/fake-backend';

const WRITE_CALL = 'backend.writeRecord';
const UPLOAD_CALLS = ['backend.uploadMedia', 'backend.uploadMediaResumable'];

/** The calls that send a queue item. */
export const QUEUE_CALLS = [WRITE_CALL, ...UPLOAD_CALLS];

const BACKEND_CALLS = [
  ...QUEUE_CALLS,
  'backend.getWorkingSet',
  'backend.getManifest',
  'backend.getConfig',
  'backend.refreshSession',
  'backend.checkHealth',
];

const STORAGE_WRITE_CALLS = [
  'durableStore.multiSet',
  'cacheStore.multiSet',
  'files.importFile',
  'secureStore.setItem',
];

const STORAGE_REMOVAL_CALLS = [
  'durableStore.multiRemove',
  'files.deleteFile',
  'secureStore.removeItem',
];

const ALL_CALLS = [...BACKEND_CALLS, ...STORAGE_WRITE_CALLS, ...STORAGE_REMOVAL_CALLS];

/** Each fault, and the calls that it can hit. The first call writes a record or the queue. */
export const CALL_NAMES_BY_FAULT = {
  request_lost: BACKEND_CALLS,
  response_lost: BACKEND_CALLS,
  duplicate: QUEUE_CALLS,
  /** The request succeeds, and arrives again at a later `deliverLateRequests` command. */
  late_duplicate: QUEUE_CALLS,
  /** The request times out, and arrives at a later `deliverLateRequests` command. */
  late_request: QUEUE_CALLS,
  status_401: BACKEND_CALLS,
  status_429: BACKEND_CALLS,
  status_503: BACKEND_CALLS,
  status_400: QUEUE_CALLS,
  portal_html: BACKEND_CALLS,
  upload_cut: UPLOAD_CALLS,
  write_failure: STORAGE_WRITE_CALLS,
  removal_failure: STORAGE_REMOVAL_CALLS,
  delay_before_effect: ALL_CALLS,
  delay_after_effect: ALL_CALLS,
  kill_before_effect: ALL_CALLS,
  kill_after_effect: ALL_CALLS,
};

export type PlannedFaultName = keyof typeof CALL_NAMES_BY_FAULT;
export type FaultName = PlannedFaultName | 'offline';

export const FAULT_NAMES = Object.keys(CALL_NAMES_BY_FAULT) as PlannedFaultName[];

export interface PlannedFault {
  fault: PlannedFaultName;
  callName: string;
  /** The number of calls that pass before the fault applies. */
  skipCount: number;
  /** The number of consecutive calls that it hits. */
  hitCount: number;
}

/** Upserts and transitions share a name, so a command's fault hits whichever of them it sends. */
export function getBackendCallName(methodName: MethodName): string {
  const isWrite = methodName === 'upsertRecord' || methodName === 'transitionRecord';
  return isWrite ? WRITE_CALL : `backend.${methodName}`;
}

export class InjectedStorageError extends Error {}

/** The faults that await one phone's future calls. */
export class FaultPlan {
  /** While true, every request is lost. */
  isOffline = false;
  private readonly faultsByCallName = new Map<string, (FaultName | undefined)[]>();

  addFault({ fault, callName, skipCount, hitCount }: PlannedFault): void {
    this.faultsByCallName.set(callName, [
      ...(this.faultsByCallName.get(callName) ?? []),
      ...Array<undefined>(skipCount),
      ...Array<FaultName>(hitCount).fill(fault),
    ]);
  }

  takeFault(callName: string): FaultName | undefined {
    if (this.isOffline && callName.startsWith('backend.')) return 'offline';
    return this.faultsByCallName.get(callName)?.shift();
  }

  clearFaults(): void {
    this.faultsByCallName.clear();
  }
}
