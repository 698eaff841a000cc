import { sql } from 'kysely';
import type { Database } from '../db/database';

/** Rebuilds the user's row of `trophyTotals` from the pin entries. */
export async function recountTotal(
  transaction: Database,
  userId: string,
  seasonId: string,
): Promise<void> {
  const resortTotals = await transaction
    .selectFrom('sessions')
    .innerJoin('trophySessions', 'trophySessions.sessionId', 'sessions.id')
    .innerJoin('pinEntries', 'pinEntries.sessionId', 'sessions.id')
    .select([
      'resortId',
      sql<number>`sum(pins)`.as('pins'),
      sql<Date>`max(received_at)`.as('reachedAt'),
    ])
    .where('userId', '=', userId)
    .where('seasonId', '=', seasonId)
    .groupBy('resortId')
    .orderBy('pins', 'desc')
    .orderBy('reachedAt')
    .orderBy('resortId')
    .execute();

  if (resortTotals.length === 0) {
    await transaction
      .deleteFrom('trophyTotals')
      .where('userId', '=', userId)
      .where('seasonId', '=', seasonId)
      .execute();
    return;
  }

  const total = {
    pins: resortTotals.reduce((sum, { pins }) => sum + pins, 0),
    reachedAt: new Date(Math.max(...resortTotals.map(({ reachedAt }) => reachedAt.getTime()))),
    resortId: resortTotals.find(({ resortId }) => resortId !== null)?.resortId ?? null,
  };
  const countryCode = transaction
    .selectFrom('users')
    .select('countryCode')
    .where('id', '=', userId);
  await transaction
    .insertInto('trophyTotals')
    .values({ userId, seasonId, countryCode, ...total })
    .onConflict((conflict) => conflict.columns(['userId', 'seasonId']).doUpdateSet(total))
    .execute();
}

/** Moves the user to another country's ranking. A finished season keeps its results. */
export async function updateRankingCountry(
  transaction: Database,
  userId: string,
  countryCode: string,
  now: Date,
): Promise<void> {
  const unfinishedSeasonIds = transaction
    .selectFrom('trophySeasons')
    .select('id')
    .where('endsAt', '>', now);
  await transaction
    .updateTable('trophyTotals')
    .set({ countryCode })
    .where('userId', '=', userId)
    .where('seasonId', 'in', unfinishedSeasonIds)
    .execute();
}
