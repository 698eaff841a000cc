import type { Prize, PrizeWinner } from '@traccia/domain/trophy';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { listPinDays } from './pinDays';
import { RANKING_ORDER } from './rankingRepository';
import { listPrizes } from './seasons';

const RANKING_COLUMNS = {
  resort: { partition: sql`resort_id`, name: sql<string | null>`resorts.name` },
  country: { partition: sql`country_code`, name: sql<string | null>`ranked.country_code` },
  world: { partition: sql`season_id`, name: sql<string | null>`null::text` },
};

async function listWinnersOfPrize(
  db: Database,
  prize: Prize,
): Promise<Omit<PrizeWinner, 'days'>[]> {
  const { partition, name } = RANKING_COLUMNS[prize.scope];
  const rank = sql<number>`row_number() over (partition by ${partition} order by ${RANKING_ORDER})`;
  const ranked = db
    .selectFrom('trophyTotals')
    .select(['userId', 'pins', 'resortId', 'countryCode', rank.as('rank')])
    .where('seasonId', '=', prize.seasonId)
    .where(partition, 'is not', null);

  const rows = await db
    .selectFrom(ranked.as('ranked'))
    .innerJoin('users', 'users.id', 'ranked.userId')
    .leftJoin('resorts', 'resorts.id', 'ranked.resortId')
    .select(['userId', 'username', 'email', 'pins', 'rank', name.as('rankingName')])
    .where('rank', '>=', prize.rankFrom)
    .where('rank', '<=', prize.rankTo)
    .orderBy('rankingName')
    .orderBy('rank')
    .execute();
  return rows.map((row) => ({ ...row, prize }));
}

/** The users who hold each prize's ranks now, with how they earned their pins. */
export async function listPrizeWinners(db: Database, seasonId: string): Promise<PrizeWinner[]> {
  const prizes = (await listPrizes(db)).filter((prize) => prize.seasonId === seasonId);
  const winners = (await Promise.all(prizes.map((prize) => listWinnersOfPrize(db, prize)))).flat();
  const userIds = winners.map(({ userId }) => userId);
  const daysByUserId = await listPinDays(db, seasonId, userIds);
  return winners.map((winner) => ({ ...winner, days: daysByUserId.get(winner.userId) ?? [] }));
}
