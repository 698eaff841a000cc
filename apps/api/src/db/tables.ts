import type { AccountTables } from '../accounts/tables';
import type { ChallengeTables } from '../challenges/tables';
import type { ConditionTables } from '../conditions/tables';
import type { FriendTables } from '../friends/tables';
import type { NotificationTables } from '../notifications/tables';
import type { OperatorTables } from '../operators/tables';
import type { PhotoTables } from '../photos/tables';
import type { RentalTables } from '../rentals/tables';
import type { ResortTables } from '../resorts/tables';
import type { SessionTables } from '../sessions/tables';
import type { TrophyTables } from '../trophy/tables';

/** Names are camelCase here and snake_case in PostgreSQL. */
export type Tables = AccountTables &
  ChallengeTables &
  ConditionTables &
  FriendTables &
  NotificationTables &
  OperatorTables &
  PhotoTables &
  RentalTables &
  ResortTables &
  SessionTables &
  TrophyTables;
