import { randomBytes } from 'node:crypto';
import {
  assertDatabaseReachable,
  createDatabase,
  type Database,
} from '@traccia/api/src/db/database';
import { sql } from 'kysely';
import { escapeIdentifier } from 'pg';

export const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/traccia_dev';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Runs `operation` on the `postgres` database of the server at `databaseUrl`. */
async function runOnServer(
  databaseUrl: string,
  operation: (db: Database) => Promise<unknown>,
): Promise<void> {
  const db = createDatabase(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await assertDatabaseReachable(db, databaseUrl);
    await operation(db);
  } finally {
    await db.destroy();
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  return runOnServer(databaseUrl, async (db) => {
    const { rows } = await sql`select from pg_database where datname = ${name}`.execute(db);
    if (rows.length === 0) await sql.raw(`create database ${escapeIdentifier(name)}`).execute(db);
  });
}

/**
 * Creates a database with a unique name on the server at `DATABASE_URL`. It is empty, or a copy of
 * the database at `templateUrl`, which must have no open connection.
 */
export async function createTemporaryDatabase(templateUrl?: string): Promise<TemporaryDatabase> {
  const name = `traccia_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL, name);
  const templateName = templateUrl ? getDatabaseName(templateUrl) : 'template1';
  await runOnServer(url, (db) =>
    sql`create database ${sql.id(name)} template ${sql.id(templateName)}`.execute(db),
  );
  return {
    url,
    drop: () =>
      runOnServer(url, (db) => sql`drop database ${sql.id(name)} with (force)`.execute(db)),
  };
}
