import { DrizzleQueryError } from 'drizzle-orm';
import { LogController, type FastifyServerOptions } from 'fastify';
import { DatabaseError } from 'pg';
import type { Config } from '../config';

export type LogStream = { write: (line: string) => void };

type SerializedError = { type: string; message: string; stack: string };

/** The messages of Drizzle and PostgreSQL errors quote query parameters, so neither is logged. */
function serializeError(error: Error): SerializedError {
  if (error instanceof DrizzleQueryError) {
    return serializeError(error.cause ?? new Error('Query failed'));
  }
  if (error instanceof DatabaseError) {
    return { type: 'DatabaseError', message: `SQLSTATE ${error.code}`, stack: '' };
  }
  return { type: error.name, message: error.message, stack: error.stack ?? '' };
}

/** Request logging is off, because it records the client's address and the serverId in a URL. */
export function createLoggingOptions(
  level: Config['logLevel'],
  stream?: LogStream,
): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logger: { level, stream, serializers: { err: serializeError } },
    logController: new LogController({ disableRequestLogging: true }),
  };
}
