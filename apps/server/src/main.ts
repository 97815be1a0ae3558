import { CommandError } from './commandErrors';
import { runMigrations } from './db/migrations';
import { createMediaDirectories, isStorageWritable } from './media/mediaStorage';
import { reportFailure } from './reportFailure';
import { startServer } from './server';
import { readSettings } from './settings';

/** Above the time that `server.stop()` gives requests in progress. */
const EXIT_TIMEOUT_MS = 10_000;

// The default of 10 frames ends inside the query builder, before any frame of this server.
Error.stackTraceLimit = 25;

async function assertMediaDirectoryWritable(mediaDirectory: string): Promise<void> {
  const directories = await createMediaDirectories(mediaDirectory).catch(() => undefined);
  if (directories && (await isStorageWritable(directories))) return;
  throw new CommandError(`MEDIA_DIRECTORY is not a writable directory: ${mediaDirectory}`);
}

/** Later signals are ignored, because npm forwards a Ctrl-C that the process also receives. */
function waitForStopSignal(): Promise<void> {
  return new Promise((resolve) => {
    process.on('SIGINT', () => resolve());
    process.on('SIGTERM', () => resolve());
  });
}

/** A database that has stopped answering never closes its connections. */
function startExitTimer(): void {
  setTimeout(() => {
    console.error(`Shutdown did not finish within ${EXIT_TIMEOUT_MS} ms`);
    process.exit(1);
  }, EXIT_TIMEOUT_MS).unref();
}

async function runServer(): Promise<void> {
  const settings = readSettings(process.env);
  await assertMediaDirectoryWritable(settings.mediaDirectory);
  await runMigrations(settings.databaseUrl);
  const stopSignal = waitForStopSignal();
  const server = await startServer(settings);
  await stopSignal;
  startExitTimer();
  await server.stop();
}

await runServer().catch(reportFailure);
