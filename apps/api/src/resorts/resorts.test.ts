import { gunzipSync } from 'node:zlib';
import { setUpTestApi, TEST_START_TIME } from '@traccia/dev/testing/api';
import { createSampleResort, createTestResort } from '@traccia/dev/testing/api/resorts';
import { resortListSchema } from '@traccia/domain/resorts';
import { trailMapSchema } from '@traccia/domain/trailMaps';
import { updateFeatureStatuses, type FeatureStatus } from './featureRepository';
import { findResorts } from './repository';
import { findTrailMapsNear } from './trailMapRepository';

const api = setUpTestApi();

function setLiftStatuses(...statuses: FeatureStatus[]) {
  return api.db
    .transaction()
    .execute((transaction) =>
      updateFeatureStatuses(transaction, 'lifts', statuses, new Date(TEST_START_TIME)),
    );
}

describe('GET /resorts', () => {
  it('lists the resorts by name to a signed-out client', async () => {
    await createSampleResort(api, 'zoncolan');
    await createSampleResort(api, 'bormio');

    const resorts = resortListSchema.parse((await api.get('/resorts')).json());

    expect(resorts.map(({ name }) => name)).toEqual(['Bormio', 'Zoncolan']);
  });

  it('counts lifts of unknown status apart from open and closed ones', async () => {
    await createSampleResort(api);
    await setLiftStatuses(
      { id: 'kronplatz-lift-korer', open: true },
      { id: 'kronplatz-lift-ruis', open: false },
    );

    const [resort] = (await api.get('/resorts')).json();

    expect(resort.liftCounts).toEqual({ open: 1, closed: 1, unknown: 6 });
  });

  it('reports null for everything that a resort without content lacks', async () => {
    await createTestResort(api);

    expect((await api.get('/resorts')).json()).toMatchObject([
      { bounds: null, weather: null, snow: null, statusUpdatedAt: null, thumbnail: [] },
    ]);
  });

  it('answers 304 to a current ETag', async () => {
    await createSampleResort(api);
    const { etag } = (await api.get('/resorts')).headers;

    const response = await api.inject({ url: '/resorts', headers: { 'if-none-match': etag } });

    expect(response.statusCode).toBe(304);
  });

  it('answers 200 to the ETag from before a status change', async () => {
    await createSampleResort(api);
    const { etag } = (await api.get('/resorts')).headers;
    await setLiftStatuses({ id: 'kronplatz-lift-korer', open: false });

    const response = await api.inject({ url: '/resorts', headers: { 'if-none-match': etag } });

    expect(response.statusCode).toBe(200);
  });

  it('compresses the list once for a client that accepts gzip', async () => {
    await createSampleResort(api);

    const response = await api.inject({ url: '/resorts', headers: { 'accept-encoding': 'gzip' } });

    expect(JSON.parse(gunzipSync(response.rawPayload).toString())).toHaveLength(1);
  });
});

describe('findResorts', () => {
  it('reads three resorts in one query', async () => {
    for (const id of ['bormio', 'livigno', 'zoncolan']) await createSampleResort(api, id);
    const transformResult = jest.fn(async ({ result }) => result);

    await findResorts(api.db.withPlugin({ transformQuery: ({ node }) => node, transformResult }));

    expect(transformResult).toHaveBeenCalledTimes(1);
  });
});

describe('GET /resorts/:id/trail-map', () => {
  it('returns the stored lifts and slopes with unknown status', async () => {
    const { lifts, slopes } = await createSampleResort(api);

    const trailMap = trailMapSchema.parse((await api.get('/resorts/kronplatz/trail-map')).json());

    expect(trailMap.lifts).toContainEqual({ ...lifts[0], open: null });
    expect(trailMap.slopes).toContainEqual({ ...slopes[0], open: null });
  });
});

it.each(['', '/trail-map', '/weather?point=base', '/snow', '/cameras', '/bulletins'])(
  'GET /resorts/unknown%s answers 404',
  async (path) => {
    const response = await api.get(`/resorts/unknown${path}`);

    expect([response.statusCode, response.json().code]).toEqual([404, 'resort_not_found']);
  },
);

it('answers concurrent requests for known and unknown resorts separately', async () => {
  await createTestResort(api);

  const responses = await Promise.all(
    ['unknown', 'monte-prova', 'null%00byte'].map((id) => api.get(`/resorts/${id}`)),
  );

  expect(responses.map(({ statusCode }) => statusCode)).toEqual([404, 200, 404]);
});

describe('findTrailMapsNear', () => {
  it('finds only the resort around a point', async () => {
    await createSampleResort(api, 'livigno');
    const { lifts } = await createSampleResort(api, 'kronplatz');

    const trailMaps = await findTrailMapsNear(api.db, [lifts[0]!.topGeo]);

    expect(trailMaps.map(({ resortId }) => resortId)).toEqual(['kronplatz']);
  });

  it('leaves out a resort that lies between two distant points', async () => {
    await createSampleResort(api, 'kronplatz');

    const trailMaps = await findTrailMapsNear(api.db, [
      { lat: 45, lon: 9 },
      { lat: 48, lon: 14 },
    ]);

    expect(trailMaps).toEqual([]);
  });
});
