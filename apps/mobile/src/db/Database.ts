import PQueue from 'p-queue';
import type { SqlConnection } from '../platform/storage';
import { MIGRATIONS } from './migrations';

async function runInTransaction<Result>(
  connection: SqlConnection,
  run: (connection: SqlConnection) => Promise<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN');
  try {
    const result = await run(connection);
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and this statement's error would hide that.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function migrate(connection: SqlConnection, migrations: readonly string[]): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const currentVersion = row?.user_version ?? 0;
  for (let version = currentVersion + 1; version <= migrations.length; version++) {
    await runInTransaction(connection, () =>
      connection.execAsync(`${migrations[version - 1]}; PRAGMA user_version = ${version}`),
    );
  }
}

/**
 * The app's one SQLite connection. It opens and migrates on first use, and again after a failure.
 * Transactions run one at a time, since statements on a shared connection would otherwise join
 * whichever transaction is open.
 */
export class Database {
  private readonly queue = new PQueue({ concurrency: 1 });
  private connection: SqlConnection | null = null;

  constructor(
    private readonly openConnection: () => Promise<SqlConnection>,
    private readonly migrations: readonly string[] = MIGRATIONS,
  ) {}

  /** Commits when `run` resolves and rolls back when it rejects. `run` must not call this method. */
  runTransaction<Result>(run: (connection: SqlConnection) => Promise<Result>): Promise<Result> {
    return this.queue.add(async () => runInTransaction(await this.getConnection(), run), {
      throwOnTimeout: true,
    });
  }

  private async getConnection(): Promise<SqlConnection> {
    if (this.connection === null) {
      const connection = await this.openConnection();
      await connection.execAsync('PRAGMA foreign_keys = ON');
      await migrate(connection, this.migrations);
      this.connection = connection;
    }
    return this.connection;
  }
}
