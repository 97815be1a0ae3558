import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { getNodeArguments } from './entryPoints';

export const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url));

const NODE_COMMAND = [process.execPath, ...getNodeArguments('server')] as const;

export interface ServerProcessOptions {
  databaseUrl: string;
  mediaDirectory: string;
  jwtSecret: string;
  /** A free port by default. Pass an earlier process's port to restart at the same address. */
  port?: number;
  /** Overrides environment variables. LOG_LEVEL must stay `info`, which logs the address. */
  variables?: NodeJS.ProcessEnv;
  /** The executable and its arguments. By default, the server's own Node process. */
  command?: [string, ...string[]];
  onLogLine?: (line: string) => void;
}

export interface ServerProcess {
  url: string;
  port: number;
  pid: number;
  isRunning: () => boolean;
  /** Sends `signal`, SIGTERM by default. Resolves to the exit code, or null if the signal killed it. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/**
 * Runs the entry point of `npm start` as a child process, and resolves once it listens. If it exits
 * first, rejects with its exit code and standard error.
 */
export async function spawnServerProcess(options: ServerProcessOptions): Promise<ServerProcess> {
  const [executable, ...commandArguments] = options.command ?? NODE_COMMAND;
  const child = spawn(executable, commandArguments, {
    cwd: REPOSITORY_DIRECTORY,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...process.env,
      DATABASE_URL: options.databaseUrl,
      MEDIA_DIRECTORY: options.mediaDirectory,
      JWT_SECRET: options.jwtSecret,
      HOST: '127.0.0.1',
      PORT: String(options.port ?? 0),
      LOG_LEVEL: 'info',
      ...options.variables,
    },
  });
  const killChild = (): boolean => child.kill('SIGKILL');
  process.once('exit', killChild);
  child.once('close', () => process.off('exit', killChild));

  let errorOutput = '';
  child.stderr.on('data', (chunk) => (errorOutput += chunk));
  const exitCode = new Promise<number | null>((resolve) => child.once('close', resolve));

  const url = await new Promise<string>((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      options.onLogLine?.(line);
      const address = line.match(/Server listening at (http:[^"]+)/)?.[1];
      if (address) resolve(address);
    });
    child.once('close', (code) => reject(new Error(`Exit code ${code}: ${errorOutput}`)));
  });

  return {
    url,
    port: Number(new URL(url).port),
    pid: child.pid!,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    stop: (signal = 'SIGTERM') => {
      child.kill(signal);
      return exitCode;
    },
  };
}
