import { Migrator } from 'kysely';
import type { Database } from './database';
import { migrations } from './migrations';

/**
 * Applies the pending migrations in one transaction. The migrator holds an advisory lock, so
 * instances that start together apply each migration once.
 */
export async function migrateDatabase(db: Database): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
