import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';
import { createTestUser, setUpTestApi, type TestClient } from '@traccia/dev/testing/api';
import { createTestFeed, createTestOperator } from '@traccia/dev/testing/api/operators';
import {
  createPopulatedAccount,
  type PopulatedAccount,
} from '@traccia/dev/testing/api/populatedAccount';
import { createPhotoForm, createTestUpload } from '@traccia/dev/testing/api/sessions';
import type { FastifyInstance, InjectOptions } from 'fastify';

const registeredRoutes: string[] = [];
subscribe('fastify.initialization', (message) => {
  (message as { fastify: FastifyInstance }).fastify.addHook('onRoute', ({ method, url }) => {
    if (method !== 'HEAD' && method !== 'OPTIONS') registeredRoutes.push(`${method} ${url}`);
  });
});

const api = setUpTestApi();

interface RequestValues {
  id?: string;
  query?: string;
  body?: object | Promise<FormData>;
}

type Statuses = [owner: number, otherUser: number, signedOut: number];
type Row = [route: string, Statuses, getValues?: (account: PopulatedAccount) => RequestValues];

const PUBLIC: Statuses = [200, 200, 200];
const getResort = () => ({ id: 'kronplatz' });
const getSeason = ({ seasonId }: PopulatedAccount) => ({ id: seasonId });
const getRequester = ({ requester }: PopulatedAccount) => ({ id: requester.id });

/** All three clients send the same request, about the owner's data. The owner sends it last. */
// prettier-ignore
const SKIER_ROUTES: Row[] = [
  ['GET /health', PUBLIC],
  ['GET /ready', PUBLIC],
  ['GET /openapi.json', PUBLIC],
  ['GET /resorts', PUBLIC],
  ['GET /resorts/:id', PUBLIC, getResort],
  ['GET /resorts/:id/trail-map', PUBLIC, getResort],
  ['GET /resorts/:id/weather', PUBLIC, () => ({ id: 'kronplatz', query: 'point=base' })],
  ['GET /resorts/:id/snow', PUBLIC, getResort],
  ['GET /resorts/:id/cameras', PUBLIC, getResort],
  ['GET /resorts/:id/bulletins', PUBLIC, getResort],
  ['GET /resorts/:id/rentals', PUBLIC, getResort],
  ['GET /trophy', PUBLIC],

  ['POST /auth/request', [204, 204, 204], () => ({ body: { username: 'anna' } })],
  ['POST /auth/verify', [400, 400, 400], () => ({ body: { username: 'anna', code: '123456' } })],
  ['POST /auth/sign-out', [204, 204, 401]],
  ['GET /me', [200, 200, 401]],
  ['PATCH /me', [200, 409, 401], () => ({ body: { username: 'Anna' } })],
  ['DELETE /me', [204, 204, 401]],

  ['PUT /sessions/:id', [200, 409, 401], ({ sessionId }) => ({ id: sessionId, body: createTestUpload() })],
  ['DELETE /sessions/:id', [204, 404, 401], ({ sessionId }) => ({ id: sessionId })],
  ['GET /sessions/:id/track', [200, 404, 401], ({ sessionId }) => ({ id: sessionId })],
  ['GET /sessions/changes', [200, 200, 401]],
  ['PUT /photos/:id', [200, 404, 401], ({ sessionId }) => ({ body: createPhotoForm(sessionId) })],
  ['GET /photos/:id', [200, 404, 401], ({ photoId }) => ({ id: photoId })],
  ['DELETE /photos/:id', [204, 404, 401], ({ photoId }) => ({ id: photoId })],

  ['GET /friends', [200, 200, 401]],
  ['DELETE /friends/:id', [204, 204, 401], ({ friend }) => ({ id: friend.id })],
  ['POST /friend-requests', [409, 200, 401], () => ({ body: { username: 'bruno' } })],
  ['POST /friend-requests/:id/accept', [204, 404, 401], getRequester],
  ['POST /friend-requests/:id/decline', [204, 404, 401], getRequester],
  ['DELETE /friend-requests/:id', [204, 204, 401], getRequester],
  ['PUT /me/position', [204, 409, 401], ({ position }) => ({ body: position })],
  ['GET /challenges', [200, 200, 401]],
  ['GET /challenges/:id', [200, 404, 401], ({ challengeId }) => ({ id: challengeId })],
  ['PUT /challenges/:id', [200, 409, 401], ({ challengeId, friend, sessionId }) => ({
    id: challengeId,
    body: { friendId: friend.id, sessionId, metric: 'maxSpeed', slopeId: null },
  })],
  ['GET /notifications', [200, 200, 401]],
  ['POST /notifications/acknowledge', [204, 204, 401], () => ({ body: { ids: [randomUUID()] } })],

  ['POST /trophy/join', [200, 200, 401]],
  ['GET /trophy/seasons/:id/standing', [200, 200, 401], getSeason],
  ['GET /trophy/seasons/:id/pins', [200, 200, 401], getSeason],
  ['GET /trophy/seasons/:id/rankings/:scope', [200, 200, 401], getSeason],
];

const FEED_ROUTES = [
  'PUT /feeds/resorts/:id/weather',
  'PUT /feeds/resorts/:id/snow',
  'PUT /feeds/resorts/:id/status',
  'PUT /feeds/cameras/:id/capture',
  'POST /feeds/bulletins',
];

const OPERATOR_ROUTES = [
  'GET /operator/me',
  'GET /operator/overview',
  'GET /operator/winners',
  'GET /operator/feed-tokens',
  'POST /operator/feed-tokens',
  'DELETE /operator/feed-tokens/:id',
  'POST /operator/rental-shops/import',
  ...['lifts', 'slopes'].flatMap((resource) => [
    `GET /operator/${resource}`,
    `GET /operator/${resource}/:id`,
    `PUT /operator/${resource}/:id`,
    `POST /operator/${resource}/status`,
  ]),
  ...[
    'resorts',
    'snow-reports',
    'cameras',
    'bulletins',
    'rental-shops',
    'seasons',
    'prizes',
  ].flatMap((resource) => [
    `GET /operator/${resource}`,
    `POST /operator/${resource}`,
    `GET /operator/${resource}/:id`,
    `PUT /operator/${resource}/:id`,
    `DELETE /operator/${resource}/:id`,
  ]),
];

async function sendRequest(client: TestClient, route: string, values: RequestValues = {}) {
  const [method, pattern] = route.split(' ') as [InjectOptions['method'], string];
  const path = pattern.replace(':id', values.id ?? randomUUID()).replace(':scope', 'world');
  const url = `${path}?${values.query ?? ''}`;
  return (await client.inject({ method, url, body: await values.body })).statusCode;
}

it('has a row for every route', async () => {
  await api.app.ready();
  const listedRoutes = [
    ...SKIER_ROUTES.map(([route]) => route),
    ...FEED_ROUTES,
    ...OPERATOR_ROUTES,
  ];

  expect(listedRoutes.sort()).toEqual(registeredRoutes.sort());
});

// The default keeps Jest from taking the third parameter for a `done` callback.
it.each(SKIER_ROUTES)(
  '%s answers the owner, another user and a signed-out client with %j',
  async (route, expectedStatuses, getValues = () => ({})) => {
    const account = await createPopulatedAccount(api);

    const signedOut = await sendRequest(api, route, getValues(account));
    const otherUser = await sendRequest(await createTestUser(api), route, getValues(account));
    const owner = await sendRequest(account.owner, route, getValues(account));

    expect([owner, otherUser, signedOut]).toEqual(expectedStatuses);
  },
);

describe.each([
  ['a feed', FEED_ROUTES, createTestFeed],
  ['an operator', OPERATOR_ROUTES, createTestOperator],
])('a route for %s', (_, routes, createOwner) => {
  it.each(routes)('%s admits its owner only', async (route) => {
    const signedOut = await sendRequest(api, route);
    const skier = await sendRequest(await createTestUser(api), route);
    const owner = await sendRequest(await createOwner(api), route);

    expect([skier, signedOut]).toEqual([403, 401]);
    // The request has no body and an unknown id, so 400 and 404 show that it was admitted.
    expect([200, 204, 400, 404]).toContain(owner);
  });
});
