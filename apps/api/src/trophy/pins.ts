import type { User } from '@traccia/domain/accounts';
import { allocateDayPins, CHALLENGE_PINS } from '@traccia/domain/trophy';
import type { Database } from '../db/database';
import type { SessionRow } from '../sessions/repository';
import { recountTotal } from './totals';

// Each function here runs in a transaction that has called `lockUser`.

async function replaceDayEntries(
  transaction: Database,
  userId: string,
  seasonId: string,
  localDate: string,
): Promise<void> {
  const sessions = await transaction
    .selectFrom('sessions')
    .innerJoin('trophySessions', 'trophySessions.sessionId', 'sessions.id')
    .select(['id', 'verticalM'])
    .where('userId', '=', userId)
    .where('seasonId', '=', seasonId)
    .where('localDate', '=', localDate)
    .orderBy('uploadOrder')
    .execute();
  if (sessions.length === 0) return;

  const sessionIds = sessions.map(({ id }) => id);
  await transaction
    .deleteFrom('pinEntries')
    .where('sessionId', 'in', sessionIds)
    .where('reason', '<>', 'challenge')
    .execute();
  const entries = allocateDayPins(sessions).map(({ session, reason, pins }) => ({
    sessionId: session.id,
    reason,
    pins,
  }));
  await transaction.insertInto('pinEntries').values(entries).execute();
}

/** Awards the vertical and day pins of a new session, if it counts for a season. */
export async function awardSessionPins(
  transaction: Database,
  user: User,
  session: SessionRow,
): Promise<void> {
  if (!user.trophyJoined || session.ineligibleReason) return;
  const season = await transaction
    .selectFrom('trophySeasons')
    .select('id')
    .where('startsAt', '<=', session.startedAt)
    .where('endsAt', '>=', session.endedAt)
    .executeTakeFirst();
  if (!season) return;

  await transaction
    .insertInto('trophySessions')
    .values({ sessionId: session.id, seasonId: season.id })
    .execute();
  await replaceDayEntries(transaction, user.id, season.id, session.localDate);
  await recountTotal(transaction, user.id, season.id);
}

/**
 * Awards the pins of a challenge that a session has won, after `awardSessionPins`. Resolves their
 * number, which is 0 if the session counts for no season. Deleting the session removes them.
 */
export async function awardChallengePins(
  transaction: Database,
  sessionId: string,
): Promise<number> {
  const session = await transaction
    .selectFrom('sessions')
    .innerJoin('trophySessions', 'trophySessions.sessionId', 'sessions.id')
    .select(['userId', 'seasonId'])
    .where('id', '=', sessionId)
    .executeTakeFirst();
  if (!session) return 0;

  await transaction
    .insertInto('pinEntries')
    .values({ sessionId, reason: 'challenge', pins: CHALLENGE_PINS })
    .execute();
  await recountTotal(transaction, session.userId, session.seasonId);
  return CHALLENGE_PINS;
}

/** Recounts a day and the user's totals after one of the day's sessions was deleted. */
export async function recountDayPins(
  transaction: Database,
  userId: string,
  localDate: string,
): Promise<void> {
  const totals = await transaction
    .selectFrom('trophyTotals')
    .select('seasonId')
    .where('userId', '=', userId)
    .execute();
  for (const { seasonId } of totals) {
    await replaceDayEntries(transaction, userId, seasonId, localDate);
    await recountTotal(transaction, userId, seasonId);
  }
}
