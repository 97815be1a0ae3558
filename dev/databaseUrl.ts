const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/toeboard_dev';

/** The development database. Tests create their own databases on the same server. */
export function getDevDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}
