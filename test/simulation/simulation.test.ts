import { expect, it } from 'vitest';
import { FAULT_NAMES } from './model/faults';
import { runSimulation } from './runSimulation';

// Fixed, so that a failure here points to the change under test. `npm run simulate` tries new seeds.
const seed = 1;

it('keeps every invariant through every kind of fault on FakeBackend', async () => {
  const { failure, statistics } = await runSimulation({ backendName: 'fake', runCount: 150, seed });
  expect(failure, failure ?? '').toBeNull();
  expect(Object.keys(statistics.faultCounts)).toEqual(expect.arrayContaining(FAULT_NAMES));
});

it('keeps every invariant on the real server', async () => {
  const { failure } = await runSimulation({ backendName: 'server', runCount: 6, seed });
  expect(failure, failure ?? '').toBeNull();
});

it('repeats the same runs for the same seed on FakeBackend', async () => {
  const options = { backendName: 'fake', runCount: 10, seed } as const;
  expect(await runSimulation(options)).toEqual(await runSimulation(options));
});
