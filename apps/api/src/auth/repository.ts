import type { User } from '@traccia/domain/accounts';
import { sql, type Insertable, type Selectable } from 'kysely';
import { mapUserRow } from '../accounts/repository';
import type { AccountTables } from '../accounts/tables';
import type { Database } from '../db/database';
import { generateToken, hashSecret } from './secrets';

export type AuthCodeRow = Selectable<AccountTables['authCodes']>;

export async function insertAuthCode(
  db: Database,
  authCode: Insertable<AccountTables['authCodes']>,
): Promise<void> {
  await db.insertInto('authCodes').values(authCode).execute();
}

/** Locks the codes of `username` until the transaction ends, so that attempts count exactly. */
export function lockAuthCodes(transaction: Database, username: string): Promise<AuthCodeRow[]> {
  return transaction
    .selectFrom('authCodes')
    .selectAll()
    .where(sql`lower(username)`, '=', username.toLowerCase())
    .orderBy('id')
    .forUpdate()
    .execute();
}

export async function countFailedAttempt(
  db: Database,
  authCodeIds: string[],
  clientAddress: string,
): Promise<void> {
  if (authCodeIds.length === 0) return;
  await db
    .updateTable('authCodes')
    .set({
      attemptCount: sql`attempt_count + 1`,
      foreignAttemptCount: sql`foreign_attempt_count + (client_address <> ${clientAddress})::int`,
    })
    .where('id', 'in', authCodeIds)
    .execute();
}

export async function deleteAuthCode(db: Database, id: string): Promise<void> {
  await db.deleteFrom('authCodes').where('id', '=', id).execute();
}

/** Deletes the user's sign-in codes, and the sign-up codes for the user's address. */
export async function deleteUserAuthCodes(db: Database, { id, email }: User): Promise<void> {
  await db
    .deleteFrom('authCodes')
    .where((eb) => eb.or([eb('userId', '=', id), eb(sql`sign_up ->> 'email'`, '=', email)]))
    .execute();
}

export async function deleteExpiredAuthCodes(db: Database, now: Date): Promise<void> {
  await db.deleteFrom('authCodes').where('expiresAt', '<=', now).execute();
}

/** Stores the hash of a new token and returns the token. */
export async function createAuthToken(db: Database, userId: string, now: Date): Promise<string> {
  const token = generateToken();
  await db
    .insertInto('authTokens')
    .values({ tokenHash: hashSecret(token), userId, createdAt: now })
    .execute();
  return token;
}

export async function findUserByToken(db: Database, token: string): Promise<User | null> {
  const row = await db
    .selectFrom('authTokens')
    .innerJoin('users', 'users.id', 'authTokens.userId')
    .selectAll('users')
    .where('tokenHash', '=', hashSecret(token))
    .executeTakeFirst();
  return row ? mapUserRow(row) : null;
}

export async function deleteAuthToken(db: Database, token: string): Promise<void> {
  await db.deleteFrom('authTokens').where('tokenHash', '=', hashSecret(token)).execute();
}
