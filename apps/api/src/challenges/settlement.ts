import { findBestResult, isBetterValue } from '@traccia/domain/social';
import type { Database } from '../db/database';
import type { NotificationEvent } from '../notifications/events';
import type { SessionRow } from '../sessions/repository';
import { awardChallengePins } from '../trophy/pins';
import {
  insertAttempt,
  listAttempts,
  lockChallengesWonBy,
  lockUnexpiredReceivedChallenges,
  updateChallenge,
  type ChallengeRow,
} from './repository';

// Each function here runs in a transaction that has called `lockUser` for the session's owner.

async function recordWin(
  transaction: Database,
  challengeId: string,
  sessionId: string,
): Promise<void> {
  const pins = await awardChallengePins(transaction, sessionId);
  await updateChallenge(transaction, challengeId, { winningSessionId: sessionId, pins });
}

function createResultEvents(challenge: ChallengeRow, value: number): NotificationEvent[] {
  const { id: challengeId, senderId, recipientId, metric, slopeName } = challenge;
  const result = { challengeId, metric, slopeName, value };
  return [
    { ...result, type: 'challengeWon', recipientId, actorId: senderId },
    { ...result, type: 'challengeLost', recipientId: senderId, actorId: recipientId },
  ];
}

/**
 * Enters a new session in the challenges that its owner has received. Resolves the notifications
 * to send after the commit.
 */
export async function settleChallenges(
  transaction: Database,
  session: SessionRow,
): Promise<NotificationEvent[]> {
  if (session.ineligibleReason) return [];
  const { id: sessionId, userId, analysis, receivedAt } = session;

  const events: NotificationEvent[] = [];
  for (const challenge of await lockUnexpiredReceivedChallenges(transaction, userId, receivedAt)) {
    const result = findBestResult(analysis.segments, challenge, challenge.createdAt.getTime());
    if (!result) continue;

    // Stored for a beaten challenge too, in case its winning session is deleted.
    const { value } = result;
    await insertAttempt(transaction, { challengeId: challenge.id, sessionId, value });
    if (challenge.winningSessionId) continue;

    if (isBetterValue(challenge.metric, value, challenge.targetValue)) {
      await recordWin(transaction, challenge.id, sessionId);
      events.push(...createResultEvents(challenge, value));
    }
  }
  return events;
}

/**
 * Undoes the wins of a session that is about to be deleted. Each passes to the next session that
 * beat the target in time. Without one, the challenge is open again, or expired.
 */
export async function revokeChallengeWins(transaction: Database, sessionId: string): Promise<void> {
  for (const { id, metric, targetValue } of await lockChallengesWonBy(transaction, sessionId)) {
    const attempts = await listAttempts(transaction, [id]);
    const nextWin = attempts.find(
      (attempt) =>
        attempt.sessionId !== sessionId && isBetterValue(metric, attempt.value, targetValue),
    );
    if (nextWin) {
      await recordWin(transaction, id, nextWin.sessionId);
    } else {
      await updateChallenge(transaction, id, { winningSessionId: null, pins: 0 });
    }
  }
}
