import type { Standing } from '@traccia/domain/trophy';
import { sql, type Expression, type Selectable, type SqlBool } from 'kysely';
import type { Database } from '../db/database';
import type { TrophyTables } from './tables';

type TotalRow = Selectable<TrophyTables['trophyTotals']>;

/** A season's world ranking, or its ranking of one resort or country. */
export interface Ranking {
  seasonId: string;
  resortId?: string;
  countryCode?: string;
}

/** Decides a user's rank: more pins, then the earlier time. The id only makes the order total. */
export type SortKey = Pick<TotalRow, 'pins' | 'reachedAt' | 'userId'>;

export interface RankingRow extends SortKey {
  username: string;
  countryCode: string;
}

export const RANKING_ORDER = sql`negated_pins, reached_at, user_id`;

function isInRanking({ seasonId, resortId, countryCode }: Ranking): Expression<SqlBool> {
  if (resortId) return sql`season_id = ${seasonId} and resort_id = ${resortId}`;
  if (countryCode)
    return sql`season_id = ${seasonId} and trophy_totals.country_code = ${countryCode}`;
  return sql`season_id = ${seasonId}`;
}

function isAheadOf({ pins, reachedAt, userId }: SortKey): Expression<SqlBool> {
  return sql`(${RANKING_ORDER}) < (${-pins}, ${reachedAt}, ${userId})`;
}

function isBehind({ pins, reachedAt, userId }: SortKey): Expression<SqlBool> {
  return sql`(${RANKING_ORDER}) > (${-pins}, ${reachedAt}, ${userId})`;
}

export async function findTotal(
  db: Database,
  seasonId: string,
  userId: string,
): Promise<(TotalRow & { resortName: string | null }) | null> {
  const row = await db
    .selectFrom('trophyTotals')
    .leftJoin('resorts', 'resorts.id', 'trophyTotals.resortId')
    .selectAll('trophyTotals')
    .select('resorts.name as resortName')
    .where('userId', '=', userId)
    .where('seasonId', '=', seasonId)
    .executeTakeFirst();
  return row ?? null;
}

export async function calculateRank(db: Database, ranking: Ranking, key: SortKey): Promise<number> {
  const { aheadCount } = await db
    .selectFrom('trophyTotals')
    .select(db.fn.countAll<number>().as('aheadCount'))
    .where(isInRanking(ranking))
    .where(isAheadOf(key))
    .executeTakeFirstOrThrow();
  return aheadCount + 1;
}

/** The ranks of `total` in its three rankings, from one pass over the rows ahead of it. */
export async function calculateAllRanks(db: Database, total: TotalRow): Promise<Standing['ranks']> {
  const aheadCount = db.fn.countAll<number>();
  const { resort, country, world } = await db
    .selectFrom('trophyTotals')
    .select([
      aheadCount.filterWhere('resortId', '=', total.resortId).as('resort'),
      aheadCount.filterWhere('countryCode', '=', total.countryCode).as('country'),
      aheadCount.as('world'),
    ])
    .where('seasonId', '=', total.seasonId)
    .where(isAheadOf(total))
    .executeTakeFirstOrThrow();
  return { resort: total.resortId ? resort + 1 : null, country: country + 1, world: world + 1 };
}

/** Up to `limit` rows behind `key`, or from first place without one. */
export function listRowsBehind(
  db: Database,
  ranking: Ranking,
  key: SortKey | null,
  limit: number,
): Promise<RankingRow[]> {
  return db
    .selectFrom('trophyTotals')
    .innerJoin('users', 'users.id', 'trophyTotals.userId')
    .select(['userId', 'pins', 'reachedAt', 'trophyTotals.countryCode', 'username'])
    .where(isInRanking(ranking))
    .where(key ? isBehind(key) : sql.lit(true))
    .orderBy(RANKING_ORDER)
    .limit(limit)
    .execute();
}

export async function findRowAhead(
  db: Database,
  ranking: Ranking,
  key: SortKey,
): Promise<RankingRow | null> {
  const row = await db
    .selectFrom('trophyTotals')
    .innerJoin('users', 'users.id', 'trophyTotals.userId')
    .select(['userId', 'pins', 'reachedAt', 'trophyTotals.countryCode', 'username'])
    .where(isInRanking(ranking))
    .where(isAheadOf(key))
    .orderBy(sql`negated_pins desc, reached_at desc, user_id desc`)
    .limit(1)
    .executeTakeFirst();
  return row ?? null;
}
