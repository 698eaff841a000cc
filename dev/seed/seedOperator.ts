import { grantOperatorRole } from '@traccia/api/src/operators/roles';
import type { SeedContext } from './SeedContext';

export const OPERATOR_USERNAME = 'operatore';

export async function seedOperator({ db, clock }: SeedContext): Promise<void> {
  await db
    .insertInto('users')
    .values({
      username: OPERATOR_USERNAME,
      email: `${OPERATOR_USERNAME}@example.com`,
      countryCode: 'IT',
      createdAt: new Date(clock.getTime()),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await grantOperatorRole(db, OPERATOR_USERNAME);
}
