import { startServer, type Settings } from '../../../apps/server/src';
import { createTestEnvironment, type TestEnvironment } from './testEnvironment';

export type TestServerOptions = Partial<
  Pick<Settings, 'corsOrigins' | 'port' | 'logLevel' | 'trustProxy'>
>;

export interface TestServer extends Omit<TestEnvironment, 'destroy'> {
  url: string;
  /** Stops the server at once, drops its database and deletes its media directory. */
  stop: () => Promise<void>;
}

/** Starts the real server in this process, on a free loopback port and a database of its own. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { destroy, ...environment } = await createTestEnvironment();
  const server = await startServer({
    databaseUrl: environment.databaseUrl,
    mediaDirectory: environment.mediaDirectory,
    jwtSecret: environment.jwtSecret,
    host: '127.0.0.1',
    port: options.port ?? 0,
    corsOrigins: options.corsOrigins ?? [],
    trustProxy: options.trustProxy ?? false,
    logLevel: options.logLevel ?? 'error',
  }).catch(async (error: unknown) => {
    await destroy();
    throw error;
  });
  return {
    ...environment,
    url: server.url,
    stop: async () => {
      await server.stop(0);
      await destroy();
    },
  };
}
