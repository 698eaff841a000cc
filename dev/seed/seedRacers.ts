import { randomUUID } from 'node:crypto';
import type { Database } from '@traccia/api/src/db/database';
import type { SessionTables } from '@traccia/api/src/sessions/tables';
import { recountTotal } from '@traccia/api/src/trophy/totals';
import { getLocalDate } from '@traccia/domain/time';
import type { SessionAnalysis } from '@traccia/domain/tracking';
import { allocateDayPins } from '@traccia/domain/trophy';
import { addDays, addHours } from 'date-fns';
import type { Insertable } from 'kysely';
import { createRandom, type Random } from '../sampleData/random';

const NAMES_BY_COUNTRY = {
  IT: [
    'chiara',
    'davide',
    'federica',
    'hannes',
    'irene',
    'lorenzo',
    'nicola',
    'paola',
    'tommaso',
    'valeria',
    'andrea',
    'beatrice',
    'edoardo',
    'silvia',
  ],
  AT: ['florian', 'katrin', 'sepp'],
  DE: ['jonas', 'lena', 'ulrike'],
  PL: ['marta', 'wojtek'],
  CZ: ['tomas', 'zuzana'],
  GB: ['oliver', 'rosie'],
  CH: ['reto'],
  FR: ['camille'],
  SI: ['ziga'],
  NL: ['daan'],
};
const NAME_SUFFIXES = [
  '',
  '_b',
  '_ski',
  '.m',
  '88',
  '_carve',
  '_powder',
  '.r',
  '01',
  '_alpi',
  '_k',
  '74',
];
const MAX_DAY_COUNT = 26;
const VERTICAL_M_PER_RUN = 420;
const TIME_ZONE = 'Europe/Rome';

interface SeasonSoFar {
  seasonId: string;
  startsAt: Date;
  dayCount: number;
}

interface RacerDay {
  id: string;
  startedAt: Date;
  verticalM: number;
}

/** Most racers ski a few days and a few ski many. Some days have no run, for the operator to see. */
function planDays(random: Random, season: SeasonSoFar): RacerDay[] {
  const dayCount = Math.ceil(MAX_DAY_COUNT * random.nextBetween(0.01, 1) ** 3);
  return Array.from({ length: dayCount }, (_, index) => {
    const dayIndex = Math.floor((index * season.dayCount) / dayCount);
    const hasRuns = random.nextBetween(0, 1) > 0.03;
    return {
      id: randomUUID(),
      startedAt: addHours(addDays(season.startsAt, dayIndex), random.nextBetween(8, 11)),
      verticalM: hasRuns ? Math.round(random.nextBetween(1800, 8000)) : 0,
    };
  });
}

/** A racer's day has totals only, since nobody opens its route. */
function createSessionRow(
  { id, startedAt, verticalM }: RacerDay,
  index: number,
  { userId, resortId }: { userId: string; resortId: string },
): Insertable<SessionTables['sessions']> {
  const runCount = Math.round(verticalM / VERTICAL_M_PER_RUN);
  const analysis: SessionAnalysis = {
    stats: {
      distanceM: verticalM * 8,
      skiDistanceM: verticalM * 5,
      durationS: 18_000,
      movingS: runCount * 700,
      maxSpeedKmh: runCount ? 60 : 0,
      avgSpeedKmh: runCount ? 17 : 0,
      verticalM,
      liftCount: runCount,
      runCount,
    },
    segments: [],
    resortId,
    isSuspect: false,
  };
  const endedAt = addHours(startedAt, 5);
  return {
    id,
    userId,
    resortId,
    startedAt,
    endedAt,
    receivedAt: endedAt,
    timeZone: TIME_ZONE,
    localDate: getLocalDate(startedAt.getTime(), TIME_ZONE),
    source: 'recorded',
    hasMockLocations: false,
    pauses: '[]',
    analysis: JSON.stringify(analysis),
    outline: '[]',
    version: index + 1,
  };
}

/** Fills the season's rankings with 360 invented users. */
export async function seedRacers(db: Database, season: SeasonSoFar): Promise<void> {
  const { seasonId } = season;
  const random = createRandom(2027);
  const resorts = await db
    .selectFrom('resorts')
    .select('id')
    .where('bounds', 'is not', null)
    .orderBy('id')
    .execute();
  const racers = Object.entries(NAMES_BY_COUNTRY).flatMap(([countryCode, names]) =>
    names.flatMap((name) =>
      NAME_SUFFIXES.map((suffix) => ({ username: name + suffix, countryCode })),
    ),
  );

  for (const racer of racers) {
    const days = planDays(random, season);
    const userId = randomUUID();
    const owner = { userId, resortId: random.pickItem(resorts).id };
    const entries = days
      .flatMap((day) => allocateDayPins([day]))
      .map(({ session, reason, pins }) => ({ sessionId: session.id, reason, pins }));

    await db
      .insertInto('users')
      .values({
        ...racer,
        id: userId,
        email: `${racer.username}@example.com`,
        trophyJoined: true,
        journalVersion: days.length,
        createdAt: season.startsAt,
      })
      .execute();
    await db
      .insertInto('sessions')
      .values(days.map((day, index) => createSessionRow(day, index, owner)))
      .execute();
    await db
      .insertInto('trophySessions')
      .values(days.map(({ id }) => ({ sessionId: id, seasonId })))
      .execute();
    await db.insertInto('pinEntries').values(entries).execute();
    await recountTotal(db, userId, seasonId);
  }
}
