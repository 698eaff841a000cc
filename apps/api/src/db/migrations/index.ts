import type { Migration } from 'kysely';
import { accountsMigration } from './001_accounts';

export const migrations: Record<string, Migration> = {
  '001_accounts': accountsMigration,
};
