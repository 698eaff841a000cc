import { loadDatabaseUrl } from '../config';
import { assertDatabaseReachable, createDatabase, type Database } from './database';
import { migrateDatabase } from './migrate';

/** Runs `command` on the migrated database at `DATABASE_URL`, then disconnects. */
export async function runDatabaseCommand(command: (db: Database) => Promise<void>): Promise<void> {
  const databaseUrl = loadDatabaseUrl();
  const db = createDatabase(databaseUrl);
  try {
    await assertDatabaseReachable(db, databaseUrl);
    await migrateDatabase(db);
    await command(db);
  } finally {
    await db.destroy();
  }
}
