import type { JWT } from '@fastify/jwt';
import type { ConfigCache } from './config/configCache';
import type { Database } from './db/database';
import type { MediaDirectories } from './media/mediaStorage';

/** What one server process shares between requests. Routes pass it to services. */
export interface Dependencies {
  database: Database;
  jwt: JWT;
  configCache: ConfigCache;
  mediaDirectories: MediaDirectories;
}
