import type { FriendRequestResult } from '@traccia/domain/social';
import { DAY_MS } from '@traccia/domain/time';
import type { FastifyBaseLogger } from 'fastify';
import { findUserById, findUserByUsername } from '../accounts/repository';
import { consumeRateLimits } from '../auth/rateLimits';
import { expirePairChallenges } from '../challenges/repository';
import type { AppDependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import type { NotificationEvent } from '../notifications/events';
import { sendNotifications } from '../notifications/service';
import {
  areFriends,
  deleteFriendship,
  findFriendship,
  lockPair,
  upsertFriendship,
  type Friendship,
} from './repository';

const RESEND_DELAY_MS = 30 * DAY_MS;
const MAX_REQUESTS_PER_HOUR = 30;
/** Limits the notifications that repeated sending and canceling can cause. */
const MAX_REQUESTS_PER_HOUR_TO_ONE_USER = 5;

function createUserNotFoundError(username: string): ApiError {
  return new ApiError(404, 'user_not_found', `No user has username "${username}"`);
}

function assertResendAllowed(previous: Friendship | undefined, now: Date): void {
  if (previous?.status !== 'declined' || !previous.respondedAt) return;
  const allowedAt = new Date(previous.respondedAt.getTime() + RESEND_DELAY_MS);
  if (now < allowedAt) {
    const message = `The request was declined; retry at ${allowedAt.toISOString()}`;
    throw new ApiError(409, 'request_declined', message);
  }
}

/** Accepts the other user's request if there is one. Repeating a pending request changes nothing. */
export async function sendFriendRequest(
  dependencies: AppDependencies,
  log: FastifyBaseLogger,
  userId: string,
  username: string,
): Promise<FriendRequestResult> {
  const { db, clock } = dependencies;
  const now = new Date(clock.getTime());
  const other = await findUserByUsername(db, username);
  if (!other) throw createUserNotFoundError(username);
  if (other.id === userId) throw new ApiError(422, 'own_username', 'username is the sender');

  const limits = [
    { key: `friend-request:${userId}`, maxPerHour: MAX_REQUESTS_PER_HOUR },
    { key: `friend-request:${userId}:${other.id}`, maxPerHour: MAX_REQUESTS_PER_HOUR_TO_ONE_USER },
  ];
  await consumeRateLimits(db, limits, now);

  const events: NotificationEvent[] = [];
  const status = await db.transaction().execute(async (transaction) => {
    await lockPair(transaction, userId, other.id);
    if (!(await findUserById(transaction, other.id))) throw createUserNotFoundError(username);
    const outgoing = await findFriendship(transaction, userId, other.id);
    const incoming = await findFriendship(transaction, other.id, userId);

    if (outgoing?.status === 'accepted' || incoming?.status === 'accepted') {
      throw new ApiError(409, 'already_friends', `User ${other.id} is already a friend`);
    }
    if (incoming?.status === 'pending') {
      await upsertFriendship(transaction, { ...incoming, status: 'accepted', respondedAt: now });
      events.push({ type: 'friendRequestAccepted', recipientId: other.id, actorId: userId });
      return 'accepted';
    }
    if (outgoing?.status === 'pending') return 'pending';

    assertResendAllowed(outgoing, now);
    await upsertFriendship(transaction, {
      requesterId: userId,
      addresseeId: other.id,
      status: 'pending',
      createdAt: now,
      respondedAt: null,
    });
    events.push({ type: 'friendRequestReceived', recipientId: other.id, actorId: userId });
    return 'pending';
  });

  await sendNotifications(dependencies, log, events);
  return { user: { id: other.id, username: other.username }, status };
}

/** Repeating an answer changes nothing. */
export async function answerFriendRequest(
  dependencies: AppDependencies,
  log: FastifyBaseLogger,
  answer: { requesterId: string; addresseeId: string; status: 'accepted' | 'declined' },
): Promise<void> {
  const { db, clock } = dependencies;
  const { requesterId, addresseeId, status } = answer;
  const isChanged = await db.transaction().execute(async (transaction) => {
    await lockPair(transaction, requesterId, addresseeId);
    const request = await findFriendship(transaction, requesterId, addresseeId);
    if (request?.status === status) return false;
    if (request?.status !== 'pending') {
      throw new ApiError(404, 'request_not_found', `User ${requesterId} has no pending request`);
    }
    const respondedAt = new Date(clock.getTime());
    await upsertFriendship(transaction, { ...request, status, respondedAt });
    return true;
  });

  if (isChanged && status === 'accepted') {
    await sendNotifications(dependencies, log, [
      { type: 'friendRequestAccepted', recipientId: requesterId, actorId: addresseeId },
    ]);
  }
}

export async function cancelFriendRequest(
  { db }: AppDependencies,
  requesterId: string,
  addresseeId: string,
): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    await lockPair(transaction, requesterId, addresseeId);
    await deleteFriendship(transaction, { requesterId, addresseeId, status: 'pending' });
  });
}

/** The pair's open challenges expire. Ended ones stay in both lists. */
export async function removeFriend(
  { db, clock }: AppDependencies,
  userId: string,
  friendId: string,
): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    await lockPair(transaction, userId, friendId);
    if (!(await areFriends(transaction, userId, friendId))) return;
    const status = 'accepted';
    await deleteFriendship(transaction, { requesterId: userId, addresseeId: friendId, status });
    await deleteFriendship(transaction, { requesterId: friendId, addresseeId: userId, status });
    await expirePairChallenges(transaction, [userId, friendId], new Date(clock.getTime()));
  });
}
