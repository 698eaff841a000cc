import { createTestUser, setUpTestApi, type TestUser } from '@traccia/dev/testing/api';
import { createSampleResort } from '@traccia/dev/testing/api/resorts';
import { createFriends, createFriendship, getFriendList } from '@traccia/dev/testing/api/social';
import { offsetPoint, type GeoPoint } from '@traccia/domain/geo';
import { MINUTE_MS } from '@traccia/domain/time';

const api = setUpTestApi();
let anna: TestUser;
let bruno: TestUser;
let liftBottom: GeoPoint;
let liftTop: GeoPoint;

beforeEach(async () => {
  const { lifts } = await createSampleResort(api, 'kronplatz');
  ({ bottomGeo: liftBottom, topGeo: liftTop } = lifts[0]!);
  [anna, bruno] = await createFriends(api, { shareLocation: true });
});

function sendPosition(user: TestUser, point: GeoPoint, ageMs = 0) {
  const recordedAt = new Date(api.clock.getTime() - ageMs).toISOString();
  return user.put('/me/position', { ...point, recordedAt });
}

async function getFirstFriend(viewer: TestUser) {
  return (await getFriendList(viewer)).friends[0]!;
}

function listStoredPositions() {
  return api.db.selectFrom('positions').select(['lat', 'lon']).execute();
}

describe('PUT /me/position', () => {
  it('stores only the latest position', async () => {
    await sendPosition(bruno, liftBottom, MINUTE_MS);
    await sendPosition(bruno, liftTop);

    expect(await listStoredPositions()).toEqual([liftTop]);
  });

  it('ignores a position older than the stored one', async () => {
    await sendPosition(bruno, liftTop);
    await sendPosition(bruno, liftBottom, MINUTE_MS);

    expect(await listStoredPositions()).toEqual([liftTop]);
  });

  it('refuses a position away from every lift and slope', async () => {
    const response = await sendPosition(bruno, offsetPoint(liftBottom, 20_000, 0));

    expect(response.json().code).toBe('position_off_trail');
    expect(await listStoredPositions()).toEqual([]);
  });

  it('refuses a position while sharing is off', async () => {
    const response = await sendPosition(await createTestUser(api), liftTop);

    expect(response.json().code).toBe('location_sharing_off');
    expect(await listStoredPositions()).toEqual([]);
  });

  it("limits a future recordedAt to the server's time", async () => {
    await sendPosition(bruno, liftTop, -60 * MINUTE_MS);

    const { location } = await getFirstFriend(anna);
    expect(location?.seenAt).toBe(new Date(api.clock.getTime()).toISOString());
  });
});

describe('turning sharing off', () => {
  it('deletes the position', async () => {
    await sendPosition(bruno, liftTop);

    await bruno.patch('/me', { shareLocation: false });

    expect(await listStoredPositions()).toEqual([]);
  });

  it('leaves no position when one arrives concurrently', async () => {
    await Promise.all([sendPosition(bruno, liftTop), bruno.patch('/me', { shareLocation: false })]);

    expect(await listStoredPositions()).toEqual([]);
  });
});

describe('GET /friends', () => {
  it('returns the point and resort for 30 minutes', async () => {
    await sendPosition(bruno, liftTop, 30 * MINUTE_MS);

    expect((await getFirstFriend(anna)).location).toEqual({
      resortId: 'kronplatz',
      resortName: 'Kronplatz',
      seenAt: '2027-01-15T16:30:00.000Z',
      point: liftTop,
    });
  });

  it('returns only the resort and time after 30 minutes', async () => {
    await sendPosition(bruno, liftTop);
    api.clock.advanceBy(30 * MINUTE_MS + 1);

    expect((await getFirstFriend(anna)).location).toEqual({
      resortId: 'kronplatz',
      resortName: 'Kronplatz',
      seenAt: '2027-01-15T17:00:00.000Z',
      point: null,
    });
  });

  it.each([
    [true, true, true],
    [true, false, false],
    [false, true, false],
    [false, false, false],
  ])(
    'with shareLocation %s for the viewer and %s for the friend has a location: %s',
    async (isViewerSharing, isFriendSharing, expected) => {
      await sendPosition(bruno, liftTop);
      await anna.patch('/me', { shareLocation: isViewerSharing });
      await bruno.patch('/me', { shareLocation: isFriendSharing });

      const { isLocationShared, location } = await getFirstFriend(anna);

      expect([isLocationShared, location !== null]).toEqual([expected, expected]);
    },
  );

  it('returns no location for a pending request', async () => {
    const carla = await createTestUser(api, { shareLocation: true });
    await sendPosition(bruno, liftTop);
    await carla.post('/friend-requests', { username: 'bruno' });

    expect((await carla.get('/friends')).body).not.toContain('kronplatz');
  });

  it('returns no location after the friend is removed', async () => {
    await sendPosition(bruno, liftTop);

    await bruno.delete(`/friends/${anna.id}`);

    expect((await anna.get('/friends')).body).not.toContain('kronplatz');
  });

  it('sorts the most recently seen friend first', async () => {
    const zeno = await createTestUser(api, { username: 'zeno', shareLocation: true });
    await createFriendship(anna, zeno);
    await sendPosition(bruno, liftTop, 10 * MINUTE_MS);
    await sendPosition(zeno, liftTop, MINUTE_MS);

    const { friends } = await getFriendList(anna);

    expect(friends.map(({ username }) => username)).toEqual(['zeno', 'bruno']);
  });
});
