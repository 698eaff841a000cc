import { randomUUID } from 'node:crypto';
import type { PositionUpdate } from '@traccia/domain/social';
import { createSampleResort } from './resorts';
import { uploadTestPhoto, uploadTestSession } from './sessions';
import { createFriends, sendChallenge } from './social';
import { createTestUser, type TestApi, type TestUser } from './testApi';
import { createTestSeason } from './trophy';

export interface PopulatedAccount {
  owner: TestUser;
  friend: TestUser;
  /** Has sent `owner` a friend request. */
  requester: TestUser;
  seasonId: string;
  sessionId: string;
  photoId: string;
  challengeId: string;
  position: PositionUpdate;
}

/** Creates `anna`, who has joined the Trophy and has a session, a photo, a friend and a challenge. */
export async function createPopulatedAccount(api: TestApi): Promise<PopulatedAccount> {
  const { lifts } = await createSampleResort(api, 'kronplatz');
  const seasonId = await createTestSeason(api);
  const [owner, friend] = await createFriends(api, { trophyJoined: true, shareLocation: true });
  const requester = await createTestUser(api);
  await requester.post('/friend-requests', { username: owner.username });

  const session = await uploadTestSession(owner, { runCount: 1 });
  const [photoId, challengeId] = [randomUUID(), randomUUID()];
  await uploadTestPhoto(owner, session.id, { id: photoId });
  await sendChallenge(owner, friend, session, undefined, challengeId);
  const position = { ...lifts[0]!.topGeo, recordedAt: new Date(api.clock.getTime()).toISOString() };
  await owner.put('/me/position', position);

  return {
    owner,
    friend,
    requester,
    seasonId,
    sessionId: session.id,
    photoId,
    challengeId,
    position,
  };
}
