import { randomUUID } from 'node:crypto';
import { createChallenge } from '@traccia/api/src/challenges/service';
import { settleChallenges } from '@traccia/api/src/challenges/settlement';
import { getTrailMap } from '@traccia/api/src/resorts/trailMapRepository';
import type { SessionRow } from '@traccia/api/src/sessions/repository';
import { saveSession } from '@traccia/api/src/sessions/service';
import type { SyncedSession } from '@traccia/domain/sessions';
import { findBestResult, listResults, type ChallengeSubject } from '@traccia/domain/social';
import { FakePushSender } from '../api/FakePushSender';
import { createSessionUpload } from '../sampleData/createSessionUpload';
import { generateSkiDay } from '../sampleData/generateSkiDay';
import type { SeedContext } from './SeedContext';
import { findUserId } from './seedFriends';
import { DEMO_USERNAME } from './testLogins';

const DAY_MS = 24 * 60 * 60_000;
const MAX_SPEED: ChallengeSubject = { metric: 'maxSpeed', slopeId: null };

/** The production services with the clock at `time`, sending no notifications. */
function createPastContext(context: SeedContext, time: number): SeedContext {
  return { ...context, clock: { getTime: () => time }, pushSender: new FakePushSender() };
}

/** Uploads a friend's day at the resort of `demoSession`, `dayOffset` days after it. */
async function uploadFriendSession(
  context: SeedContext,
  userId: string,
  demoSession: SessionRow,
  { dayOffset, speedOffsetKmh }: { dayOffset: number; speedOffsetKmh: number },
): Promise<SyncedSession> {
  const day = generateSkiDay({
    trailMap: await getTrailMap(context.db, demoSession.resortId!),
    startT: demoSession.startedAt.getTime() + dayOffset * DAY_MS,
    runCount: 10,
    maxSpeedKmh: Math.round(demoSession.analysis.stats.maxSpeedKmh) + speedOffsetKmh,
    intervalS: 3,
  });
  const pastContext = createPastContext(context, day.endT);
  return saveSession(pastContext, context.log, userId, randomUUID(), createSessionUpload(day));
}

/** Sends the challenge at the end of `session`. */
async function sendChallenge(
  context: SeedContext,
  [senderId, friendId]: [string, string],
  session: { id: string; endedAt: Date | string },
  { metric, slopeId }: ChallengeSubject,
): Promise<void> {
  const pastContext = createPastContext(context, new Date(session.endedAt).getTime());
  const request = { friendId, sessionId: session.id, metric, slopeId };
  await createChallenge(pastContext, context.log, { id: randomUUID(), senderId }, request);
}

/** A slope that both skied, on which the friend was faster. */
function findFasterSlope(
  session: SyncedSession,
  demoSession: SessionRow,
): ChallengeSubject | undefined {
  return listResults(session.analysis.segments).find((result) => {
    const demoResult = findBestResult(demoSession.analysis.segments, result);
    return result.metric === 'slopeTime' && demoResult !== null && result.value < demoResult.value;
  });
}

/** Gives the demo login a challenge in every state. Runs after its days have been saved. */
export async function seedChallenges(context: SeedContext): Promise<void> {
  const { db } = context;
  const [demoId, matteoId, lukasId, sofiaId] = await Promise.all(
    [DEMO_USERNAME, 'matteo_92', 'lukas', 'sofia'].map((username) => findUserId(db, username)),
  );
  if (!demoId || !matteoId || !lukasId || !sofiaId) return;
  const friendSessions = db.selectFrom('sessions').select('id').where('userId', '=', matteoId);
  const challenges = db.selectFrom('challenges').select('id');
  if (await friendSessions.union(challenges).executeTakeFirst()) return;

  const [latest, , earlier, , earliest] = await db
    .selectFrom('sessions')
    .selectAll()
    .where('userId', '=', demoId)
    .where('resortId', 'is not', null)
    .orderBy('startedAt', 'desc')
    .limit(5)
    .execute();
  if (!latest || !earlier || !earliest) return;

  // Expired.
  await sendChallenge(context, [demoId, sofiaId], earliest, MAX_SPEED);

  // Lost.
  await sendChallenge(context, [demoId, lukasId], earlier, MAX_SPEED);
  await uploadFriendSession(context, lukasId, earlier, { dayOffset: 1, speedOffsetKmh: 3 });

  // Won, and open with an unsuccessful attempt.
  const slowDay = await uploadFriendSession(context, matteoId, latest, {
    dayOffset: -2,
    speedOffsetKmh: -3,
  });
  await sendChallenge(context, [matteoId, demoId], slowDay, MAX_SPEED);
  const fastDay = await uploadFriendSession(context, matteoId, latest, {
    dayOffset: -1,
    speedOffsetKmh: 14,
  });
  const slope = findFasterSlope(fastDay, latest);
  if (slope) await sendChallenge(context, [matteoId, demoId], fastDay, slope);
  await db.transaction().execute((transaction) => settleChallenges(transaction, latest));

  // Open and waiting for the friend.
  await sendChallenge(context, [demoId, lukasId], latest, MAX_SPEED);
}
