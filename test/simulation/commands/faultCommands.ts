import fc from 'fast-check';
import { CALL_NAMES_BY_FAULT, FAULT_NAMES, type PlannedFaultName } from '../model/faults';
import { defineCommand, type CommandGenerator } from './Command';

/** These faults lead to the least exercised code, so they are the most frequent. */
const WEIGHT_BY_FAULT: Partial<Record<PlannedFaultName, number>> = {
  status_400: 12,
  response_lost: 4,
  write_failure: 4,
};
const DEFAULT_WEIGHT = 2;

function defineFaultCommand(fault: PlannedFaultName): CommandGenerator {
  const callNames = CALL_NAMES_BY_FAULT[fault];
  return defineCommand(
    {
      name: 'planFault',
      weight: WEIGHT_BY_FAULT[fault] ?? DEFAULT_WEIGHT,
      parameters: {
        fault: fc.constant(fault),
        callName: fc.oneof(fc.constant(callNames[0]!), fc.constantFrom(...callNames)),
        skipCount: fc.constantFrom(0, 0, 1, 2),
        // Five failures in a row mark an item as failed.
        hitCount: fc.constantFrom(1, 1, 2, 3, 6),
      },
    },
    ({ phone }, plannedFault) => {
      phone.faultPlan.addFault(plannedFault);
      return true;
    },
  );
}

const deliverLateRequests = defineCommand(
  { name: 'deliverLateRequests', weight: 6, parameters: {} },
  async ({ simulation }) => (await simulation.network.deliverLateRequests()) > 0,
);

export const FAULT_COMMANDS = [...FAULT_NAMES.map(defineFaultCommand), deliverLateRequests];
