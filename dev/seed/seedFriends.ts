import { findUserByUsername } from '@traccia/api/src/accounts/repository';
import type { Database } from '@traccia/api/src/db/database';
import { upsertPosition } from '@traccia/api/src/friends/positionRepository';
import { upsertFriendship, type Friendship } from '@traccia/api/src/friends/repository';
import { getTrailMap } from '@traccia/api/src/resorts/trailMapRepository';
import { subDays, subMinutes } from 'date-fns';
import type { SeedContext } from './SeedContext';
import { DEMO_USERNAME } from './testLogins';

const SHARING_USERNAMES = [DEMO_USERNAME, 'marco', 'matteo_92', 'lukas'];

const FRIENDSHIPS: [requester: string, addressee: string, status: Friendship['status']][] = [
  [DEMO_USERNAME, 'marco', 'accepted'],
  [DEMO_USERNAME, 'matteo_92', 'accepted'],
  [DEMO_USERNAME, 'lukas', 'accepted'],
  [DEMO_USERNAME, 'sofia', 'accepted'],
  ['marco', 'matteo_92', 'accepted'],
  ['elena_ski', DEMO_USERNAME, 'pending'],
  ['marco', 'sofia', 'pending'],
];

const POSITIONS = [
  { username: 'marco', resortId: 'kronplatz', slopeIndex: 0, ageMinutes: 2 },
  { username: 'matteo_92', resortId: 'kronplatz', slopeIndex: 3, ageMinutes: 11 },
  { username: 'lukas', resortId: 'livigno', slopeIndex: 0, ageMinutes: 3 * 24 * 60 - 200 },
];

/** Resolves `undefined` if a user has been deleted or renamed since the first start. */
export async function findUserId(db: Database, username: string): Promise<string | undefined> {
  return (await findUserByUsername(db, username))?.id;
}

async function seedFriendships({ db, clock }: SeedContext): Promise<void> {
  if (await db.selectFrom('friendships').select('status').executeTakeFirst()) return;

  const createdAt = subDays(clock.getTime(), 40);
  for (const [requester, addressee, status] of FRIENDSHIPS) {
    const requesterId = await findUserId(db, requester);
    const addresseeId = await findUserId(db, addressee);
    if (!requesterId || !addresseeId) continue;
    const respondedAt = status === 'pending' ? null : createdAt;
    await upsertFriendship(db, { requesterId, addresseeId, status, createdAt, respondedAt });
  }
  await db
    .updateTable('users')
    .set({ shareLocation: true })
    .where('username', 'in', SHARING_USERNAMES)
    .execute();
}

/** Written on each start, so that the map has friends on it for the next minutes. */
async function seedPositions({ db, clock }: SeedContext): Promise<void> {
  const resorts = await db.selectFrom('resorts').select('id').execute();
  for (const { username, resortId, slopeIndex, ageMinutes } of POSITIONS) {
    const user = await findUserByUsername(db, username);
    if (!user?.shareLocation || !resorts.some(({ id }) => id === resortId)) continue;
    const geometry = (await getTrailMap(db, resortId)).slopes[slopeIndex]?.geometry;
    const point = geometry?.[Math.floor(geometry.length / 3)];
    if (!point) continue;
    const recordedAt = subMinutes(clock.getTime(), ageMinutes);
    await upsertPosition(db, { userId: user.id, resortId, ...point, recordedAt });
  }
}

export async function seedFriends(context: SeedContext): Promise<void> {
  await seedFriendships(context);
  await seedPositions(context);
}
