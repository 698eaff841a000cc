import type { SeedContext } from './SeedContext';
import { seedChallenges } from './seedChallenges';
import { seedConditions } from './seedConditions';
import { seedFriends } from './seedFriends';
import { seedJournal } from './seedJournal';
import { seedOperator } from './seedOperator';
import { seedRentals } from './seedRentals';
import { seedResorts } from './seedResorts';
import { seedTrophy } from './seedTrophy';
import { seedUsers } from './seedUsers';

/** Runs on every start of the dev API, so each step is idempotent. */
export async function seedDatabase(context: SeedContext): Promise<void> {
  await seedUsers(context);
  await seedOperator(context);
  await seedResorts(context);
  await seedConditions(context);
  await seedRentals(context);
  await seedTrophy(context);
  await seedJournal(context);
  await seedFriends(context);
  await seedChallenges(context);
}
