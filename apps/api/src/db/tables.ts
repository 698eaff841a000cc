import type { AccountTables } from '../accounts/tables';
import type { ConditionTables } from '../conditions/tables';
import type { RentalTables } from '../rentals/tables';
import type { ResortTables } from '../resorts/tables';

/** Names are camelCase here and snake_case in PostgreSQL. */
export type Tables = AccountTables & ResortTables & ConditionTables & RentalTables;
