import { createTestUser, setUpTestApi, type TestUser } from '@traccia/dev/testing/api';
import { createSampleResort } from '@traccia/dev/testing/api/resorts';
import { uploadTestSession } from '@traccia/dev/testing/api/sessions';
import {
  createFriends,
  createFriendship,
  getChallenges,
  getFriendList,
  sendChallenge,
} from '@traccia/dev/testing/api/social';
import { formatNotification } from './texts';

const api = setUpTestApi();
let anna: TestUser;
let bruno: TestUser;

function failPushSender() {
  jest.spyOn(api.pushSender, 'send').mockRejectedValue(new Error('The sender is unavailable'));
}

describe('friend requests', () => {
  beforeEach(async () => {
    anna = await createTestUser(api, { username: 'anna' });
    bruno = await createTestUser(api, { username: 'bruno', language: 'it' });
  });

  it('notifies each user in their own language', async () => {
    await createFriendship(anna, bruno);

    expect(api.pushSender.messages).toMatchObject([
      { userId: bruno.id, body: 'anna vuole aggiungerti agli amici.', data: { actorId: anna.id } },
      { userId: anna.id, body: 'bruno accepted your friend request.', data: { actorId: bruno.id } },
    ]);
  });

  it('does not notify the sender of a declined request', async () => {
    await anna.post('/friend-requests', { username: 'bruno' });

    await bruno.post(`/friend-requests/${anna.id}/decline`);

    expect(api.pushSender.messages).toMatchObject([{ userId: bruno.id }]);
  });

  it('does not notify a user with notifyFriendRequests off', async () => {
    await bruno.patch('/me', { notifyFriendRequests: false });

    await createFriendship(anna, bruno);

    expect(api.pushSender.messages).toMatchObject([{ userId: anna.id }]);
  });

  it('succeeds when the sender fails', async () => {
    failPushSender();

    const response = await anna.post('/friend-requests', { username: 'bruno' });

    expect(response.statusCode).toBe(200);
    expect((await getFriendList(bruno)).incomingRequests).toHaveLength(1);
  });
});

describe('challenges', () => {
  beforeEach(async () => {
    await createSampleResort(api);
    [anna, bruno] = await createFriends(api);
  });

  async function challengeBruno(): Promise<string> {
    const session = await uploadTestSession(anna, { maxSpeedKmh: 62 });
    return (await sendChallenge(anna, bruno, session)).json().id;
  }

  async function beatChallenge() {
    api.clock.setTime('2027-01-16T17:00:00Z');
    await uploadTestSession(bruno, { startedAt: '2027-01-16T08:00:00Z', maxSpeedKmh: 65 });
  }

  it('notifies the recipient with a link to the challenge', async () => {
    const challengeId = await challengeBruno();

    expect(api.pushSender.messages).toEqual([
      {
        userId: bruno.id,
        title: 'anna challenged you',
        body: 'You have 7 days to beat 62 km/h. Ski within your ability.',
        data: { url: `traccia://challenges/${challengeId}`, actorId: anna.id },
      },
    ]);
  });

  it('notifies both users of the result in their own units', async () => {
    await anna.patch('/me', { units: 'imperial' });
    await challengeBruno();

    await beatChallenge();

    expect(api.pushSender.messages.slice(1)).toMatchObject([
      { userId: bruno.id, title: 'Challenge won', body: 'You beat anna with 65 km/h.' },
      { userId: anna.id, title: 'Challenge lost', body: 'bruno beat you with 40 mph.' },
    ]);
  });

  it('does not notify a user with notifyChallenges off', async () => {
    await bruno.patch('/me', { notifyChallenges: false });
    await challengeBruno();

    await beatChallenge();

    expect(api.pushSender.messages).toMatchObject([{ userId: anna.id }]);
  });

  it('opens and settles when the sender fails', async () => {
    failPushSender();
    await challengeBruno();

    await beatChallenge();

    expect(await getChallenges(bruno)).toMatchObject([{ state: 'won' }]);
  });

  it('writes a slope time in minutes and seconds', () => {
    const { body } = formatNotification(
      {
        type: 'challengeWon',
        recipientId: bruno.id,
        actorId: anna.id,
        challengeId: 'challenge',
        metric: 'slopeTime',
        slopeName: 'Sylvester',
        value: 419.6,
      },
      bruno,
      'anna',
    );

    expect(body).toBe('You beat anna with 7:00 on Sylvester.');
  });
});
