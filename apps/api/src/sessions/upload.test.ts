import { randomUUID } from 'node:crypto';
import { createSessionUpload } from '@traccia/dev/sampleData/createSessionUpload';
import { generateSkiDay } from '@traccia/dev/sampleData/generateSkiDay';
import { createTestUser, setUpTestApi, type TestUser } from '@traccia/dev/testing/api';
import { createSampleResort } from '@traccia/dev/testing/api/resorts';
import { createTestUpload, uploadTestSession } from '@traccia/dev/testing/api/sessions';
import { MINUTE_MS } from '@traccia/domain/time';
import {
  analyzeSession,
  createTrailIndex,
  decodeTrackBase64,
  encodeTrackBase64,
} from '@traccia/domain/tracking';
import type { TrailMap } from '@traccia/domain/trailMaps';

const api = setUpTestApi();
const sessionUrl = `/sessions/${randomUUID()}`;
let user: TestUser;
let trailMap: TrailMap;

beforeEach(async () => {
  user = await createTestUser(api);
  trailMap = await createSampleResort(api, 'kronplatz');
});

function listStoredSessions() {
  return api.db.selectFrom('sessions').select(['id', 'userId']).execute();
}

describe('the analysis', () => {
  it("equals the phone's for the same points, pauses, trim and trail map", async () => {
    const day = generateSkiDay({ trailMap, startT: Date.parse('2027-01-15T08:00Z'), runCount: 3 });
    const recording = {
      ...day,
      points: decodeTrackBase64(encodeTrackBase64(day.points)),
      pauses: [{ startT: day.startT + 10 * MINUTE_MS, endT: day.startT + 12 * MINUTE_MS }],
      trim: { startT: day.startT + MINUTE_MS, endT: day.endT - 3 * MINUTE_MS },
    };
    const { route, ...expected } = analyzeSession(recording, createTrailIndex([trailMap]));

    const response = await user.put(sessionUrl, createSessionUpload(recording));

    expect(response.json().analysis).toEqual(expected);
  });

  it('ignores totals that the client sends', async () => {
    const upload = { ...createTestUpload(), analysis: { stats: { runCount: 99 } } };

    expect((await user.put(sessionUrl, upload)).json().analysis.stats.runCount).toBe(2);
  });

  it('names the resort and has one outline per run', async () => {
    const session = await uploadTestSession(user, { runCount: 3 });

    expect([session.resortName, session.outline.length]).toEqual(['Kronplatz', 3]);
  });

  it('holds the slope times', async () => {
    const { analysis } = await uploadTestSession(user);

    expect(analysis.segments).toContainEqual(
      expect.objectContaining({
        slopeTimes: expect.arrayContaining([
          expect.objectContaining({ slopeId: expect.stringContaining('kronplatz') }),
        ]),
      }),
    );
  });
});

describe('the local date', () => {
  const options = {
    startedAt: '2027-01-13T23:30:00Z',
    overrides: { deviceTimeZone: 'America/Denver' },
  };

  it("is that of the resort's time zone", async () => {
    expect(await uploadTestSession(user, options)).toMatchObject({
      localDate: '2027-01-14',
      timeZone: 'Europe/Rome',
    });
  });

  it("is that of the device's time zone without a resort", async () => {
    expect(await uploadTestSession(user, { ...options, resortId: 'courmayeur' })).toMatchObject({
      localDate: '2027-01-13',
      resortName: null,
    });
  });
});

describe('eligibility', () => {
  it.each([
    [null, {}],
    ['imported', { overrides: { source: 'imported' as const } }],
    ['mock_location', { overrides: { hasMockLocations: true } }],
    ['suspect', { maxSpeedKmh: 138 }],
    ['future', { startedAt: '2027-01-16T08:00:00Z' }],
  ])('stores the reason %s for %j', async (expectedReason, options) => {
    expect((await uploadTestSession(user, options)).ineligibleReason).toBe(expectedReason);
  });

  it("tolerates a phone whose clock is 5 minutes ahead of the server's", async () => {
    const upload = createTestUpload();
    api.clock.setTime(Date.parse(upload.endedAt) - 5 * MINUTE_MS);

    expect((await user.put(sessionUrl, upload)).json().ineligibleReason).toBeNull();
  });

  it('marks the later upload of two overlapping sessions', async () => {
    const first = await uploadTestSession(user, { startedAt: '2027-01-15T08:05:00Z' });
    const second = await uploadTestSession(user, { startedAt: '2027-01-15T08:00:00Z' });

    expect([first.ineligibleReason, second.ineligibleReason]).toEqual([null, 'overlap']);
  });

  it('marks exactly one of two overlapping sessions that arrive together', async () => {
    const sessions = await Promise.all([uploadTestSession(user), uploadTestSession(user)]);

    expect(sessions.filter(({ ineligibleReason }) => ineligibleReason)).toHaveLength(1);
  });

  it('accepts a session that starts when another ends', async () => {
    const { endedAt } = await uploadTestSession(user);

    expect((await uploadTestSession(user, { startedAt: endedAt })).ineligibleReason).toBeNull();
  });

  it("accepts a session at the same time as another user's", async () => {
    await uploadTestSession(await createTestUser(api));

    expect((await uploadTestSession(user)).ineligibleReason).toBeNull();
  });
});

describe('idempotency', () => {
  it('returns the stored session for a repeated upload', async () => {
    const first = await user.put(sessionUrl, createTestUpload());
    const second = await user.put(sessionUrl, createTestUpload());

    expect(second.json()).toEqual(first.json());
  });

  it('stores one session for concurrent copies of an upload', async () => {
    const upload = createTestUpload();

    const responses = await Promise.all([1, 2, 3].map(() => user.put(sessionUrl, upload)));

    expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 200, 200]);
    expect(await listStoredSessions()).toHaveLength(1);
  });

  it("refuses another user's session id and keeps their session", async () => {
    const owner = await createTestUser(api);
    const { id } = await uploadTestSession(owner);

    const response = await user.put(`/sessions/${id}`, createTestUpload());

    expect([response.statusCode, response.json().code]).toEqual([409, 'id_conflict']);
    expect(await listStoredSessions()).toEqual([{ id, userId: owner.id }]);
  });
});

describe('bad input', () => {
  const upload = createTestUpload();
  // A header that declares 200,001 points, with its checksum. The encoder refuses to write one.
  const oversizedTrack = 'AcGaDAnICUE=';

  it.each([
    ['too_many_points', 'more than 200,000 points', { track: oversizedTrack }],
    ['invalid_track', 'text that is not a track', { track: 'not a track!' }],
    ['invalid_track', 'an empty string', { track: '' }],
    ['invalid_track', 'a truncated track', { track: upload.track.slice(0, 400) }],
    ['empty_track', 'a track without points', { track: encodeTrackBase64([]) }],
    ['empty_track', 'points outside the session', createPeriod('2027-01-01', '2027-01-02')],
    ['invalid_request', 'an end before the start', createPeriod('2027-01-16', '2027-01-14')],
    ['invalid_request', 'the year 9999', createPeriod('2027-01-14', '9999-12-31')],
    ['invalid_request', 'an unknown time zone', { deviceTimeZone: 'Europe/Atlantis' }],
    ['invalid_request', 'a reversed pause', { pauses: [{ startT: 2, endT: 1 }] }],
    ['invalid_request', 'a trim outside the session', { trim: { startT: 1, endT: 2 } }],
    ['payload_too_large', 'a body above 4 MiB', { track: 'A'.repeat(4 * 1024 * 1024) }],
  ])('responds with %s to %s and stores nothing', async (expectedCode, _, overrides) => {
    const response = await user.put(sessionUrl, { ...upload, ...overrides });

    expect(response.json().code).toBe(expectedCode);
    expect(await listStoredSessions()).toEqual([]);
  });

  it('accepts a track of 200,000 points', async () => {
    const startT = Date.parse('2027-01-10T00:00:00Z');
    const points = Array.from({ length: 200_000 }, (_, index) => ({
      t: startT + index * 1000,
      lat: 45 + index * 2e-5,
      lon: 7,
      altM: 1500,
      accuracyM: 5,
      speedMs: 2.2,
    }));
    const recording = { startT, endT: points.at(-1)!.t, points, pauses: [], trim: null };

    expect((await user.put(sessionUrl, createSessionUpload(recording))).statusCode).toBe(200);
  });

  it('refuses an id that is not a UUID', async () => {
    expect((await user.put('/sessions/1', upload)).json().code).toBe('invalid_request');
  });
});

function createPeriod(startDate: string, endDate: string) {
  return { startedAt: `${startDate}T00:00:00Z`, endedAt: `${endDate}T00:00:00Z` };
}
