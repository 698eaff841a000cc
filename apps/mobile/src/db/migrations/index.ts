import { createJournalTables } from './001_journal';

/** Append only: `PRAGMA user_version` is the number of these that a database has run. */
export const MIGRATIONS: readonly string[] = [createJournalTables];
