import { once } from 'node:events';
import { beforeEach, expect, it, vi } from 'vitest';
import { JobRunner } from './JobRunner';

const INTERVAL_MS = 1000;

let runner: JobRunner;
let logEntries: unknown[];
beforeEach(() => {
  vi.useFakeTimers();
  logEntries = [];
  runner = new JobRunner({ error: (logEntry: unknown) => logEntries.push(logEntry) });
  return () => vi.useRealTimers();
});

/** Returns a function that gives the number of times that `job` has started. */
function repeatCountedJob(job = async () => {}) {
  let runCount = 0;
  runner.repeatJob('example', INTERVAL_MS, () => {
    runCount += 1;
    return job();
  });
  return () => runCount;
}

it('runs a repeated job at once and after each interval', async () => {
  const getRunCount = repeatCountedJob();

  await vi.advanceTimersByTimeAsync(2 * INTERVAL_MS);

  expect(getRunCount()).toBe(3);
});

it('skips an interval while the previous run is unfinished', async () => {
  const getRunCount = repeatCountedJob(() => new Promise(() => {}));

  await vi.advanceTimersByTimeAsync(INTERVAL_MS);

  expect(getRunCount()).toBe(1);
});

it('repeats a job after it fails', async () => {
  const getRunCount = repeatCountedJob(() => Promise.reject(new Error('failure')));

  await vi.advanceTimersByTimeAsync(INTERVAL_MS);

  expect(getRunCount()).toBe(2);
});

it("logs a failure with the job's name", async () => {
  const error = new Error('failure');

  runner.startJob('example', () => Promise.reject(error));
  await runner.stop();

  expect(logEntries).toEqual([{ err: error, job: 'example' }]);
});

it('repeats no job after stop', async () => {
  const getRunCount = repeatCountedJob();

  await runner.stop();
  await vi.advanceTimersByTimeAsync(INTERVAL_MS);

  expect(getRunCount()).toBe(1);
});

it('resolves stop only after an aborted job has ended', async () => {
  const events: string[] = [];
  runner.startJob('example', async () => {
    await once(runner.signal, 'abort');
    await new Promise((resolve) => setTimeout(resolve, INTERVAL_MS));
    events.push('job ended');
  });

  void runner.stop().then(() => events.push('stopped'));
  await vi.advanceTimersByTimeAsync(INTERVAL_MS);

  expect(events).toEqual(['job ended', 'stopped']);
});
