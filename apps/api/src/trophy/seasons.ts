import type { Prize, TrophyCalendar } from '@traccia/domain/trophy';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { ApiError } from '../http/ApiError';

/** World prizes first, then country and resort prizes, each by rank. */
export function listPrizes(db: Database): Promise<Prize[]> {
  return db
    .selectFrom('prizes')
    .selectAll()
    .orderBy(sql`array_position(array['world', 'country', 'resort'], scope)`)
    .orderBy('rankFrom')
    .orderBy('id')
    .execute();
}

export async function getTrophyCalendar(db: Database): Promise<TrophyCalendar> {
  const seasons = await db.selectFrom('trophySeasons').selectAll().orderBy('startsAt').execute();
  const prizes = await listPrizes(db);
  return {
    seasons: seasons.map(({ id, name, startsAt, endsAt }) => ({
      id,
      name,
      startsAt: startsAt.toISOString(),
      endsAt: endsAt.toISOString(),
      prizes: prizes.filter(({ seasonId }) => seasonId === id),
    })),
  };
}

export async function assertSeasonExists(db: Database, seasonId: string): Promise<void> {
  const season = await db
    .selectFrom('trophySeasons')
    .select('id')
    .where('id', '=', seasonId)
    .executeTakeFirst();
  if (!season) throw new ApiError(404, 'season_not_found', `No season has the id ${seasonId}`);
}
