import type { FastifyLoggerOptions, LogLevel } from 'fastify';
import pg from 'pg';

interface LoggedError {
  [field: string]: unknown;
  type: string;
  message: string;
  stack: string;
}

function getStackFrames({ stack = '', message }: Error): string {
  const lines = stack.replace(message, '').split('\n');
  return lines.filter((line) => line.startsWith('    at ')).join('\n');
}

/**
 * An error's message can quote a request or a row, as PostgreSQL's and JSON.parse's do. Only a
 * system call's message, which holds a path or an address, is logged.
 */
function serializeError(error: NodeJS.ErrnoException): LoggedError {
  const loggedError = {
    type: error.constructor.name,
    code: error.code,
    message: error.syscall ? error.message : '[redacted]',
    stack: getStackFrames(error),
  };
  if (!(error instanceof pg.DatabaseError)) return loggedError;
  const { table, column, constraint, routine } = error;
  return { ...loggedError, table, column, constraint, routine };
}

/** Logs JSON lines that hold no header, query string or body. */
export function createLoggerOptions(level: LogLevel): FastifyLoggerOptions {
  return {
    level,
    serializers: {
      req: ({ method, url, ip }) => ({ method, path: url.split('?')[0], remoteAddress: ip }),
      err: serializeError,
    },
  };
}
