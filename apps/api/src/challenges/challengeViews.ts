import { groupBy } from '@traccia/domain/collections';
import { getChallengeState, isBetterValue, type Challenge } from '@traccia/domain/social';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import type { AppDependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import { listAttempts, type Attempt, type ChallengeRow } from './repository';

const MAX_LISTED_CHALLENGE_COUNT = 200;

interface ViewerRow extends ChallengeRow {
  opponentId: string;
  opponentUsername: string;
  resortName: string | null;
}

/** Open challenges come first, so the limit drops only the oldest of the ended ones. */
function listViewerRows(
  db: Database,
  viewerId: string,
  now: Date,
  challengeId?: string,
): Promise<ViewerRow[]> {
  const opponentId = sql<string>`case when sender_id = ${viewerId} then recipient_id else sender_id end`;
  const query = db
    .selectFrom('challenges')
    .innerJoin('users', (join) => join.on('users.id', '=', opponentId))
    .leftJoin('resorts', 'resorts.id', 'challenges.resortId')
    .selectAll('challenges')
    .select([
      'users.id as opponentId',
      'username as opponentUsername',
      'resorts.name as resortName',
    ])
    .where((eb) => eb.or({ senderId: viewerId, recipientId: viewerId }))
    .orderBy(sql`winning_session_id is null and expires_at > ${now}`, 'desc')
    .orderBy('challenges.createdAt', 'desc')
    .limit(MAX_LISTED_CHALLENGE_COUNT);
  return (challengeId ? query.where('challenges.id', '=', challengeId) : query).execute();
}

function findBestAttempt({ metric }: ChallengeRow, attempts: Attempt[]): Attempt | undefined {
  return attempts.reduce<Attempt | undefined>(
    (best, attempt) => (!best || isBetterValue(metric, attempt.value, best.value) ? attempt : best),
    undefined,
  );
}

/** Where someone skied is location, so a viewer never receives the resort of the other's session. */
function mapChallenge(row: ViewerRow, attempts: Attempt[], viewerId: string, now: Date): Challenge {
  const role = row.senderId === viewerId ? 'sender' : 'recipient';
  const win = attempts.find(({ sessionId }) => sessionId === row.winningSessionId);
  const ownAttempt = role === 'recipient' ? (win ?? findBestAttempt(row, attempts)) : undefined;
  const isResortVisible = role === 'sender' || row.metric === 'slopeTime';
  const expiryT = row.expiresAt.getTime();
  const state = getChallengeState({ role, isBeaten: win !== undefined, expiryT }, now.getTime());
  return {
    id: row.id,
    role,
    opponent: { id: row.opponentId, username: row.opponentUsername },
    metric: row.metric,
    slopeId: row.slopeId,
    slopeName: row.slopeName,
    resortName: isResortVisible ? row.resortName : (ownAttempt?.resortName ?? null),
    targetValue: row.targetValue,
    responseValue: (win ?? ownAttempt)?.value ?? null,
    state,
    pins: state === 'won' ? row.pins : 0,
    createdAt: row.createdAt.toISOString(),
    expiresAt: row.expiresAt.toISOString(),
    endedAt: state === 'open' ? null : (win?.receivedAt ?? row.expiresAt).toISOString(),
  };
}

async function loadChallenges(
  { db, clock }: AppDependencies,
  viewerId: string,
  challengeId?: string,
): Promise<Challenge[]> {
  const now = new Date(clock.getTime());
  const rows = await listViewerRows(db, viewerId, now, challengeId);
  const challengeIds = rows.map(({ id }) => id);
  const attempts = groupBy(await listAttempts(db, challengeIds), ({ challengeId }) => challengeId);
  return rows.map((row) => mapChallenge(row, attempts.get(row.id) ?? [], viewerId, now));
}

export async function listChallenges(
  dependencies: AppDependencies,
  viewerId: string,
): Promise<Challenge[]> {
  const challenges = await loadChallenges(dependencies, viewerId);
  const open = challenges.filter(({ endedAt }) => endedAt === null);
  const ended = challenges.filter(({ endedAt }) => endedAt !== null);
  return [
    ...open.sort((first, second) => first.expiresAt.localeCompare(second.expiresAt)),
    ...ended.sort((first, second) => second.endedAt!.localeCompare(first.endedAt!)),
  ];
}

/** Throws a 404 unless the viewer is the sender or the recipient. */
export async function getChallenge(
  dependencies: AppDependencies,
  viewerId: string,
  challengeId: string,
): Promise<Challenge> {
  const [challenge] = await loadChallenges(dependencies, viewerId, challengeId);
  if (!challenge) {
    throw new ApiError(404, 'challenge_not_found', `The user has no challenge ${challengeId}`);
  }
  return challenge;
}
