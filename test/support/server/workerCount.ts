import { availableParallelism } from 'node:os';

/** Keeps the workers' connection pools within PostgreSQL's default max_connections of 100. */
const MAX_WORKER_COUNT = 4;

export const DATABASE_WORKER_COUNT = Math.min(availableParallelism(), MAX_WORKER_COUNT);
