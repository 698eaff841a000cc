import { randomUUID } from 'node:crypto';
import { createChallenge } from '@traccia/api/src/challenges/service';
import { settleChallenges } from '@traccia/api/src/challenges/settlement';
import { findTrack, type SessionRow } from '@traccia/api/src/sessions/repository';
import { saveSession } from '@traccia/api/src/sessions/service';
import type { SyncedSession } from '@traccia/domain/sessions';
import { listResults, type ChallengeSubject } from '@traccia/domain/social';
import { DAY_MS } from '@traccia/domain/time';
import { decodeTrack } from '@traccia/domain/tracking';
import { FakePushSender } from '../api/FakePushSender';
import { createSessionUpload } from '../sampleData/createSessionUpload';
import type { SeedContext } from './SeedContext';
import { findUserId } from './seedFriends';
import { DEMO_USERNAME } from './testLogins';

const MAX_SPEED: ChallengeSubject = { metric: 'maxSpeed', slopeId: null };

/** The production services with the clock at `time`, sending no notifications. */
function createPastContext(context: SeedContext, time: number): SeedContext {
  return { ...context, clock: { getTime: () => time }, pushSender: new FakePushSender() };
}

/** Uploads the route of `demoSession` as a friend's, on another day and at another speed. */
async function uploadFriendSession(
  context: SeedContext,
  userId: string,
  demoSession: SessionRow,
  { dayOffset, speedFactor }: { dayOffset: number; speedFactor: number },
): Promise<SyncedSession> {
  const demoStartT = demoSession.startedAt.getTime();
  const startT = demoStartT + dayOffset * DAY_MS;
  const track = await findTrack(context.db, demoSession.userId, demoSession.id);
  const points = decodeTrack(track!).map((point) => ({
    ...point,
    t: startT + Math.round((point.t - demoStartT) / speedFactor),
    speedMs: point.speedMs && point.speedMs * speedFactor,
  }));
  const endT = points.at(-1)!.t;
  const upload = createSessionUpload({ startT, endT, points, pauses: [], trim: null });
  return saveSession(createPastContext(context, endT), context.log, userId, randomUUID(), upload);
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
    .where('ineligibleReason', 'is', null)
    .where('runCount', '>', 0)
    .orderBy('startedAt', 'desc')
    .limit(5)
    .execute();
  if (!latest || !earlier || !earliest) return;

  // Expired.
  await sendChallenge(context, [demoId, sofiaId], earliest, MAX_SPEED);

  // Lost.
  await sendChallenge(context, [demoId, lukasId], earlier, MAX_SPEED);
  await uploadFriendSession(context, lukasId, earlier, { dayOffset: 1, speedFactor: 1.05 });

  // Won, and open with an unsuccessful attempt.
  const slowDay = await uploadFriendSession(context, matteoId, latest, {
    dayOffset: -2,
    speedFactor: 0.94,
  });
  await sendChallenge(context, [matteoId, demoId], slowDay, MAX_SPEED);
  const fastDay = await uploadFriendSession(context, matteoId, latest, {
    dayOffset: -1,
    speedFactor: 1.06,
  });
  const slope = listResults(fastDay.analysis.segments).find(({ metric }) => metric === 'slopeTime');
  if (slope) await sendChallenge(context, [matteoId, demoId], fastDay, slope);
  await db.transaction().execute((transaction) => settleChallenges(transaction, latest));

  // Open and waiting for the friend.
  await sendChallenge(context, [demoId, lukasId], latest, MAX_SPEED);
}
