import { randomUUID } from 'node:crypto';
import { setUpTestApi, type TestUser } from '@traccia/dev/testing/api';
import { createTestFeed, createTestOperator } from '@traccia/dev/testing/api/operators';
import { createSampleResort } from '@traccia/dev/testing/api/resorts';
import { createTestUpload } from '@traccia/dev/testing/api/sessions';
import { RENTAL_CSV_TEMPLATE } from '@traccia/domain/rentals';
import { HOUR_MS } from '@traccia/domain/time';

const RESORT = {
  id: 'monte-prova',
  name: 'Monte Prova',
  otherNames: [],
  country: 'IT',
  valley: 'Val di Prova',
  lat: 46.5,
  lon: 11,
  baseAltM: 1200,
  summitAltM: 2400,
  timeZone: 'Europe/Rome',
  avalancheRegionIds: [],
};
const SNOW_REPORT = {
  resortId: 'kronplatz',
  baseCm: 40,
  summitCm: 90,
  fresh24hCm: 5,
  forecast: [],
};
const CAMERA = {
  resortId: 'kronplatz',
  name: 'Summit',
  altitudeM: null,
  imageUrl: 'https://example.com/a.jpg',
};
// The clock reads 2027-01-15T17:00:00Z.
const BULLETIN = {
  regionIds: ['IT-32-BZ-19'],
  headline: 'Wind slabs',
  text: 'Avoid steep shady slopes.',
  ratings: [{ dangerLevel: 3, lowerBound: null, upperBound: null, period: 'allDay' }],
  problems: [],
  sourceName: 'Ski patrol',
  sourceUrl: null,
  validFrom: '2027-01-15T16:00:00Z',
  validUntil: '2027-01-16T16:00:00Z',
};

const api = setUpTestApi();
let operator: TestUser;

beforeEach(async () => {
  operator = await createTestOperator(api);
  await createSampleResort(api, 'kronplatz');
});

describe('resorts', () => {
  it('stores a time zone in its canonical spelling', async () => {
    await operator.post('/operator/resorts', { ...RESORT, timeZone: 'europe/rome' });

    expect((await api.get('/resorts/monte-prova')).json().timeZone).toBe('Europe/Rome');
  });

  it('shows an edit in a list that has already been served', async () => {
    await operator.post('/operator/resorts', RESORT);
    await api.get('/resorts');

    await operator.put('/operator/resorts/monte-prova', { ...RESORT, valley: 'Val di Sole' });

    expect((await api.get('/resorts')).json()[1].valley).toBe('Val di Sole');
  });

  it('removes a deleted resort from a list that has already been served', async () => {
    await api.get('/resorts');

    await operator.delete('/operator/resorts/kronplatz');

    expect((await api.get('/resorts')).json()).toEqual([]);
  });

  it('refuses to delete a resort that has a session', async () => {
    await operator.put(`/sessions/${randomUUID()}`, createTestUpload());

    const response = await operator.delete('/operator/resorts/kronplatz');

    expect([response.statusCode, response.json().code]).toEqual([409, 'resort_in_use']);
  });

  it('answers 409 for an id in use', async () => {
    const response = await operator.post('/operator/resorts', { ...RESORT, id: 'kronplatz' });

    expect([response.statusCode, response.json().code]).toEqual([409, 'resort_id_taken']);
  });

  it.each([{ timeZone: 'Alps/Dolomites' }, { summitAltM: 900 }, { id: 'Monte Prova' }])(
    'rejects %j',
    async (overrides) => {
      const response = await operator.post('/operator/resorts', { ...RESORT, ...overrides });

      expect(response.statusCode).toBe(400);
    },
  );
});

describe('lifts and slopes', () => {
  it('ignores an id that is an unpaired surrogate', async () => {
    const response = await operator.post('/operator/lifts/status', { ids: ['\ud800'], open: true });

    expect(response.statusCode).toBe(204);
  });

  it('closes several lifts at once', async () => {
    const ids = ['kronplatz-lift-korer', 'kronplatz-lift-ruis'];

    await operator.post('/operator/lifts/status', { ids, open: false });

    expect((await api.get('/resorts/kronplatz')).json().liftCounts.closed).toBe(2);
  });

  it("lists only the filtered resort's lifts", async () => {
    await createSampleResort(api, 'livigno');

    expect((await operator.get('/operator/lifts?resortId=livigno')).json()).toHaveLength(8);
  });

  it('marks an edited slope, so that an import keeps the edit', async () => {
    const input = { name: 'Sole', difficulty: 'black' };

    await operator.put('/operator/slopes/kronplatz-slope-sonne', input);

    const editedSlopes = api.db.selectFrom('slopes').selectAll().where('isEdited', '=', true);
    expect(await editedSlopes.execute()).toMatchObject([input]);
  });
});

describe('reports', () => {
  it("dates a snow report with the server's time", async () => {
    await operator.post('/operator/snow-reports', SNOW_REPORT);

    const { reportedAt } = (await api.get('/resorts/kronplatz/snow')).json();
    expect(reportedAt).toBe('2027-01-15T17:00:00.000Z');
  });

  it('rejects a snow forecast that repeats a date', async () => {
    const forecast = [5, 8].map((snowCm) => ({ date: '2027-01-16', snowCm }));

    const response = await operator.post('/operator/snow-reports', { ...SNOW_REPORT, forecast });

    expect(response.json().message).toContain('Each date must appear once');
  });

  it("shows a bulletin at its region's resort", async () => {
    await operator.post('/operator/bulletins', BULLETIN);

    expect((await api.get('/resorts/kronplatz/bulletins')).json()).toMatchObject([
      { dangerLevel: 3, headline: 'Wind slabs' },
    ]);
  });

  it('refuses to edit a bulletin from a feed', async () => {
    const { id } = (await operator.post('/operator/bulletins', BULLETIN)).json();
    await api.db.updateTable('bulletins').set({ externalId: 'official' }).execute();

    expect((await operator.put(`/operator/bulletins/${id}`, BULLETIN)).statusCode).toBe(409);
  });

  it.each([
    ['cameras', { ...CAMERA, imageUrl: 'ftp://example.com/a.jpg' }],
    ['bulletins', { ...BULLETIN, sourceUrl: 'javascript:alert(1)' }],
  ])('refuses a link in %s that is not http or https', async (resource, input) => {
    const response = await operator.post(`/operator/${resource}`, input);

    expect(response.json().message).toContain('http or https');
  });
});

describe('after a report from a feed whose clock is 2 minutes ahead', () => {
  const reportedAt = '2027-01-15T17:02:00Z';

  it('an operator can close a lift', async () => {
    const id = 'kronplatz-lift-korer';
    const feed = await createTestFeed(api);
    await feed.put('/feeds/resorts/kronplatz/status', { reportedAt, lifts: [{ id, open: true }] });

    await operator.post('/operator/lifts/status', { ids: [id], open: false });

    expect((await operator.get(`/operator/lifts/${id}`)).json().open).toBe(false);
  });

  it('an operator can publish a snow report', async () => {
    const feed = await createTestFeed(api);
    await feed.put('/feeds/resorts/kronplatz/snow', { ...SNOW_REPORT, reportedAt });

    await operator.post('/operator/snow-reports', { ...SNOW_REPORT, baseCm: 55 });

    expect((await api.get('/resorts/kronplatz/snow')).json().baseCm).toBe(55);
  });
});

describe('the rental import', () => {
  it('accepts a text/csv body with a byte order mark', async () => {
    await createSampleResort(api, 'livigno');

    const response = await operator.inject({
      method: 'POST',
      url: '/operator/rental-shops/import',
      headers: { 'content-type': 'text/csv' },
      body: RENTAL_CSV_TEMPLATE,
    });

    expect(response.json()).toMatchObject({ status: 'imported' });
  });
});

describe('the overview', () => {
  async function getOverview() {
    return (await operator.get('/operator/overview')).json()[0];
  }

  it.each(['liftStatus', 'weather', 'snow', 'cameras', 'bulletin', 'rentals'])(
    'reports %s of a new resort as missing',
    async (kind) => {
      expect((await getOverview())[kind]).toEqual({ status: 'missing', at: null });
    },
  );

  it.each([
    [22, 'current'],
    [25, 'stale'],
  ])('reports a snow report and a bulletin after %d hours as %s', async (hours, status) => {
    await operator.post('/operator/snow-reports', SNOW_REPORT);
    await operator.post('/operator/bulletins', BULLETIN);

    api.clock.advanceBy(hours * HOUR_MS);

    expect(await getOverview()).toMatchObject({ snow: { status }, bulletin: { status } });
  });

  it('reports lift status as stale while some lifts have none', async () => {
    await operator.post('/operator/lifts/status', { ids: ['kronplatz-lift-korer'], open: true });

    expect((await getOverview()).liftStatus).toEqual({ status: 'stale', at: null });
  });
});
