import type { ChallengeSubject } from '@traccia/domain/social';
import type { Expression, ExpressionBuilder, Insertable, Selectable, SqlBool } from 'kysely';
import type { Database } from '../db/database';
import type { Tables } from '../db/tables';

export type ChallengeRow = Selectable<Tables['challenges']>;
type UserPair = readonly [string, string];

export interface Attempt {
  challengeId: string;
  sessionId: string;
  value: number;
  receivedAt: Date;
  resortName: string | null;
}

function matchPair(
  eb: ExpressionBuilder<Tables, 'challenges'>,
  [firstId, secondId]: UserPair,
): Expression<SqlBool> {
  return eb.or([
    eb.and({ senderId: firstId, recipientId: secondId }),
    eb.and({ senderId: secondId, recipientId: firstId }),
  ]);
}

export function findChallenge(db: Database, id: string): Promise<ChallengeRow | undefined> {
  return db.selectFrom('challenges').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function insertChallenge(
  db: Database,
  challenge: Insertable<Tables['challenges']>,
): Promise<void> {
  await db.insertInto('challenges').values(challenge).execute();
}

export async function updateChallenge(
  db: Database,
  id: string,
  changes: Partial<Pick<ChallengeRow, 'winningSessionId' | 'pins' | 'expiresAt'>>,
): Promise<void> {
  await db.updateTable('challenges').set(changes).where('id', '=', id).execute();
}

export async function countPairChallenges(
  db: Database,
  pair: UserPair,
  createdAfter: Date,
): Promise<number> {
  const { challengeCount } = await db
    .selectFrom('challenges')
    .select((eb) => eb.fn.countAll<number>().as('challengeCount'))
    .where((eb) => matchPair(eb, pair))
    .where('createdAt', '>', createdAfter)
    .executeTakeFirstOrThrow();
  return challengeCount;
}

/** A pair has at most one unexpired challenge per subject, beaten or not. */
export function lockUnexpiredChallenge(
  transaction: Database,
  pair: UserPair,
  { metric, slopeId }: ChallengeSubject,
  now: Date,
): Promise<ChallengeRow | undefined> {
  return transaction
    .selectFrom('challenges')
    .selectAll()
    .where((eb) => matchPair(eb, pair))
    .where('metric', '=', metric)
    .where('slopeId', 'is not distinct from', slopeId)
    .where('expiresAt', '>', now)
    .forUpdate()
    .executeTakeFirst();
}

export function lockUnexpiredReceivedChallenges(
  transaction: Database,
  recipientId: string,
  now: Date,
): Promise<ChallengeRow[]> {
  return transaction
    .selectFrom('challenges')
    .selectAll()
    .where('recipientId', '=', recipientId)
    .where('expiresAt', '>', now)
    .orderBy('id')
    .forUpdate()
    .execute();
}

export function lockChallengesWonBy(
  transaction: Database,
  sessionId: string,
): Promise<ChallengeRow[]> {
  return transaction
    .selectFrom('challenges')
    .selectAll()
    .where('winningSessionId', '=', sessionId)
    .orderBy('id')
    .forUpdate()
    .execute();
}

export async function expirePairChallenges(db: Database, pair: UserPair, now: Date): Promise<void> {
  await db
    .updateTable('challenges')
    .set({ expiresAt: now })
    .where((eb) => matchPair(eb, pair))
    .where('expiresAt', '>', now)
    .execute();
}

export async function insertAttempt(
  db: Database,
  attempt: Insertable<Tables['challengeAttempts']>,
): Promise<void> {
  await db.insertInto('challengeAttempts').values(attempt).execute();
}

/** In upload order. */
export async function listAttempts(db: Database, challengeIds: string[]): Promise<Attempt[]> {
  if (challengeIds.length === 0) return [];
  return db
    .selectFrom('challengeAttempts')
    .innerJoin('sessions', 'sessions.id', 'sessionId')
    .leftJoin('resorts', 'resorts.id', 'sessions.resortId')
    .select(['challengeId', 'sessionId', 'value', 'receivedAt', 'resorts.name as resortName'])
    .where('challengeId', 'in', challengeIds)
    .orderBy('uploadOrder')
    .execute();
}

/** Linked resorts can share a slope. */
export async function listSlopeResortIds(db: Database, slopeId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('resortSlopes')
    .select('resortId')
    .where('featureId', '=', slopeId)
    .orderBy('resortId')
    .execute();
  return rows.map(({ resortId }) => resortId);
}
