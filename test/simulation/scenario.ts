import type { Role } from '@toeboard/shared';
import fc from 'fast-check';
import { commandArbitrary } from './commands';
import type { Command } from './commands/Command';
import { roleArbitrary } from './commands/sessionCommands';

const MAX_PHONE_COUNT = 2;
const MAX_STEP_COUNT = 60;

export interface Step {
  /** Taken modulo the number of phones. */
  phoneIndex: number;
  command: Command;
  /** How many events run before the next step. A finite count interrupts whatever is under way. */
  eventCount: number;
  eventOrder: number[];
}

export interface Scenario {
  /** The user who first signs in on each phone. */
  roles: Role[];
  steps: Step[];
}

const stepArbitrary: fc.Arbitrary<Step> = fc.record({
  // Most steps go to the first phone, so that its commands and faults overlap.
  phoneIndex: fc.oneof(fc.constant(0), fc.nat(MAX_PHONE_COUNT - 1)),
  command: commandArbitrary,
  eventCount: fc.option(fc.nat(12), { nil: Infinity, freq: 3 }),
  eventOrder: fc.option(fc.array(fc.nat(3), { maxLength: 8 }), { nil: [], freq: 2 }),
});

export const scenarioArbitrary: fc.Arbitrary<Scenario> = fc.record({
  roles: fc.array(roleArbitrary, { minLength: 1, maxLength: MAX_PHONE_COUNT }),
  steps: fc.array(stepArbitrary, { maxLength: MAX_STEP_COUNT, size: 'max' }),
});

function formatStep(step: Step, phoneCount: number): string {
  const { phoneIndex, command, eventCount, eventOrder } = step;
  const parameters = Object.entries(command.parameters).map(
    ([name, value]) => `${name}: ${JSON.stringify(value)}`,
  );
  return [
    `phone ${phoneIndex % phoneCount}: ${command.name}(${parameters.join(', ')})`,
    ...(eventCount === Infinity ? [] : [`then only ${eventCount} events`]),
    ...(eventOrder.length === 0 ? [] : [`event order ${eventOrder.join(' ')}`]),
  ].join(', ');
}

export function formatScenario({ roles, steps }: Scenario): string {
  return [
    ...roles.map((role, phoneIndex) => `phone ${phoneIndex}: signed in as ${role}`),
    ...steps.map((step) => formatStep(step, roles.length)),
  ].join('\n');
}
