import { getSampleTrailMap } from '@traccia/dev/sampleData/resorts';
import { createTestApp, TEST_USER } from '@traccia/dev/testing/mobile/createTestApp';
import { createSocialApi } from '@traccia/dev/testing/social';
import { offsetPoint, type GeoPoint } from '@traccia/domain/geo';
import type { TrackPoint } from '@traccia/domain/tracking';
import type { BatchEvent } from '../recording/Recorder';
import { PositionSharing } from './PositionSharing';

const POSITION_ROUTE = 'PUT /me/position';
const START_T = Date.parse('2026-01-17T08:00:00Z');
const TRAIL_MAP = getSampleTrailMap('zoncolan');
const LIFT_TOP = TRAIL_MAP.lifts[0]!.topGeo;

function createPoint(elapsedS: number, position: GeoPoint = LIFT_TOP): TrackPoint {
  return { ...position, t: START_T + elapsedS * 1000, altM: 1700, accuracyM: 5, speedMs: 4 };
}

function createBatch(overrides: Partial<BatchEvent> = {}): BatchEvent {
  return {
    userId: TEST_USER.id,
    status: 'recording',
    lastPoint: createPoint(0),
    hasMockLocation: false,
    trailMaps: [TRAIL_MAP],
    ...overrides,
  };
}

async function createPositionSharing(shareLocation = true) {
  const { services, api } = await createTestApp({
    user: { ...TEST_USER, shareLocation },
    api: createSocialApi(),
  });
  api.respond(POSITION_ROUTE);
  const listSentBodies = () => api.getRequests(POSITION_ROUTE).map(({ body }) => body);
  return { positionSharing: new PositionSharing(services), api, listSentBodies };
}

it('sends the coordinates and the time of the last point', async () => {
  const { positionSharing, listSentBodies } = await createPositionSharing();

  await positionSharing.handleBatch(createBatch(), false);

  expect(listSentBodies()).toEqual([{ ...LIFT_TOP, recordedAt: '2026-01-17T08:00:00.000Z' }]);
});

it('sends one position per minute of point time', async () => {
  const { positionSharing, listSentBodies } = await createPositionSharing();

  for (const elapsedS of [0, 30, 59, 60, 90]) {
    await positionSharing.handleBatch(createBatch({ lastPoint: createPoint(elapsedS) }), false);
  }

  expect(listSentBodies()).toMatchObject([
    { recordedAt: '2026-01-17T08:00:00.000Z' },
    { recordedAt: '2026-01-17T08:01:00.000Z' },
  ]);
});

it('sends nothing with shareLocation off', async () => {
  const { positionSharing, listSentBodies } = await createPositionSharing(false);

  await positionSharing.handleBatch(createBatch(), false);

  expect(listSentBodies()).toEqual([]);
});

it('sends nothing from a vehicle', async () => {
  const { positionSharing, listSentBodies } = await createPositionSharing();

  await positionSharing.handleBatch(createBatch(), true);

  expect(listSentBodies()).toEqual([]);
});

it.each<[string, Partial<BatchEvent>]>([
  ['while paused', { status: 'paused' }],
  ['away from lifts and slopes', { lastPoint: createPoint(0, offsetPoint(LIFT_TOP, 9000, 0)) }],
  ['without a trail map', { trailMaps: [] }],
  ['for a mock location', { hasMockLocation: true }],
  ["for another account's recording", { userId: 'another-user' }],
])('sends nothing %s', async (_name, overrides) => {
  const { positionSharing, listSentBodies } = await createPositionSharing();

  await positionSharing.handleBatch(createBatch(overrides), false);

  expect(listSentBodies()).toEqual([]);
});

it('resolves when the request fails', async () => {
  const { positionSharing, api } = await createPositionSharing();
  api.respondWithError(POSITION_ROUTE, 500, 'internal_error');

  await expect(positionSharing.handleBatch(createBatch(), false)).resolves.toBeUndefined();
});
