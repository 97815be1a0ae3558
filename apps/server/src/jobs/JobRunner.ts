import { setMaxListeners } from 'node:events';
import type { FastifyBaseLogger } from 'fastify';
import type { Database } from '../db/database';

export interface JobContext {
  database: Database;
  logger: FastifyBaseLogger;
  /** Aborted when the server stops. */
  signal: AbortSignal;
}

type Job = () => Promise<void>;

/** Runs background jobs and logs their failures. A job never overlaps another of the same name. */
export class JobRunner {
  private readonly controller = new AbortController();
  private readonly runByJobName = new Map<string, Promise<void>>();
  private readonly timers: NodeJS.Timeout[] = [];

  /** Aborted by `stop`. */
  readonly signal = this.controller.signal;

  constructor(private readonly logger: Pick<FastifyBaseLogger, 'error'>) {
    // Every running job can listen to `signal`, and Node warns above ten listeners.
    setMaxListeners(Infinity, this.signal);
  }

  startJob(name: string, job: Job): void {
    if (this.runByJobName.has(name) || this.signal.aborted) return;
    const run = job()
      .catch((error: unknown) => this.logger.error({ err: error, job: name }, 'job failed'))
      .finally(() => this.runByJobName.delete(name));
    this.runByJobName.set(name, run);
  }

  /** Starts `job` now and then every `intervalMs`. */
  repeatJob(name: string, intervalMs: number, job: Job): void {
    this.startJob(name, job);
    this.timers.push(setInterval(() => this.startJob(name, job), intervalMs));
  }

  /** Resolves when the running jobs have ended. */
  async stop(): Promise<void> {
    this.timers.forEach(clearInterval);
    this.controller.abort();
    await Promise.all(this.runByJobName.values());
  }
}
