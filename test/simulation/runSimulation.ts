import { randomInt } from 'node:crypto';
import { inspect } from 'node:util';
import fc from 'fast-check';
import { startFakeBackend } from './backends/fakeBackend';
import { startServerBackend } from './backends/serverBackend';
import { InvariantError } from './invariants';
import { Statistics } from './model/Statistics';
import { runScenario } from './runScenario';
import { formatScenario, scenarioArbitrary, type Scenario } from './scenario';

const BACKEND_STARTERS = { fake: startFakeBackend, server: startServerBackend };

export interface SimulationOptions {
  backendName: keyof typeof BACKEND_STARTERS;
  runCount: number;
  /** Random by default. On the fake backend, equal seeds give identical runs. */
  seed?: number;
  /** The path of a printed failure, which skips the runs and shrinks that led to it. */
  path?: string;
  /** Reports a failure without shrinking it, which can take minutes. Its replay is shrunk. */
  endOnFailure?: boolean;
}

export interface SimulationResult {
  seed: number;
  statistics: Statistics;
  /** The violated invariant, the shrunk scenario and the command that replays it. */
  failure: string | null;
}

function formatFailure(details: fc.RunDetails<[Scenario]>, backendName: string): string {
  const { numRuns, numShrinks, seed, counterexample, counterexamplePath, errorInstance } = details;
  return [
    `Run ${numRuns} failed, and was shrunk ${numShrinks} times to:`,
    formatScenario(counterexample![0]),
    errorInstance instanceof InvariantError ? errorInstance.message : inspect(errorInstance),
    `Replay: npm run simulate -- --backend ${backendName} --runs 1 --seed ${seed} --path ${counterexamplePath}`,
  ].join('\n\n');
}

export async function runSimulation(options: SimulationOptions): Promise<SimulationResult> {
  const { backendName, runCount, seed = randomInt(2 ** 31), path, endOnFailure } = options;
  const statistics = new Statistics();
  const backend = await BACKEND_STARTERS[backendName]();
  try {
    const details = await fc.check(
      fc.asyncProperty(scenarioArbitrary, (scenario) => runScenario(scenario, backend, statistics)),
      // fast-check's bias favours short scenarios, in which few faults meet a call.
      { numRuns: runCount, seed, path, endOnFailure, unbiased: true },
    );
    const failure = details.failed ? formatFailure(details, backendName) : null;
    return { seed, statistics, failure };
  } finally {
    await backend.stop();
  }
}
