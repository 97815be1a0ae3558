import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { readSettings } from './settings';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/toeboard',
  JWT_SECRET: randomUUID(),
  MEDIA_DIRECTORY: '/var/lib/toeboard',
};

it('defaults to loopback, with no trusted origin or proxy', () => {
  expect(readSettings({ ...REQUIRED_VARIABLES, PORT: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    corsOrigins: [],
    trustProxy: false,
  });
});

it.each([
  [
    'CORS_ORIGINS',
    'https://a.test/, http://localhost:8081',
    { corsOrigins: ['https://a.test', 'http://localhost:8081'] },
  ],
  ['TRUST_PROXY', 'true', { trustProxy: true }],
  ['TRUST_PROXY', 'false', { trustProxy: false }],
  ['TRUST_PROXY', '10.0.0.0/8,::1', { trustProxy: ['10.0.0.0/8', '::1'] }],
  ['PORT', '8080', { port: 8080 }],
  [
    'DATABASE_URL',
    'postgresql:///toeboard?host=/run',
    { databaseUrl: 'postgresql:///toeboard?host=/run' },
  ],
])('reads %s=%s', (name, value, expected) => {
  expect(readSettings({ ...REQUIRED_VARIABLES, [name]: value })).toMatchObject(expected);
});

it('names every missing setting at once', () => {
  expect(() => readSettings({})).toThrow(
    /DATABASE_URL: is required\n.*JWT_SECRET: is required\n.*MEDIA_DIRECTORY: is required/,
  );
});

it.each([
  ['DATABASE_URL', 'mysql://localhost/toeboard'],
  ['JWT_SECRET', 'x'.repeat(31)],
  ['MEDIA_DIRECTORY', ''],
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['CORS_ORIGINS', '*'],
  ['TRUST_PROXY', 'nginx'],
  ['LOG_LEVEL', 'verbose'],
])('names the invalid setting %s=%s', (name, value) => {
  expect(() => readSettings({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(name);
});
