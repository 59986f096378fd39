import { Client } from 'pg';
import { findChromium } from './browser/support/chromium';

async function checkPostgres(): Promise<void> {
  const connectionString = process.env.DATABASE_URL;
  if (!connectionString) {
    throw new Error(
      'DATABASE_URL is not set: give it a PostgreSQL role that may create databases.',
    );
  }
  const client = new Client({ connectionString, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
  } catch (error) {
    throw new Error(`PostgreSQL at DATABASE_URL refused the connection: ${error}`, {
      cause: error,
    });
  }
  await client.end();
}

async function checkPrerequisites(): Promise<void> {
  findChromium();
  await checkPostgres();
}

checkPrerequisites().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
