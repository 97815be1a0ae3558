import type { Role } from '@toeboard/shared';
import fc from 'fast-check';
import { commandArbitrary } from './commands';
import type { Command } from './commands/Command';
import { roleArbitrary } from './commands/sessionCommands';

const MAX_PHONE_COUNT = 3;
/** Most steps do not apply and are skipped, because commands for rare states have high weights. */
const MAX_STEP_COUNT = 180;

export interface Step {
  /** Taken modulo the number of phones. */
  phoneIndex: number;
  command: Command;
  /** How many events run before the next step. A finite count interrupts whatever is under way. */
  eventCount: number;
  eventOrder: number[];
}

export interface Scenario {
  /** Each phone's first user, and whether it goes offline once that user has signed in. */
  phones: { role: Role; isOffline: boolean }[];
  steps: Step[];
}

const stepArbitrary: fc.Arbitrary<Step> = fc.record({
  // Half of the steps go to the first phone, so that its commands and faults overlap.
  phoneIndex: fc.constantFrom(0, 0, 0, 1, 1, 2),
  command: commandArbitrary,
  eventCount: fc.option(fc.nat(12), { nil: Infinity, freq: 3 }),
  eventOrder: fc.option(fc.array(fc.nat(3), { maxLength: 8 }), { nil: [], freq: 2 }),
});

const phoneArbitrary = fc.record({
  role: roleArbitrary,
  isOffline: fc.constantFrom(false, false, true),
});

export const scenarioArbitrary: fc.Arbitrary<Scenario> = fc.record({
  phones: fc.array(phoneArbitrary, { minLength: 1, maxLength: MAX_PHONE_COUNT }),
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

export function formatScenario({ phones, steps }: Scenario): string {
  return [
    ...phones.map(
      ({ role, isOffline }, index) =>
        `phone ${index}: signed in as ${role}${isOffline ? ', offline' : ''}`,
    ),
    ...steps.map((step) => formatStep(step, phones.length)),
  ].join('\n');
}
