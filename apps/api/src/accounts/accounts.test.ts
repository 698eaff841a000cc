import { randomUUID } from 'node:crypto';
import { createTestUser, setUpTestApi } from '@traccia/dev/testing/api';
import {
  createPopulatedAccount,
  type PopulatedAccount,
} from '@traccia/dev/testing/api/populatedAccount';
import { uploadTestPhoto, uploadTestSession } from '@traccia/dev/testing/api/sessions';
import { sendChallenge } from '@traccia/dev/testing/api/social';
import { fetchStanding } from '@traccia/dev/testing/api/trophy';
import { sql } from 'kysely';
import { createDatabasePushSender } from '../notifications/createDatabasePushSender';
import { grantOperatorRole } from '../operators/roles';

const api = setUpTestApi();

describe('PATCH /me', () => {
  it('changes only the given fields', async () => {
    const user = await createTestUser(api);
    const before = (await user.get('/me')).json();
    const changes = { username: 'anna_neve', units: 'imperial', notifyChallenges: false };

    await user.patch('/me', changes);

    expect((await user.get('/me')).json()).toEqual({ ...before, ...changes });
  });

  it('accepts a body without changes', async () => {
    const user = await createTestUser(api);

    expect((await user.patch('/me', {})).json().id).toBe(user.id);
  });

  it('changes nothing when the username is taken in another case', async () => {
    await createTestUser(api, { username: 'anna' });
    const user = await createTestUser(api);

    const response = await user.patch('/me', { username: 'ANNA', units: 'imperial' });

    expect(response.json().code).toBe('username_taken');
    expect((await user.get('/me')).json().units).toBe('metric');
  });

  it.each([{ email: 'new@example.com' }, { trophyJoined: true }, { countryCode: 'it' }])(
    'refuses %j',
    async (body) => {
      const user = await createTestUser(api);

      expect((await user.patch('/me', body)).json().code).toBe('invalid_request');
    },
  );
});

describe('DELETE /me', () => {
  let account: PopulatedAccount;
  let identifiers: string[];

  /** The tables with a row whose text contains one of the owner's `identifiers`. */
  async function findReferringTables() {
    const pattern = `\\m(${identifiers.join('|')})\\M`;
    const tableNames: string[] = [];
    for (const { name } of await api.db.introspection.getTables()) {
      const query = sql`select from ${sql.table(name)} as record where record::text ~ ${pattern}`;
      if ((await query.execute(api.db)).rows.length > 0) tableNames.push(name);
    }
    return tableNames.sort();
  }

  /** The tables that have a foreign key to `users` or to `sessions`. */
  async function listOwnedTables() {
    const { rows } = await sql<{ name: string }>`
      select distinct conrelid::regclass::text as name from pg_constraint
      where confrelid in ('users'::regclass, 'sessions'::regclass)
    `.execute(api.db);
    return rows.map(({ name }) => name);
  }

  beforeEach(async () => {
    account = await createPopulatedAccount(api);
    const { owner, friend } = account;
    const { db, clock } = api;
    await api.post('/auth/request', { username: owner.username });
    await api.post('/auth/request', { username: 'again', email: owner.email, countryCode: 'IT' });
    await owner.delete(`/sessions/${randomUUID()}`);
    await owner.delete(`/photos/${randomUUID()}`);
    await grantOperatorRole(db, owner.username);
    const pushSender = createDatabasePushSender(db, clock);
    jest.spyOn(api.pushSender, 'send').mockImplementation(pushSender.send);

    // The friend beats the owner's challenge, and the owner fails to beat the friend's.
    clock.setTime('2027-01-16T17:00:00Z');
    const winningSession = await uploadTestSession(friend, {
      startedAt: '2027-01-16T08:00:00Z',
      maxSpeedKmh: 70,
    });
    await sendChallenge(friend, owner, winningSession);
    clock.setTime('2027-01-17T17:00:00Z');
    const attempt = await uploadTestSession(owner, { startedAt: '2027-01-17T08:00:00Z' });
    identifiers = [owner.id, owner.username, owner.email, account.sessionId, attempt.id];
  });

  it('leaves no row that refers to the user, in any table', async () => {
    const expectedTables = expect.arrayContaining(await listOwnedTables());
    expect(await findReferringTables()).toEqual(expectedTables);

    await account.owner.delete('/me');

    expect(await findReferringTables()).toEqual([]);
  });

  it("removes the user's files and no other's", async () => {
    const { owner, friend } = account;
    const friendPhoto = await uploadTestPhoto(friend, (await uploadTestSession(friend)).id);

    await owner.delete('/me');

    expect([...api.mediaStorage.files.keys()]).toEqual([friendPhoto.json().remoteKey]);
  });

  it('makes the token invalid', async () => {
    await account.owner.delete('/me');

    expect((await account.owner.get('/me')).statusCode).toBe(401);
  });

  it('leaves a friend the pins of a challenge won against the user', async () => {
    const { owner, friend, seasonId } = account;
    const { pins } = await fetchStanding(friend, seasonId);

    await owner.delete('/me');

    expect(await fetchStanding(friend, seasonId)).toMatchObject({ pins, ranks: { world: 1 } });
  });
});
