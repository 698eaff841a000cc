import type { Database } from '@traccia/api/src/db/database';
import { formatSkiSeason, getLocalDate, getSkiSeason } from '@traccia/domain/time';
import type { Prize } from '@traccia/domain/trophy';
import { addDays, startOfDay, subDays } from 'date-fns';
import type { SeedContext } from './SeedContext';
import { seedRacers } from './seedRacers';
import { DEMO_USERNAME } from './testLogins';

const ELAPSED_DAY_COUNT = 60;
const REMAINING_DAY_COUNT = 95;

const PRIZES: Omit<Prize, 'id' | 'seasonId' | 'rulesUrl'>[] = [
  {
    scope: 'world',
    rankFrom: 1,
    rankTo: 1,
    description: 'A ski week for two in the Dolomites',
    sponsor: 'Albergo Tre Larici',
  },
  {
    scope: 'world',
    rankFrom: 2,
    rankTo: 10,
    description: 'Helmet and goggles',
    sponsor: 'Vetta Chiara',
  },
  {
    scope: 'country',
    rankFrom: 1,
    rankTo: 3,
    description: 'A pair of piste skis',
    sponsor: 'Officina Lamina',
  },
  {
    scope: 'resort',
    rankFrom: 1,
    rankTo: 3,
    description: 'Next winter’s season pass',
    sponsor: 'Consorzio Neve Alta',
  },
];

async function insertSeason(db: Database, startsAt: Date, endsAt: Date): Promise<string> {
  const skiSeason = getSkiSeason(getLocalDate(startsAt.getTime(), 'Europe/Rome'));
  const { id } = await db
    .insertInto('trophySeasons')
    .values({ name: `Winter ${formatSkiSeason(skiSeason)}`, startsAt, endsAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  const rulesUrl = 'https://example.com/trophy-rules';
  await db
    .insertInto('prizes')
    .values(PRIZES.map((prize) => ({ ...prize, seasonId: id, rulesUrl })))
    .execute();
  return id;
}

/** Opens a season with prizes and racers, and enrols the demo user. Runs before any day is saved. */
export async function seedTrophy({ db, clock }: SeedContext): Promise<void> {
  if (await db.selectFrom('trophySeasons').select('id').executeTakeFirst()) return;

  const today = startOfDay(clock.getTime());
  await db.transaction().execute(async (transaction) => {
    const startsAt = subDays(today, ELAPSED_DAY_COUNT);
    const seasonId = await insertSeason(transaction, startsAt, addDays(today, REMAINING_DAY_COUNT));
    await seedRacers(transaction, { seasonId, startsAt, dayCount: ELAPSED_DAY_COUNT });
    await transaction
      .updateTable('users')
      .set({ trophyJoined: true })
      .where('username', 'in', [DEMO_USERNAME, 'marco'])
      .execute();
  });
}
