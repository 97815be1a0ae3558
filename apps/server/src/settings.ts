import type { LogLevel } from 'fastify';
import { z } from 'zod';
import { parseCommandInput } from './commandErrors';

export interface Settings {
  databaseUrl: string;
  jwtSecret: string;
  mediaDirectory: string;
  host: string;
  port: number;
  corsOrigins: string[];
  trustProxy: boolean | string[];
  logLevel: LogLevel;
}

const MIN_JWT_SECRET_LENGTH = 32;

const listSchema = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));

const originSchema = z
  .url({ protocol: /^https?$/, error: 'must be an origin such as https://app.example.com' })
  .transform((url) => new URL(url).origin);

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const environmentSchema = z.object({
  DATABASE_URL: z.string().pipe(
    z.url({
      protocol: /^postgres(ql)?$/,
      error: 'must be a URL such as postgres://USER:PASSWORD@HOST:5432/DATABASE',
    }),
  ),
  JWT_SECRET: z.string().min(MIN_JWT_SECRET_LENGTH, {
    error: `must have at least ${MIN_JWT_SECRET_LENGTH} characters`,
  }),
  MEDIA_DIRECTORY: z.string(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number({ error: 'must be an integer from 0 to 65535' })
    .int()
    .min(0)
    .max(65_535)
    .default(3000),
  CORS_ORIGINS: listSchema.pipe(z.array(originSchema)).default([]),
  TRUST_PROXY: z
    .union(
      [
        z.stringbool({ truthy: ['true'], falsy: ['false'] }),
        listSchema.pipe(z.array(proxyAddressSchema)),
      ],
      { error: 'must be true, false, or a comma-separated list of IP addresses or CIDR ranges' },
    )
    .default(false),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});

/** An empty variable counts as unset. */
function omitEmptyVariables(environment: NodeJS.ProcessEnv): NodeJS.ProcessEnv {
  return Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  const schema = environmentSchema.pick({ DATABASE_URL: true });
  return parseCommandInput(schema, omitEmptyVariables(environment), 'settings').DATABASE_URL;
}

/** Throws a `CommandError` that names each missing or invalid variable, but never its value. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const values = parseCommandInput(environmentSchema, omitEmptyVariables(environment), 'settings');
  return {
    databaseUrl: values.DATABASE_URL,
    jwtSecret: values.JWT_SECRET,
    mediaDirectory: values.MEDIA_DIRECTORY,
    host: values.HOST,
    port: values.PORT,
    corsOrigins: values.CORS_ORIGINS,
    trustProxy: values.TRUST_PROXY,
    logLevel: values.LOG_LEVEL,
  };
}
