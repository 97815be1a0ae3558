export { spawnServerProcess, type ServerProcess, type ServerProcessOptions } from './serverProcess';
export { createTestDatabase, type TestDatabase } from './testDatabase';
export { createTestEnvironment, type TestEnvironment } from './testEnvironment';
export { startTestServer, type TestServer, type TestServerOptions } from './testServer';
