import type { AccountTables } from '../accounts/tables';

/** Names are camelCase here and snake_case in PostgreSQL. */
export type Tables = AccountTables;
