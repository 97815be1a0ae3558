import pg from 'pg';

/** Connection, authorisation, unknown database, resources, closed database, shutdown, timeouts. */
const UNAVAILABLE_SQLSTATE = /^(08|28|3D000|53|55000|57P|57014|25P03)/;

const NETWORK_ERROR_CODE = /^E(CONN|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN|PIPE|TIMEDOUT)/;

/** pg gives these errors no code. */
const DRIVER_ERROR_MESSAGE = /^(Connection terminated|timeout (exceeded|expired))|not queryable$/;

export function isDatabaseUnavailableError(error: unknown): error is Error {
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_SQLSTATE.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  const { code, syscall, message }: NodeJS.ErrnoException = error;
  return (
    syscall === 'connect' ||
    NETWORK_ERROR_CODE.test(code ?? '') ||
    DRIVER_ERROR_MESSAGE.test(message)
  );
}

/** The address in `databaseUrl`, with pg's defaults and without the password. */
export function formatDatabaseAddress(databaseUrl: string): string {
  const { user, host, port, database } = new pg.Client(databaseUrl);
  return `${user}@${host}:${port}/${database}`;
}

export function describeConnectionError(databaseUrl: string, error: NodeJS.ErrnoException): string {
  return (
    `Cannot connect to PostgreSQL at ${formatDatabaseAddress(databaseUrl)}: ` +
    `${error.message || error.code}. Check that it is running and that DATABASE_URL is correct.`
  );
}
