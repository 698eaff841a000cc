import { userInfo } from 'node:os';
import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Tables } from './tables';

/** A connection pool or a transaction. Repository functions accept either. */
export type Database = Kysely<Tables>;

const CONNECTION_TIMEOUT_MS = 5_000;
const UNIQUE_VIOLATION = '23505';

const typeParsers = new pg.TypeOverrides();
// A date has no time zone, so it stays `YYYY-MM-DD`. Counts and sums are far below 2^53.
typeParsers.setTypeParser(pg.types.builtins.DATE, (value) => value);
typeParsers.setTypeParser(pg.types.builtins.INT8, Number);

function ignoreError(): void {}

export function createDatabase(databaseUrl: string, poolConfig: pg.PoolConfig = {}): Database {
  // As in psql, the default role is the operating system user. pg reads only $USER.
  if (!new URL(databaseUrl).username) pg.defaults.user ??= userInfo().username;

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: typeParsers,
    ...poolConfig,
  });
  // A lost connection rejects its queries and leaves the pool. It also emits `error`, which
  // would terminate the process without a listener.
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));

  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

export function isUniqueViolation(error: unknown, constraint: string): boolean {
  return (
    error instanceof pg.DatabaseError &&
    error.code === UNIQUE_VIOLATION &&
    error.constraint === constraint
  );
}

/** Rejects with a one-line message that names the setting to fix and contains no password. */
export async function assertDatabaseReachable(db: Database, databaseUrl: string): Promise<void> {
  try {
    await sql`select 1`.execute(db);
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${message || code}). Set DATABASE_URL to the address of a running server.`,
      { cause },
    );
  }
}
