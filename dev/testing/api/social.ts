import { randomUUID } from 'node:crypto';
import type { NewUser } from '@traccia/api/src/accounts/repository';
import type { SyncedSession } from '@traccia/domain/sessions';
import {
  listResults,
  selectBestResults,
  type Challenge,
  type ChallengeResult,
  type ChallengeSubject,
  type FriendList,
} from '@traccia/domain/social';
import type { LightMyRequestResponse } from 'fastify';
import { createTestUser, type TestApi, type TestUser } from './testApi';

const MAX_SPEED: ChallengeSubject = { metric: 'maxSpeed', slopeId: null };

export async function createFriendship(requester: TestUser, addressee: TestUser): Promise<void> {
  await requester.post('/friend-requests', { username: addressee.username });
  await addressee.post(`/friend-requests/${requester.id}/accept`);
}

/** Creates the friends `anna` and `bruno`, and discards the notifications that this sends. */
export async function createFriends(
  api: TestApi,
  overrides: Partial<NewUser> = {},
): Promise<[TestUser, TestUser]> {
  const anna = await createTestUser(api, { username: 'anna', ...overrides });
  const bruno = await createTestUser(api, { username: 'bruno', ...overrides });
  await createFriendship(anna, bruno);
  api.pushSender.messages.length = 0;
  return [anna, bruno];
}

export async function getFriendList(user: TestUser): Promise<FriendList> {
  return (await user.get('/friends')).json();
}

export async function getChallenges(user: TestUser): Promise<Challenge[]> {
  return (await user.get('/challenges')).json().challenges;
}

export function sendChallenge(
  sender: TestUser,
  friend: TestUser,
  session: Pick<SyncedSession, 'id'>,
  { metric, slopeId } = MAX_SPEED,
  challengeId: string = randomUUID(),
): Promise<LightMyRequestResponse> {
  const body = { friendId: friend.id, sessionId: session.id, metric, slopeId };
  return sender.put(`/challenges/${challengeId}`, body);
}

/** The session's best time on each slope. */
export function listSlopeResults({ analysis }: SyncedSession): ChallengeResult[] {
  const results = selectBestResults(listResults(analysis.segments));
  return results.filter(({ metric }) => metric === 'slopeTime');
}
