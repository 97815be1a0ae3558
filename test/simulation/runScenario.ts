import { setImmediate } from 'node:timers/promises';
import { FakeClock } from '../../dev/fakes/runtime';
import type { SimulationBackend } from './backends/SimulationBackend';
import { countOutcomes } from './countOutcomes';
import { createInitialRecords } from './initialRecords';
import { checkFinalInvariants } from './invariants';
import { loadServerState } from './invariants/serverState';
import { moveIntervalsToClock } from './model/clockIntervals';
import { Simulation } from './model/Simulation';
import type { Statistics } from './model/Statistics';
import { recoverFromFaults } from './recovery';
import type { Scenario, Step } from './scenario';

const START_TIME_MS = Date.parse('2027-01-08T09:00:00Z');

/** Shorter than the automatic save's throttle, so that a kill can come before that save. */
const STEP_DURATION_MS = 100;

async function startPhones(simulation: Simulation, { phones }: Scenario): Promise<void> {
  const roles = phones.map(({ role }) => role);
  await createInitialRecords(simulation.tenant, roles);
  for (const role of roles) simulation.startTask(simulation.addPhone().signIn(role));
  await simulation.runEvents();
  for (const phone of simulation.phones) phone.setOnline(!phones[phone.index]!.isOffline);
}

async function runStep(simulation: Simulation, step: Step): Promise<void> {
  const { phones, statistics, clock } = simulation;
  const phone = phones[step.phoneIndex % phones.length]!;
  if (!(await step.command.run({ simulation, phone }))) return;
  statistics.countCommand(step.command.name);
  await simulation.runEvents(step.eventCount, step.eventOrder);
  clock.advanceTime(STEP_DURATION_MS);
}

/** Runs `scenario` in a new tenant, and throws at the first violated invariant. */
export async function runScenario(
  scenario: Scenario,
  backend: SimulationBackend,
  statistics: Statistics,
): Promise<void> {
  const clock = new FakeClock(START_TIME_MS);
  const simulation = new Simulation(await backend.createTenant(clock), clock, statistics);
  const restoreIntervals = moveIntervalsToClock(clock);
  try {
    await startPhones(simulation, scenario);
    for (const step of scenario.steps) await runStep(simulation, step);
    await recoverFromFaults(simulation);
    const serverState = await loadServerState(simulation.tenant, 'office');
    await checkFinalInvariants(simulation, serverState);
    countOutcomes(simulation, serverState);
  } finally {
    for (const phone of simulation.phones) phone.killApp();
    await setImmediate();
    restoreIntervals();
  }
}
