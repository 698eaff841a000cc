import { createTestUser, setUpTestApi, type TestUser } from '@traccia/dev/testing/api';
import { createFriendship, getFriendList } from '@traccia/dev/testing/api/social';
import { DAY_MS } from '@traccia/domain/time';

const EMPTY_LIST = { friends: [], incomingRequests: [], outgoingRequests: [] };

const api = setUpTestApi();
let anna: TestUser;
let bruno: TestUser;

beforeEach(async () => {
  anna = await createTestUser(api, { username: 'anna' });
  bruno = await createTestUser(api, { username: 'bruno' });
});

function sendRequest(sender: TestUser, username: string) {
  return sender.post('/friend-requests', { username });
}

async function declineRequestFromAnna() {
  await sendRequest(anna, 'bruno');
  await bruno.post(`/friend-requests/${anna.id}/decline`);
}

describe('POST /friend-requests', () => {
  it('lists the request for both users with only the id and username', async () => {
    await sendRequest(anna, 'bruno');

    expect(await getFriendList(anna)).toEqual({
      ...EMPTY_LIST,
      outgoingRequests: [{ id: bruno.id, username: 'bruno' }],
    });
    expect(await getFriendList(bruno)).toEqual({
      ...EMPTY_LIST,
      incomingRequests: [{ id: anna.id, username: 'anna' }],
    });
  });

  it('ignores the case of the username', async () => {
    const response = await sendRequest(anna, 'BRUNO');

    expect(response.json()).toEqual({
      user: { id: bruno.id, username: 'bruno' },
      status: 'pending',
    });
  });

  it.each([
    ['nobody', 404, 'user_not_found'],
    ['anna', 422, 'own_username'],
    ['a', 400, 'invalid_request'],
  ])('refuses username %s with %d %s', async (username, expectedStatus, expectedCode) => {
    const response = await sendRequest(anna, username);

    expect([response.statusCode, response.json().code]).toEqual([expectedStatus, expectedCode]);
  });

  it('refuses a request to a friend', async () => {
    await createFriendship(anna, bruno);

    expect((await sendRequest(bruno, 'anna')).json().code).toBe('already_friends');
  });

  it('notifies once for a repeated request', async () => {
    await sendRequest(anna, 'bruno');
    await sendRequest(anna, 'bruno');

    expect(api.pushSender.messages).toHaveLength(1);
  });

  it('accepts the pending request of the other user', async () => {
    await sendRequest(anna, 'bruno');

    expect((await sendRequest(bruno, 'anna')).json().status).toBe('accepted');
  });

  it('makes one friendship of two concurrent crossed requests', async () => {
    const responses = await Promise.all([sendRequest(anna, 'bruno'), sendRequest(bruno, 'anna')]);

    expect(responses.map((response) => response.json().status).sort()).toEqual([
      'accepted',
      'pending',
    ]);
    expect(await api.db.selectFrom('friendships').select('status').execute()).toEqual([
      { status: 'accepted' },
    ]);
  });

  it('refuses a sixth request to one user within an hour', async () => {
    for (let index = 0; index < 5; index++) {
      await sendRequest(anna, 'bruno');
      await anna.delete(`/friend-requests/${bruno.id}`);
    }

    expect((await sendRequest(anna, 'bruno')).statusCode).toBe(429);
  });
});

describe('accepting', () => {
  it('makes both users friends', async () => {
    await sendRequest(anna, 'bruno');

    await bruno.post(`/friend-requests/${anna.id}/accept`);

    expect(await getFriendList(anna)).toMatchObject({ ...EMPTY_LIST, friends: [{ id: bruno.id }] });
    expect(await getFriendList(bruno)).toMatchObject({ ...EMPTY_LIST, friends: [{ id: anna.id }] });
  });

  it('is refused for the sender of the request', async () => {
    await sendRequest(anna, 'bruno');

    const response = await anna.post(`/friend-requests/${bruno.id}/accept`);

    expect(response.json().code).toBe('request_not_found');
  });

  it('is idempotent', async () => {
    await createFriendship(anna, bruno);

    expect((await bruno.post(`/friend-requests/${anna.id}/accept`)).statusCode).toBe(204);
  });

  it('is refused after the request was canceled', async () => {
    await sendRequest(anna, 'bruno');
    await anna.delete(`/friend-requests/${bruno.id}`);

    expect((await bruno.post(`/friend-requests/${anna.id}/accept`)).statusCode).toBe(404);
  });
});

describe('declining', () => {
  it('removes the request from both lists', async () => {
    await declineRequestFromAnna();

    expect([await getFriendList(anna), await getFriendList(bruno)]).toEqual([
      EMPTY_LIST,
      EMPTY_LIST,
    ]);
  });

  it('blocks a new request until 30 days have passed', async () => {
    await declineRequestFromAnna();
    api.clock.advanceBy(30 * DAY_MS - 1);

    expect((await sendRequest(anna, 'bruno')).json().code).toBe('request_declined');
  });

  it('allows a new request after 30 days', async () => {
    await declineRequestFromAnna();
    api.clock.advanceBy(30 * DAY_MS);

    expect((await sendRequest(anna, 'bruno')).json().status).toBe('pending');
  });

  it.each(['/friend-requests', '/friends'])('keeps the block after DELETE %s/:id', async (path) => {
    await declineRequestFromAnna();

    await anna.delete(`${path}/${bruno.id}`);

    expect((await sendRequest(anna, 'bruno')).json().code).toBe('request_declined');
  });

  it('lets the user who declined send a request', async () => {
    await declineRequestFromAnna();

    expect((await sendRequest(bruno, 'anna')).json().status).toBe('pending');
  });
});

describe('DELETE /friends/:id', () => {
  it.each(['requester', 'addressee'])('ends the friendship when the %s asks', async (role) => {
    await createFriendship(anna, bruno);
    const [user, friend] = role === 'requester' ? [anna, bruno] : [bruno, anna];

    await user.delete(`/friends/${friend.id}`);

    expect([await getFriendList(anna), await getFriendList(bruno)]).toEqual([
      EMPTY_LIST,
      EMPTY_LIST,
    ]);
  });

  it('leaves the friendship of two other users unchanged', async () => {
    await createFriendship(anna, bruno);
    const carla = await createTestUser(api);

    await carla.delete(`/friends/${bruno.id}`);

    expect((await getFriendList(bruno)).friends).toHaveLength(1);
  });
});
