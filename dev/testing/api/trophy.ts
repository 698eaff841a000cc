import type { TrophyTables } from '@traccia/api/src/trophy/tables';
import type { Standing } from '@traccia/domain/trophy';
import type { Insertable } from 'kysely';
import type { TestApi, TestClient } from './testApi';

/** Stores a season that is open at `TEST_START_TIME` unless overridden, and resolves its id. */
export async function createTestSeason(
  api: TestApi,
  overrides: Partial<Insertable<TrophyTables['trophySeasons']>> = {},
): Promise<string> {
  const season = {
    name: 'Winter 2026/27',
    startsAt: new Date('2026-12-01T00:00:00Z'),
    endsAt: new Date('2027-04-15T00:00:00Z'),
    ...overrides,
  };
  const { id } = await api.db
    .insertInto('trophySeasons')
    .values(season)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function fetchStanding(client: TestClient, seasonId: string): Promise<Standing> {
  return (await client.get(`/trophy/seasons/${seasonId}/standing`)).json();
}
