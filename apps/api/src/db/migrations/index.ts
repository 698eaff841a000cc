import type { Migration } from 'kysely';
import { accountsMigration } from './001_accounts';
import { resortsMigration } from './002_resorts';
import { sessionsMigration } from './003_sessions';
import { conditionsMigration } from './004_conditions';
import { rentalsMigration } from './005_rentals';
import { socialMigration } from './006_social';
import { trophyMigration } from './007_trophy';
import { operatorsMigration } from './008_operators';

export const migrations: Record<string, Migration> = {
  '001_accounts': accountsMigration,
  '002_resorts': resortsMigration,
  '003_sessions': sessionsMigration,
  '004_conditions': conditionsMigration,
  '005_rentals': rentalsMigration,
  '006_social': socialMigration,
  '007_trophy': trophyMigration,
  '008_operators': operatorsMigration,
};
