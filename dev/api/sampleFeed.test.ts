import {
  bulletinListSchema,
  cameraListSchema,
  isReportStale,
  selectBulletin,
  weatherSchema,
} from '@traccia/domain/conditions';
import { DAY_MS } from '@traccia/domain/time';
import { createTemporaryDatabase } from './databases';
import { startDevApi, type DevApi } from './startDevApi';

const WEEK_MS = 7 * DAY_MS;

let database: Awaited<ReturnType<typeof createTemporaryDatabase>>;
let api: DevApi;
let t: number;

beforeAll(async () => {
  database = await createTemporaryDatabase();
  api = await startDevApi({ databaseUrl: database.url, port: 0 });
  await api.dependencies.clock.advanceTo(api.dependencies.clock.getTime() + WEEK_MS);
}, 120_000);

beforeEach(() => {
  t = api.dependencies.clock.getTime();
});

afterAll(async () => {
  await api.close();
  await database.drop();
});

async function fetchJson(path: string): Promise<unknown> {
  return (await fetch(api.url + path)).json();
}

describe('a week after the seed', () => {
  it('the weather is not stale', async () => {
    const weather = weatherSchema.parse(await fetchJson('/resorts/livigno/weather?point=summit'));

    expect(isReportStale('weather', weather.fetchedAt, t)).toBe(false);
  });

  it("one of Kronplatz's cameras is stale", async () => {
    const cameras = cameraListSchema.parse(await fetchJson('/resorts/kronplatz/cameras'));

    const staleFlags = cameras.map(({ capturedAt }) => isReportStale('camera', capturedAt!, t));
    expect(staleFlags).toEqual([false, false, false, true]);
  });

  it.each([
    ['courmayeur', 'expired'],
    ['abetone', 'missing'],
  ])('the bulletin of %s is %s', async (resortId, expectedStatus) => {
    const bulletins = bulletinListSchema.parse(await fetchJson(`/resorts/${resortId}/bulletins`));

    expect(selectBulletin(bulletins, t).status).toBe(expectedStatus);
  });
});
