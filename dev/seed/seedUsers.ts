import { subYears } from 'date-fns';
import type { SeedContext } from './SeedContext';
import { TEST_LOGINS } from './testLogins';

export async function seedUsers({ db, clock }: SeedContext): Promise<void> {
  const users = TEST_LOGINS.map(({ username, countryCode }) => ({
    username,
    email: `${username}@example.com`,
    countryCode,
    createdAt: subYears(clock.getTime(), 2),
  }));
  await db
    .insertInto('users')
    .values(users)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
