import type { PinDay, PinReason } from '@traccia/domain/trophy';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../db/database';

function sumDayPins(reason: PinReason): RawBuilder<number> {
  return sql`coalesce(sum((
    select sum(pins) from pin_entries where session_id = sessions.id and reason = ${reason}
  )), 0)::integer`;
}

/** How each of `userIds` earned the pins of a season, newest day first. */
export async function listPinDays(
  db: Database,
  seasonId: string,
  userIds: string[],
): Promise<Map<string, PinDay[]>> {
  const rows = await db
    .selectFrom('sessions')
    .innerJoin('trophySessions', 'trophySessions.sessionId', 'sessions.id')
    .leftJoin('resorts', 'resorts.id', 'sessions.resortId')
    .select([
      'userId',
      'localDate',
      sql<string | null>`(array_agg(resorts.name order by vertical_m desc))[1]`.as('resortName'),
      sql<string[]>`array_agg(sessions.id::text order by upload_order)`.as('sessionIds'),
      sql<number>`sum(vertical_m)`.as('verticalM'),
      sql<number>`sum(run_count)`.as('runCount'),
      sumDayPins('vertical').as('verticalPins'),
      sumDayPins('tracked_day').as('dayPins'),
      sumDayPins('challenge').as('challengePins'),
    ])
    .where('seasonId', '=', seasonId)
    .where(sql<boolean>`user_id = any(${userIds})`)
    .groupBy(['userId', 'localDate'])
    .orderBy('localDate', 'desc')
    .execute();

  const daysByUserId = new Map(userIds.map((userId): [string, PinDay[]] => [userId, []]));
  for (const { userId, ...day } of rows) daysByUserId.get(userId)?.push(day);
  return daysByUserId;
}
