import { describe, expect, test } from '@jest/globals';
import Sqlite from 'better-sqlite3';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createSqlConnection } from '../../../../test/support/sqlite-connection';
import { createProfile } from '../data/profile/create-profile';
import { findProfiles, upsertProfile } from '../data/profile/repository';
import { Database } from './database';
import { applyMigrations } from './migrate';

const CREATE_TABLE = "CREATE TABLE notes (body text); INSERT INTO notes VALUES ('stored');";
const ADD_COLUMN = 'ALTER TABLE notes ADD title text;';

describe('applyMigrations', () => {
  test('applies only the pending migrations to an older database', async () => {
    const connection = createSqlConnection(new Sqlite());
    await applyMigrations(connection, [CREATE_TABLE]);

    await applyMigrations(connection, [CREATE_TABLE, ADD_COLUMN]);

    expect(await connection.query('SELECT body, title FROM notes', [])).toEqual([['stored', null]]);
  });

  test('rolls back the whole of a migration that fails', async () => {
    const connection = createSqlConnection(new Sqlite());

    const result = applyMigrations(connection, [CREATE_TABLE, 'DELETE FROM notes; INVALID;']);

    await expect(result).rejects.toMatchObject({ code: 'SQLITE_ERROR' });
    expect(await connection.query('SELECT body FROM notes', [])).toEqual([['stored']]);
  });

  test('refuses a database written by a newer release', async () => {
    const connection = createSqlConnection(new Sqlite());
    await applyMigrations(connection, [CREATE_TABLE, ADD_COLUMN]);

    await expect(applyMigrations(connection, [CREATE_TABLE])).rejects.toThrow(
      'user_version must be at most 1, received 2',
    );
  });
});

describe('Database', () => {
  test('leaves a damaged file unchanged', async () => {
    const directory = mkdtempSync(join(tmpdir(), 'miqdar-test-'));
    const databasePath = join(directory, 'miqdar.db');
    const damagedContent = 'damaged '.repeat(1000);
    writeFileSync(databasePath, damagedContent);
    const database = new Database(async () => createSqlConnection(new Sqlite(databasePath)));

    await expect(database.open()).rejects.toMatchObject({ code: 'SQLITE_NOTADB' });

    expect(readFileSync(databasePath, 'utf8')).toBe(damagedContent);
    rmSync(directory, { recursive: true });
  });

  test("keeps a concurrent write out of another transaction's rollback", async () => {
    const database = new Database(async () => createSqlConnection(new Sqlite()));
    await database.open();

    await Promise.allSettled([
      database.transaction(async (transaction) => {
        await upsertProfile(transaction, createProfile('rolled-back', 0));
        throw new Error('Injected failure');
      }),
      database.transaction((transaction) =>
        upsertProfile(transaction, createProfile('committed', 0)),
      ),
    ]);

    expect(await database.transaction(findProfiles)).toMatchObject([{ id: 'committed' }]);
  });
});
