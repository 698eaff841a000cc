import { sql, type Selectable } from 'kysely';
import type { Database } from '../db/database';
import type { FriendTables } from './tables';

export type Friendship = Selectable<FriendTables['friendships']>;

/** The other user of a pending or accepted friendship. */
export interface Contact {
  id: string;
  username: string;
  shareLocation: boolean;
  status: Friendship['status'];
  requesterId: string;
}

/**
 * Serializes the writes to the friendship and challenges of two users until the transaction
 * ends, and holds off the deletion of either account. The lock is advisory because a first request
 * has no row to lock.
 */
export async function lockPair(
  transaction: Database,
  userId: string,
  otherUserId: string,
): Promise<void> {
  const userIds = [userId, otherUserId].sort();
  await transaction.selectFrom('users').where('id', 'in', userIds).forKeyShare().execute();
  const key = userIds.join(':');
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(transaction);
}

export function findFriendship(
  db: Database,
  requesterId: string,
  addresseeId: string,
): Promise<Friendship | undefined> {
  return db
    .selectFrom('friendships')
    .selectAll()
    .where('requesterId', '=', requesterId)
    .where('addresseeId', '=', addresseeId)
    .executeTakeFirst();
}

export async function areFriends(
  db: Database,
  userId: string,
  otherUserId: string,
): Promise<boolean> {
  const outgoing = await findFriendship(db, userId, otherUserId);
  const incoming = await findFriendship(db, otherUserId, userId);
  return outgoing?.status === 'accepted' || incoming?.status === 'accepted';
}

export async function upsertFriendship(db: Database, friendship: Friendship): Promise<void> {
  await db
    .insertInto('friendships')
    .values(friendship)
    .onConflict((conflict) =>
      conflict.columns(['requesterId', 'addresseeId']).doUpdateSet(friendship),
    )
    .execute();
}

export async function deleteFriendship(
  db: Database,
  key: Pick<Friendship, 'requesterId' | 'addresseeId' | 'status'>,
): Promise<void> {
  await db
    .deleteFrom('friendships')
    .where((eb) => eb.and(key))
    .execute();
}

/** Sorted by username. */
export function listContacts(db: Database, userId: string): Promise<Contact[]> {
  const otherUserId = sql`case when requester_id = ${userId} then addressee_id else requester_id end`;
  return db
    .selectFrom('friendships')
    .innerJoin('users', (join) => join.on('users.id', '=', otherUserId.$castTo<string>()))
    .select(['users.id', 'username', 'shareLocation', 'status', 'requesterId'])
    .where((eb) => eb.or({ requesterId: userId, addresseeId: userId }))
    .where('status', '<>', 'declined')
    .orderBy(sql`lower(username)`)
    .execute();
}
