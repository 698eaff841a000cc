import { createTestUser, setUpTestApi, type TestUser } from '@traccia/dev/testing/api';
import type { PendingNotification } from '@traccia/domain/social';
import { DAY_MS } from '@traccia/domain/time';
import { createDatabasePushSender } from './createDatabasePushSender';

const WEEK_MS = 7 * DAY_MS;

const api = setUpTestApi();
let anna: TestUser;
let bruno: TestUser;

beforeEach(async () => {
  anna = await createTestUser(api);
  bruno = await createTestUser(api);
});

function sendToAnna(title: string) {
  const data = { url: 'traccia://friends', actorId: bruno.id };
  return createDatabasePushSender(api.db, api.clock).send(anna.id, title, 'Body', data);
}

async function getNotifications(user: TestUser): Promise<PendingNotification[]> {
  return (await user.get('/notifications')).json().notifications;
}

describe('GET /notifications', () => {
  it('returns stored messages, oldest first', async () => {
    await sendToAnna('First');
    await sendToAnna('Second');

    expect(await getNotifications(anna)).toEqual([
      { id: expect.any(String), title: 'First', body: 'Body', url: 'traccia://friends' },
      { id: expect.any(String), title: 'Second', body: 'Body', url: 'traccia://friends' },
    ]);
  });

  it("omits another user's messages", async () => {
    await sendToAnna('First');

    expect(await getNotifications(bruno)).toEqual([]);
  });

  it('omits a message after 7 days', async () => {
    await sendToAnna('First');
    api.clock.advanceBy(WEEK_MS);

    expect(await getNotifications(anna)).toEqual([]);
  });

  it('omits a message that names a deleted user', async () => {
    await sendToAnna('First');

    await bruno.delete('/me');

    expect(await getNotifications(anna)).toEqual([]);
  });
});

describe('POST /notifications/acknowledge', () => {
  it('deletes only the listed messages', async () => {
    await sendToAnna('First');
    await sendToAnna('Second');
    const [first] = await getNotifications(anna);

    await anna.post('/notifications/acknowledge', { ids: [first!.id] });

    expect(await getNotifications(anna)).toMatchObject([{ title: 'Second' }]);
  });

  it("does not delete another user's message", async () => {
    await sendToAnna('First');
    const [first] = await getNotifications(anna);

    await bruno.post('/notifications/acknowledge', { ids: [first!.id] });

    expect(await getNotifications(anna)).toHaveLength(1);
  });
});
