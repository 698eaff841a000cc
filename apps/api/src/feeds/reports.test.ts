import { createTestUser, setUpTestApi, type TestClient } from '@traccia/dev/testing/api';
import { createTestFeed } from '@traccia/dev/testing/api/operators';
import { createSampleResort } from '@traccia/dev/testing/api/resorts';

// The clock reads 2027-01-15T17:00:00Z.
const MORNING = '2027-01-15T08:00:00.000Z';
const NOON = '2027-01-15T12:00:00.000Z';

const api = setUpTestApi();
let feed: TestClient;

beforeEach(async () => {
  feed = await createTestFeed(api);
  await createSampleResort(api, 'kronplatz');
});

async function getJson(path: string) {
  return (await api.get(`/resorts/kronplatz${path}`)).json();
}

describe('the weather feed', () => {
  function putWeather(point: string, temperatureC: number, fetchedAt: string) {
    const weather = { current: { condition: 'clear', temperatureC }, hourly: [], daily: [] };
    return feed.put(`/feeds/resorts/kronplatz/weather?point=${point}`, { ...weather, fetchedAt });
  }

  it('serves null for the values that the feed omits', async () => {
    await putWeather('base', -2, NOON);

    expect(await getJson('/weather?point=base')).toMatchObject({
      current: { temperatureC: -2, windSpeedKmh: null, freezingLevelM: null },
      fetchedAt: NOON,
    });
  });

  it('keeps the base and the summit apart', async () => {
    await putWeather('base', -2, NOON);

    expect(await getJson('/weather?point=summit')).toBeNull();
  });

  it('replaces a forecast that has already been served', async () => {
    await putWeather('base', -8, MORNING);
    await getJson('/weather?point=base');

    await putWeather('base', -2, NOON);

    expect((await getJson('/weather?point=base')).current.temperatureC).toBe(-2);
  });

  it('ignores an older forecast', async () => {
    await putWeather('base', -2, NOON);

    const response = await putWeather('base', -8, MORNING);

    expect(response.json()).toEqual({ appliedCount: 0, outdatedCount: 1 });
    expect((await getJson('/weather?point=base')).current.temperatureC).toBe(-2);
  });

  it("shows the summit's temperature in the resort's summary", async () => {
    await putWeather('summit', -9, NOON);
    await putWeather('base', -2, NOON);

    expect((await getJson('')).weather.temperatureC).toBe(-9);
  });

  it('rejects a forecast that is dated before 1970', async () => {
    const response = await putWeather('base', -2, '0000-01-01T00:00:00+01:00');

    expect(response.json().code).toBe('invalid_request');
  });

  it('rejects a forecast that is dated in the future', async () => {
    const response = await putWeather('base', -2, '2027-01-15T17:06:00Z');

    expect([response.statusCode, response.json().code]).toEqual([400, 'future_report']);
  });
});

describe('the snow feed', () => {
  function putSnow(fresh24hCm: number, reportedAt: string, resortId = 'kronplatz') {
    const report = { baseCm: 40, summitCm: 120, fresh24hCm, forecast: [], reportedAt };
    return feed.put(`/feeds/resorts/${resortId}/snow`, report);
  }

  it('gives the same result for a repeated report', async () => {
    await putSnow(18, NOON);

    expect((await putSnow(18, NOON)).json()).toEqual({ appliedCount: 1, outdatedCount: 0 });
  });

  it('ignores an older report in another time zone', async () => {
    await putSnow(18, NOON);

    await putSnow(3, '2027-01-15T12:30:00+01:00');

    expect(await getJson('/snow')).toMatchObject({ fresh24hCm: 18, reportedAt: NOON });
  });

  it('names the field of a negative depth', async () => {
    const response = await putSnow(-1, NOON);

    expect(response.statusCode).toBe(400);
    expect(response.json().message).toContain('fresh24hCm');
  });

  it('answers 404 for an unknown resort', async () => {
    expect((await putSnow(18, NOON, 'atlantis')).json().code).toBe('resort_not_found');
  });
});

describe('the status feed', () => {
  const korer = 'kronplatz-lift-korer';

  function putStatus(reportedAt: string, lifts: object[], slopes: object[] = []) {
    return feed.put('/feeds/resorts/kronplatz/status', { reportedAt, lifts, slopes });
  }

  it('shows a closed slope on the trail map', async () => {
    await putStatus(NOON, [], [{ id: 'kronplatz-slope-sonne', open: false }]);

    expect((await getJson('/trail-map')).slopes).toContainEqual(
      expect.objectContaining({ name: 'Sonne', open: false }),
    );
  });

  it('applies an older report only to lifts without a newer one', async () => {
    await putStatus(NOON, [{ id: korer, open: false }]);

    await putStatus(MORNING, [
      { id: korer, open: true },
      { id: 'kronplatz-lift-ruis', open: true },
    ]);

    expect((await getJson('')).liftCounts).toEqual({ open: 1, closed: 1, unknown: 6 });
  });

  it('changes nothing when one id is unknown', async () => {
    const response = await putStatus(NOON, [{ id: korer, open: true }], [{ id: 'x', open: true }]);

    expect(response.json().code).toBe('unknown_feature');
    expect((await getJson('')).liftCounts.open).toBe(0);
  });
});

describe('the camera feed', () => {
  beforeEach(async () => {
    const imageUrl = 'https://example.com/summit.jpg?size=large';
    const camera = { id: 'summit', resortId: 'kronplatz', name: 'Summit', imageUrl };
    await api.db.insertInto('cameras').values(camera).execute();
  });

  it('changes the image URL with each capture', async () => {
    await feed.put('/feeds/cameras/summit/capture', { capturedAt: NOON });

    expect(await getJson('/cameras')).toMatchObject([
      { imageUrl: `https://example.com/summit.jpg?size=large&capturedAt=${Date.parse(NOON)}` },
    ]);
  });

  it('ignores an older capture', async () => {
    await feed.put('/feeds/cameras/summit/capture', { capturedAt: NOON });

    await feed.put('/feeds/cameras/summit/capture', { capturedAt: MORNING });

    expect(await getJson('/cameras')).toMatchObject([{ capturedAt: NOON }]);
  });

  it('rejects an imageUrl that is not http or https', async () => {
    const capture = { capturedAt: NOON, imageUrl: 'javascript:alert(1)' };

    expect((await feed.put('/feeds/cameras/summit/capture', capture)).statusCode).toBe(400);
  });
});

describe('a feed route', () => {
  it('answers 401 without a token', async () => {
    expect((await api.post('/feeds/bulletins', { bulletins: [] })).statusCode).toBe(401);
  });

  it("answers 403 to a skier's token", async () => {
    const skier = await createTestUser(api);

    expect((await skier.post('/feeds/bulletins', { bulletins: [] })).statusCode).toBe(403);
  });
});
