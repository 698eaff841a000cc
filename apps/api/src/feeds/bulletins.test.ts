import { setUpTestApi, type TestClient } from '@traccia/dev/testing/api';
import { createTestFeed } from '@traccia/dev/testing/api/operators';
import { createTestResort } from '@traccia/dev/testing/api/resorts';
import { bulletinListSchema } from '@traccia/domain/conditions';

// The clock reads 2027-01-15T17:00:00Z.
const api = setUpTestApi();
let feed: TestClient;

beforeEach(async () => {
  feed = await createTestFeed(api);
  await createTestResort(api, { avalancheRegionIds: ['IT-EAST', 'IT-WEST'] });
});

/** A CAAML bulletin that is valid from 16:00 on `day` of January 2027 for 24 hours. */
function createCaaml(mainValue: string, { day = 15, regionID = 'IT-EAST', ...overrides } = {}) {
  const startTime = `2027-01-${day}T16:00:00Z`;
  return {
    bulletinID: `${regionID}-${day}`,
    publicationTime: startTime,
    validTime: { startTime, endTime: `2027-01-${day + 1}T16:00:00Z` },
    regions: [{ regionID }],
    dangerRatings: [{ mainValue }],
    ...overrides,
  };
}

function publish(...bulletins: object[]) {
  return feed.post('/feeds/bulletins', { bulletins });
}

async function getBulletins() {
  return bulletinListSchema.parse((await api.get('/resorts/monte-prova/bulletins')).json());
}

async function getDangerLevels() {
  return (await getBulletins()).map(({ dangerLevel }) => dangerLevel);
}

describe('a CAAML bulletin', () => {
  it('has the highest level across elevations and times of day', async () => {
    const dangerRatings = [
      { mainValue: 'moderate', validTimePeriod: 'earlier' },
      { mainValue: 'high', validTimePeriod: 'later', elevation: { lowerBound: '1600' } },
      { mainValue: 'low', validTimePeriod: 'later', elevation: { upperBound: '1600' } },
    ];

    await publish({ ...createCaaml('low'), dangerRatings });

    expect(await getDangerLevels()).toEqual([4]);
  });

  it('keeps the elevation and aspects of a problem', async () => {
    const avalancheProblems = [
      { problemType: 'wind_slab', elevation: { lowerBound: 'treeline' }, aspects: ['N', 'NE'] },
    ];

    await publish({ ...createCaaml('low'), avalancheProblems });

    expect((await getBulletins())[0]?.problems).toMatchObject([
      { type: 'windSlab', lowerBound: 'treeline', upperBound: null, aspects: ['N', 'NE'] },
    ]);
  });

  it('turns <br/> into a line break and keeps other markup as text', async () => {
    const avalancheActivity = { comment: 'Slabs.<br/><script>alert(1)</script>' };

    await publish({ ...createCaaml('low'), avalancheActivity });

    expect((await getBulletins())[0]?.text).toBe('Slabs.\n<script>alert(1)</script>');
  });

  it.each([
    ['its provider', { source: { provider: { name: 'Provider' } } }, '?sourceName=Q', 'Provider'],
    ['the sourceName parameter', {}, '?sourceName=Q', 'Q'],
    ["the token's name", {}, '', 'Test feed'],
  ])('takes its source from %s', async (_origin, overrides, query, expectedName) => {
    const bulletins = [{ ...createCaaml('low'), ...overrides }];

    await feed.post(`/feeds/bulletins${query}`, { bulletins });

    expect((await getBulletins())[0]?.sourceName).toBe(expectedName);
  });

  it('is not shown as low danger when it has no rating', async () => {
    const response = await publish(createCaaml('no_rating'));

    expect(response.json().unratedCount).toBe(1);
    expect(await getBulletins()).toEqual([]);
  });
});

describe('publishing', () => {
  it('reports the resorts in the regions', async () => {
    expect((await publish(createCaaml('low'))).json().resortIds).toEqual(['monte-prova']);
  });

  it('stores a repeated document once', async () => {
    await publish(createCaaml('low'));
    await publish(createCaaml('low'));

    expect(await getBulletins()).toHaveLength(1);
  });

  it('stores nothing when one bulletin is invalid', async () => {
    const response = await publish(createCaaml('low'), createCaaml('enormous'));

    expect(response.json().message).toContain('bulletins/1/dangerRatings/0/mainValue');
    expect(await getBulletins()).toEqual([]);
  });

  it('refuses a validity that ends after 2199', async () => {
    const validTime = { startTime: '2027-01-15T16:00:00Z', endTime: '9999-12-31T23:59:59-02:00' };

    const response = await publish({ ...createCaaml('low'), validTime });

    expect(response.json().code).toBe('invalid_request');
  });

  it("does not treat another source's later bulletin as a correction", async () => {
    await publish(createCaaml('high'));

    await publish({
      ...createCaaml('low'),
      bulletinID: 'another-id',
      publicationTime: '2027-01-15T16:45:00Z',
      source: { provider: { name: 'Ski patrol' } },
    });

    expect((await getDangerLevels()).sort()).toEqual([1, 4]);
  });

  it('keeps a bulletin until its correction becomes valid', async () => {
    await publish(createCaaml('high'));

    await publish({
      ...createCaaml('moderate'),
      bulletinID: 'another-id',
      publicationTime: '2027-01-15T16:45:00Z',
      validTime: { startTime: '2027-01-16T07:00:00Z', endTime: '2027-01-16T16:00:00Z' },
    });

    expect(await getDangerLevels()).toEqual([4, 2]);
  });

  it.each(['IT-EAST-15', 'another-id'])(
    'keeps a correction with the id %s when the earlier issue arrives after it',
    async (bulletinID) => {
      const publicationTime = '2027-01-15T16:45:00Z';
      await publish({ ...createCaaml('moderate'), bulletinID, publicationTime });

      await publish(createCaaml('high'));

      expect(await getDangerLevels()).toEqual([2]);
    },
  );
});

describe('GET /resorts/:id/bulletins', () => {
  it("returns the bulletin of each of the resort's regions and no other", async () => {
    await publish(
      createCaaml('low', { regionID: 'IT-EAST' }),
      createCaaml('considerable', { regionID: 'IT-WEST' }),
      createCaaml('very_high', { regionID: 'AT-07' }),
    );

    expect((await getDangerLevels()).sort()).toEqual([1, 3]);
  });

  it('returns the last expired, the current and the upcoming bulletin', async () => {
    await publish(
      createCaaml('low', { day: 13 }),
      createCaaml('moderate', { day: 14 }),
      createCaaml('considerable', { day: 15 }),
      createCaaml('high', { day: 16 }),
    );

    expect(await getDangerLevels()).toEqual([2, 3, 4]);
  });
});
