import {
  CHALLENGE_DURATION_MS,
  findBestResult,
  MAX_DAILY_CHALLENGE_COUNT,
  type Challenge,
  type ChallengeRequest,
} from '@traccia/domain/social';
import { DAY_MS } from '@traccia/domain/time';
import type { FastifyBaseLogger } from 'fastify';
import type { Database } from '../db/database';
import type { AppDependencies } from '../dependencies';
import { areFriends, lockPair } from '../friends/repository';
import { ApiError } from '../http/ApiError';
import type { NotificationEvent } from '../notifications/events';
import { sendNotifications } from '../notifications/service';
import { findSession } from '../sessions/repository';
import { createSessionNotFoundError } from '../sessions/service';
import { getChallenge } from './challengeViews';
import {
  countPairChallenges,
  findChallenge,
  insertChallenge,
  listSlopeResortIds,
  lockUnexpiredChallenge,
  updateChallenge,
  type ChallengeRow,
} from './repository';

type ChallengeTarget = Pick<ChallengeRow, 'targetValue' | 'slopeName' | 'resortId'>;

/** Reads the target from the server's own analysis of the sender's session. */
async function getTarget(
  db: Database,
  senderId: string,
  request: ChallengeRequest,
): Promise<ChallengeTarget> {
  const { sessionId, metric, slopeId } = request;
  const session = await findSession(db, sessionId);
  if (session?.userId !== senderId) throw createSessionNotFoundError(sessionId);
  if (session.ineligibleReason) {
    const message = `Session ${sessionId} is ineligible: ${session.ineligibleReason}`;
    throw new ApiError(422, 'session_ineligible', message);
  }
  const result = findBestResult(session.analysis.segments, request);
  if (!result) {
    const message = `Session ${sessionId} has no result for metric ${metric} and slopeId ${slopeId}`;
    throw new ApiError(422, 'result_not_found', message);
  }

  let { resortId } = session;
  if (slopeId !== null) {
    const slopeResortIds = await listSlopeResortIds(db, slopeId);
    resortId = slopeResortIds.find((id) => id === session.resortId) ?? slopeResortIds[0] ?? null;
  }
  return { targetValue: result.value, slopeName: result.slopeName, resortId };
}

async function enforcePairLimits(
  transaction: Database,
  senderId: string,
  request: ChallengeRequest,
  now: Date,
): Promise<void> {
  const pair = [senderId, request.friendId] as const;
  const previous = await lockUnexpiredChallenge(transaction, pair, request, now);
  if (previous && !previous.winningSessionId) {
    throw new ApiError(409, 'challenge_already_open', `Challenge ${previous.id} is still open`);
  }
  const dayStart = new Date(now.getTime() - DAY_MS);
  if ((await countPairChallenges(transaction, pair, dayStart)) >= MAX_DAILY_CHALLENGE_COUNT) {
    const message = `The pair has created ${MAX_DAILY_CHALLENGE_COUNT} challenges in 24 hours`;
    throw new ApiError(409, 'challenge_limit_reached', message);
  }
  // Otherwise deleting its winning session would reopen the previous challenge beside the new one.
  if (previous) await updateChallenge(transaction, previous.id, { expiresAt: now });
}

/** Idempotent: the phone chooses `challengeId`, and a repeated request returns the stored one. */
export async function createChallenge(
  dependencies: AppDependencies,
  log: FastifyBaseLogger,
  { id, senderId }: Pick<ChallengeRow, 'id' | 'senderId'>,
  request: ChallengeRequest,
): Promise<Challenge> {
  const { db, clock } = dependencies;
  const { friendId: recipientId, metric, slopeId } = request;

  const events = await db
    .transaction()
    .execute(async (transaction): Promise<NotificationEvent[]> => {
      await lockPair(transaction, senderId, recipientId);
      const existing = await findChallenge(transaction, id);
      if (existing?.senderId === senderId) return [];
      if (existing) throw new ApiError(409, 'id_conflict', `Challenge id ${id} is in use`);
      if (!(await areFriends(transaction, senderId, recipientId))) {
        throw new ApiError(404, 'friend_not_found', `User ${recipientId} is not a friend`);
      }

      const createdAt = new Date(clock.getTime());
      const expiresAt = new Date(createdAt.getTime() + CHALLENGE_DURATION_MS);
      const target = await getTarget(transaction, senderId, request);
      await enforcePairLimits(transaction, senderId, request, createdAt);
      await insertChallenge(transaction, {
        id,
        senderId,
        recipientId,
        metric,
        slopeId,
        ...target,
        createdAt,
        expiresAt,
      });
      return [
        {
          type: 'challengeReceived',
          recipientId,
          actorId: senderId,
          challengeId: id,
          metric,
          slopeName: target.slopeName,
          value: target.targetValue,
        },
      ];
    });

  await sendNotifications(dependencies, log, events);
  return getChallenge(dependencies, senderId, id);
}
