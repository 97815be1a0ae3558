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

/** Starts `task` without waiting for it. The record takes no other command until it ends. */
export function startRecordTask(
  { simulation, phone }: PhoneContext,
  recordId: string,
  task: Promise<void>,
): void {
  const { busyRecordIds } = phone.process;
  busyRecordIds.add(recordId);
  simulation.startTask(task.finally(() => busyRecordIds.delete(recordId)));
}

const commandFaultArbitrary = fc.oneof(
  { withCrossShrink: true },
  fc.constant(null),
  fc.constantFrom('write_failure', 'removal_failure'),
  fc.constantFrom('late_duplicate', 'response_lost', 'refusal_400', 'kill_after_effect'),
);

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
    const recordIds = options.listRecordIds(context).filter((id) => !busyRecordIds.has(id));
    const recordId = recordIds[values.recordIndex % recordIds.length];
    if (!recordId) return false;
    if (values.fault) {
      const callName = CALL_NAMES_BY_FAULT[values.fault][0]!;
      context.phone.faultPlan.addFault({
        fault: values.fault,
        callName,
        skipCount: 0,
        hitCount: 1,
      });
    }
    startRecordTask(context, recordId, run(context, recordId, values));
    return true;
  });
}
