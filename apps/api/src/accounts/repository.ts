import type { User, UserUpdate } from '@traccia/domain/accounts';
import { sql, type Insertable, type Selectable } from 'kysely';
import type { Database } from '../db/database';
import { ApiError } from '../http/ApiError';
import type { AccountTables } from './tables';

export type NewUser = Insertable<AccountTables['users']>;

export function mapUserRow(row: Selectable<AccountTables['users']>): User {
  const { journalVersion, createdAt, ...user } = row;
  return { ...user, createdAt: createdAt.toISOString() };
}

export async function insertUser(db: Database, user: NewUser): Promise<User> {
  const row = await db.insertInto('users').values(user).returningAll().executeTakeFirstOrThrow();
  return mapUserRow(row);
}

export async function findUserById(db: Database, userId: string): Promise<User | null> {
  const row = await db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();
  return row ? mapUserRow(row) : null;
}

/** Ignores the case of `username`. */
export async function findUserByUsername(db: Database, username: string): Promise<User | null> {
  const row = await db
    .selectFrom('users')
    .selectAll()
    .where(sql`lower(username)`, '=', username.toLowerCase())
    .executeTakeFirst();
  return row ? mapUserRow(row) : null;
}

export async function findUserByEmail(db: Database, email: string): Promise<User | null> {
  const row = await db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
  return row ? mapUserRow(row) : null;
}

/**
 * Locks the user's row until the transaction ends and returns its current values. Every write
 * to a user's sessions, photos and pins starts here, so those writes run one at a time.
 */
export async function lockUser(transaction: Database, userId: string): Promise<User> {
  const row = await transaction
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!row) throw new ApiError(401, 'unauthorized', `User ${userId} has been deleted`);
  return mapUserRow(row);
}

export async function updateUser(
  db: Database,
  userId: string,
  changes: UserUpdate & Partial<Pick<User, 'trophyJoined'>>,
): Promise<User> {
  const row = await db
    .updateTable('users')
    .set(changes)
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();
  return mapUserRow(row);
}

/** Every table that refers to a user does so with `on delete cascade`. */
export async function deleteUser(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('users').where('id', '=', userId).execute();
}
