import fc from 'fast-check';
import type { RootState } from '../../../apps/mobile/src/store';
import { CALL_NAMES_BY_FAULT, type PlannedFaultName } from '../model/faults';
import type { Ledger } from '../model/Ledger';
import type { PhoneSession, SimulatedPhone } from '../model/SimulatedPhone';
import type { Simulation } from '../model/Simulation';

export interface PhoneContext {
  simulation: Simulation;
  phone: SimulatedPhone;
}

export interface SessionContext extends PhoneContext, PhoneSession {
  ledger: Ledger;
  /** The state when the command starts. */
  state: RootState;
}

/** False means that the command does not apply in the current state, and did nothing. */
type CommandResult = boolean | Promise<boolean>;

export interface Command {
  name: string;
  parameters: object;
  run: (context: PhoneContext) => CommandResult;
}

/** An argument of `fc.oneof`. */
export type CommandGenerator = fc.WeightedArbitrary<Command>;

interface CommandOptions<Parameters> {
  name: string;
  /** The command's frequency relative to the others. */
  weight: number;
  parameters: { [Name in keyof Parameters]: fc.Arbitrary<Parameters[Name]> };
}

export function defineCommand<Parameters extends object>(
  { name, weight, parameters }: CommandOptions<Parameters>,
  run: (context: PhoneContext, parameters: Parameters) => CommandResult,
): CommandGenerator {
  const arbitrary = fc.record(parameters).map((values): Command => ({
    name,
    parameters: values,
    run: (context) => run(context, values as Parameters),
  }));
  return { weight, arbitrary };
}

/** Defines a command that needs a signed-in user. */
export function defineSessionCommand<Parameters extends object>(
  options: CommandOptions<Parameters>,
  run: (context: SessionContext, parameters: Parameters) => CommandResult,
): CommandGenerator {
  return defineCommand(options, (context, parameters) => {
    const session = context.phone.getSession();
    if (!session) return false;
    const { ledger } = context.simulation;
    return run({ ...context, ...session, ledger, state: session.store.getState() }, parameters);
  });
}

/** Discarding a report rewrites its actions' items, so they count as one record. */
function getBusyId({ simulation }: PhoneContext, recordId: string): string {
  return simulation.ledger.reportIdByActionId.get(recordId) ?? recordId;
}

/** Starts `task` without waiting for it. The record takes no other command until it ends. */
export function startRecordTask(
  context: PhoneContext,
  recordId: string,
  task: Promise<void>,
): void {
  const { busyRecordIds } = context.phone.process;
  const busyId = getBusyId(context, recordId);
  busyRecordIds.add(busyId);
  context.simulation.startTask(task.finally(() => busyRecordIds.delete(busyId)));
}

export const commandFaultArbitrary = fc.oneof(
  { withCrossShrink: true },
  fc.constant(null),
  fc.constantFrom('write_failure', 'removal_failure'),
  fc.constantFrom('late_duplicate', 'response_lost', 'status_400', 'kill_after_effect'),
);

export function planCommandFault({ phone }: PhoneContext, fault: PlannedFaultName | null): void {
  if (!fault) return;
  const callName = CALL_NAMES_BY_FAULT[fault][0]!;
  phone.faultPlan.addFault({ fault, callName, skipCount: 0, hitCount: 1 });
}

/**
 * Defines a command on one of the records or drafts that `listRecordIds` offers. Most start with a
 * fault of their own planned, because an independent fault rarely meets a short command.
 */
export function defineRecordCommand<Parameters extends object>(
  options: CommandOptions<Parameters> & { listRecordIds: (context: SessionContext) => string[] },
  run: (context: SessionContext, recordId: string, parameters: Parameters) => Promise<void>,
): CommandGenerator {
  type AllParameters = Parameters & { recordIndex: number; fault: PlannedFaultName | null };
  const parameters = {
    ...options.parameters,
    recordIndex: fc.nat(3),
    fault: commandFaultArbitrary,
  };
  const allOptions = { ...options, parameters } as CommandOptions<AllParameters>;
  return defineSessionCommand(allOptions, (context, values) => {
    const { busyRecordIds } = context.phone.process;
    const recordIds = options
      .listRecordIds(context)
      .filter((id) => !busyRecordIds.has(getBusyId(context, id)));
    const recordId = recordIds[values.recordIndex % recordIds.length];
    if (!recordId) return false;
    planCommandFault(context, values.fault);
    startRecordTask(context, recordId, run(context, recordId, values));
    return true;
  });
}
