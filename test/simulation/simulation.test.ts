import { beforeAll, describe, expect, it } from 'vitest';
import { FAULT_NAMES } from './model/faults';
import { runSimulation, type SimulationResult } from './runSimulation';

// A fixed seed, so that a failure points to the change under test. `npm run simulate` tries others.
const OPTIONS = { backendName: 'fake', seed: 1, endOnFailure: true } as const;

describe('on FakeBackend', () => {
  let result: SimulationResult;
  beforeAll(async () => {
    result = await runSimulation({ ...OPTIONS, runCount: 70 });
  });

  it('keeps every invariant', () => {
    expect(result.failure, result.failure ?? '').toBeNull();
  });

  it('fires every kind of fault', () => {
    expect(Object.keys(result.statistics.faultCounts)).toEqual(expect.arrayContaining(FAULT_NAMES));
  });

  it.each(['409', 'transition replayed', 'ad hoc after refusal', 'action raised from'])(
    'reaches the outcome "%s"',
    (outcome) => {
      expect(Object.keys(result.statistics.outcomeCounts).join()).toContain(outcome);
    },
  );

  it('repeats the same runs for the same seed', async () => {
    const options = { ...OPTIONS, runCount: 4 };
    expect(await runSimulation(options)).toEqual(await runSimulation(options));
  });
});

it('keeps every invariant on the real server', async () => {
  const { failure } = await runSimulation({ ...OPTIONS, backendName: 'server', runCount: 3 });
  expect(failure, failure ?? '').toBeNull();
});
