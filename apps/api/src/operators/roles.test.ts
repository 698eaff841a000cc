import { createTestUser, setUpTestApi, TEST_START_TIME } from '@traccia/dev/testing/api';
import { findUserByUsername } from '../accounts/repository';
import { createAccountIfMissing, grantOperatorRole, isOperator } from './roles';

const api = setUpTestApi();

function createAccount(username: string, email: string) {
  const account = { username, email, countryCode: 'IT' };
  return createAccountIfMissing(api.db, account, new Date(TEST_START_TIME));
}

describe('grantOperatorRole', () => {
  it('ignores the case of the username', async () => {
    const user = await createTestUser(api, { username: 'anna' });

    await grantOperatorRole(api.db, 'ANNA');

    expect(await isOperator(api.db, user.id)).toBe(true);
  });

  it('names an unknown username', async () => {
    await expect(grantOperatorRole(api.db, 'anna')).rejects.toThrow('"anna"');
  });
});

describe('createAccountIfMissing', () => {
  it('creates the first account of an empty database', async () => {
    await createAccount('anna', 'Anna@Example.com');

    expect(await findUserByUsername(api.db, 'anna')).toMatchObject({ email: 'anna@example.com' });
  });

  it('rejects a username that someone with another address has taken', async () => {
    await createTestUser(api, { username: 'anna', email: 'stranger@example.com' });

    await expect(createAccount('anna', 'anna@example.com')).rejects.toThrow('other than');
  });

  it('names the account that already has the address', async () => {
    await createTestUser(api, { username: 'annina', email: 'anna@example.com' });

    await expect(createAccount('anna', 'anna@example.com')).rejects.toThrow('"annina"');
  });
});
