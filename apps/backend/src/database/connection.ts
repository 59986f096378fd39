import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool } from 'pg';

/** The connection pool or a transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export type DatabaseConnection = { database: Database; close: () => Promise<void> };

const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 60_000;

export function connectDatabase(databaseUrl: string): DatabaseConnection {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
  });

  // An "error" event without a listener ends the process when PostgreSQL restarts. Nothing is lost
  // by ignoring it: a query in flight rejects by itself, and the pool replaces the connection.
  const ignoreDisconnect = (): void => undefined;
  pool.on('error', ignoreDisconnect);
  pool.on('connect', (client) => client.on('error', ignoreDisconnect));

  return { database: drizzle(pool, { casing: 'snake_case' }), close: () => pool.end() };
}

export async function withDatabase<Result>(
  databaseUrl: string,
  callback: (database: Database) => Promise<Result>,
): Promise<Result> {
  const { database, close } = connectDatabase(databaseUrl);
  try {
    return await callback(database);
  } finally {
    await close();
  }
}
