import assert from 'node:assert/strict';
import type { Role } from '@toeboard/shared';
import { requestSync, retryRecordItems, selectQueueItems } from '../../apps/mobile/src/store';
import { isItemRefused } from '../../apps/mobile/src/sync/retryPolicy';
import type { SimulatedPhone } from './model/SimulatedPhone';
import type { Simulation } from './model/Simulation';
import { resolveFailedRecords } from './failedItems';

const LONGEST_BACK_OFF_MS = 30 * 60_000;

async function waitForLongestBackOff(simulation: Simulation): Promise<void> {
  await simulation.runEvents();
  simulation.clock.advanceTime(LONGEST_BACK_OFF_MS);
  await simulation.runEvents();
}

async function syncNow(simulation: Simulation, phone: SimulatedPhone): Promise<void> {
  phone.getSession()?.store.dispatch(requestSync());
  await simulation.runEvents();
}

async function signInIfRequired(simulation: Simulation, phone: SimulatedPhone, role: Role) {
  if (phone.isSignInRequired()) simulation.startTask(phone.signIn(role));
  await simulation.runEvents();
}

/** Only a refusal needs the user. Every other item must go without a restart or Sync now. */
async function drainQueue(simulation: Simulation, phone: SimulatedPhone, role: Role) {
  await signInIfRequired(simulation, phone, role);
  const { store } = phone.getSession()!;
  for (const item of selectQueueItems(store.getState()).filter(isItemRefused)) {
    store.dispatch(retryRecordItems(item.record_id));
  }
  await waitForLongestBackOff(simulation);
  // The session may have been revoked since the phone's previous request.
  await signInIfRequired(simulation, phone, role);
  await resolveFailedRecords(simulation, phone.getSession()!.store);
  const items = selectQueueItems(phone.getSession()!.store.getState());
  assert(items.length === 0, `the queue did not drain: ${JSON.stringify(items)}`);
}

async function drainEveryUserQueue(simulation: Simulation, phone: SimulatedPhone) {
  const currentRole = phone.getSession()?.store.getState().session.user.role;
  if (currentRole) await drainQueue(simulation, phone, currentRole);
  for (const role of [...phone.usedRoles].filter((usedRole) => usedRole !== currentRole)) {
    await phone.revokeSession();
    await syncNow(simulation, phone);
    await drainQueue(simulation, phone, role);
  }
}

async function refreshRecords(simulation: Simulation, phone: SimulatedPhone) {
  const { role } = phone.getSession()!.store.getState().session.user;
  await syncNow(simulation, phone);
  await signInIfRequired(simulation, phone, role);
}

/** Stops the faults, lets each user's queue drain on each phone, and refreshes the phones. */
export async function recoverFromFaults(simulation: Simulation): Promise<void> {
  const { phones, network } = simulation;
  for (const phone of phones) {
    phone.faultPlan.clearFaults();
    phone.setOnline(true);
  }
  await waitForLongestBackOff(simulation);
  for (const phone of phones) await drainEveryUserQueue(simulation, phone);
  await network.deliverLateRequests();
  for (const phone of phones) await refreshRecords(simulation, phone);
}
