import { randomUUID } from 'node:crypto';
import { createRouteOutline } from '@traccia/domain/journal';
import type { SyncedSession } from '@traccia/domain/sessions';
import type { Challenge, Friend, FriendList } from '@traccia/domain/social';
import { getLocalDate } from '@traccia/domain/time';
import type { NewSession } from '@traccia/mobile/src/services/journal';
import { createSessionUpload } from '../sampleData/createSessionUpload';
import type { TestApp } from './mobile/createTestApp';
import { FakeApi } from './mobile/FakeApi';

export function createTestFriend(username: string, overrides: Partial<Friend> = {}): Friend {
  return { id: randomUUID(), username, isLocationShared: false, location: null, ...overrides };
}

/** A maximum speed challenge of 62 km/h from `marco`, with four days left on a test phone. */
export function createTestChallenge(overrides: Partial<Challenge> = {}): Challenge {
  return {
    id: randomUUID(),
    role: 'recipient',
    opponent: { id: randomUUID(), username: 'marco' },
    metric: 'maxSpeed',
    slopeId: null,
    slopeName: null,
    resortName: null,
    targetValue: 62,
    responseValue: null,
    state: 'open',
    pins: 0,
    createdAt: '2026-01-14T08:00:00.000Z',
    expiresAt: '2026-01-21T08:00:00.000Z',
    endedAt: null,
    ...overrides,
  };
}

export function respondWithFriends(api: FakeApi, list: Partial<FriendList>): void {
  api.respond('GET /friends', { friends: [], incomingRequests: [], outgoingRequests: [], ...list });
}

/** Answers the lists that the Friends tab reads. Each is empty unless given. */
export function createSocialApi({
  challenges = [],
  ...friendList
}: Partial<FriendList> & { challenges?: Challenge[] } = {}): FakeApi {
  const api = new FakeApi();
  respondWithFriends(api, friendList);
  api.respond('GET /challenges', { challenges });
  challenges.forEach((challenge) => api.respond(`GET /challenges/${challenge.id}`, challenge));
  api.respond('GET /notifications', { notifications: [] });
  return api;
}

export function acceptSessionUpload(
  api: FakeApi,
  session: NewSession,
  overrides: Partial<SyncedSession> = {},
): void {
  const { id, recording, analysis, resortName, timeZone, source } = session;
  const { stats, segments, resortId, isSuspect } = analysis;
  const syncedSession: SyncedSession = {
    ...createSessionUpload(recording),
    id,
    source,
    resortName,
    timeZone,
    localDate: getLocalDate(recording.startT, timeZone),
    analysis: { stats, segments, resortId, isSuspect },
    outline: createRouteOutline(analysis),
    photos: [],
    ineligibleReason: source === 'imported' ? 'imported' : null,
    ...overrides,
  };
  api.respond(`PUT /sessions/${id}`, syncedSession);
}

export async function saveUploadedSession(
  { api, services }: TestApp,
  session: NewSession,
): Promise<void> {
  acceptSessionUpload(api, session);
  await services.journal.saveSession(session);
  await services.journalSync.synchronize();
}

/** Chooses the id of the next challenge on this phone, and returns the route that creates it. */
export function mockNextChallengeId({ platform }: TestApp): string {
  const challengeId = randomUUID();
  jest.spyOn(platform.device, 'createUuid').mockReturnValueOnce(challengeId);
  return `PUT /challenges/${challengeId}`;
}
