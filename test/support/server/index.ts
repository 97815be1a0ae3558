export { spawnServerProcess, type ServerProcess } from './serverProcess';
export { createTestDatabase } from './testDatabase';
export { createTestEnvironment, type TestEnvironment } from './testEnvironment';
export { startTestServer, type TestServer } from './testServer';
