import { extractAuthCode } from '@traccia/dev/api/mailCatcher';
import { createTestUser, setUpTestApi, type TestUser } from '@traccia/dev/testing/api';
import { uploadTestSession } from '@traccia/dev/testing/api/sessions';
import { createFriends, sendChallenge } from '@traccia/dev/testing/api/social';
import type { LightMyRequestResponse } from 'fastify';
import { sql } from 'kysely';
import { lockUser } from './repository';

const api = setUpTestApi();
let anna: TestUser;
let bruno: TestUser;

beforeEach(async () => {
  [anna, bruno] = await createFriends(api);
});

async function waitForBlockedQueries(expectedCount: number) {
  const query = sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  let actualCount = 0;
  while (actualCount < expectedCount) actualCount = (await query.execute(api.db)).rows.length;
}

describe("while the deletion of Anna's account is uncommitted", () => {
  /** The files are deleted after the rows and before the commit. */
  async function getErrorCode(sendRequest: () => Promise<LightMyRequestResponse>) {
    let errorCode: Promise<string> | undefined;
    jest.spyOn(api.mediaStorage, 'delete').mockImplementation(() => {
      errorCode = sendRequest().then((response) => response.json().code);
      return waitForBlockedQueries(1);
    });
    await anna.delete('/me');
    return errorCode;
  }

  it('a challenge to her gets friend_not_found', async () => {
    const session = await uploadTestSession(bruno, { runCount: 1, intervalS: 10 });

    expect(await getErrorCode(() => sendChallenge(bruno, anna, session))).toBe('friend_not_found');
  });

  it('a friend request to her gets user_not_found', async () => {
    const carla = await createTestUser(api);

    const errorCode = await getErrorCode(() =>
      carla.post('/friend-requests', { username: 'anna' }),
    );

    expect(errorCode).toBe('user_not_found');
  });
});

it('does not deadlock a deletion with a sign-in to the same account', async () => {
  await api.post('/auth/request', { username: 'anna' });
  const body = { username: 'anna', code: extractAuthCode(api.mailer.mails[0]!) };

  const statusCodes = await api.db.transaction().execute(async (transaction) => {
    await lockUser(transaction, anna.id);
    const deletion = anna.delete('/me').then(({ statusCode }) => statusCode);
    await waitForBlockedQueries(1);
    const signIn = api.post('/auth/verify', body).then(({ statusCode }) => statusCode);
    await waitForBlockedQueries(2);
    return [deletion, signIn];
  });

  expect(await Promise.all(statusCodes)).toEqual([204, 400]);
});
