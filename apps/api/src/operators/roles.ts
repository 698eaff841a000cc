import { signUpRequestSchema, type SignUpRequest } from '@traccia/domain/accounts';
import { z } from 'zod';
import { findUserByEmail, findUserByUsername, insertUser } from '../accounts/repository';
import type { Database } from '../db/database';

export async function isOperator(db: Database, userId: string): Promise<boolean> {
  const row = await db
    .selectFrom('operators')
    .select('userId')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row !== undefined;
}

async function getUserId(db: Database, username: string): Promise<string> {
  const user = await findUserByUsername(db, username);
  if (!user) throw new Error(`No account has the username "${username}"`);
  return user.id;
}

/** An existing account must have `email`, so that a stranger with the username gets no role. */
export async function createAccountIfMissing(
  db: Database,
  account: SignUpRequest,
  createdAt: Date,
): Promise<void> {
  const result = signUpRequestSchema.safeParse(account);
  if (!result.success) throw new Error(z.prettifyError(result.error));
  const { username, email, countryCode } = result.data;

  const user = (await findUserByUsername(db, username)) ?? (await findUserByEmail(db, email));
  if (!user) {
    await insertUser(db, { username, email, countryCode, createdAt });
  } else if (user.email !== email) {
    throw new Error(`The account "${user.username}" has an email address other than ${email}`);
  } else if (user.username.toLowerCase() !== username.toLowerCase()) {
    throw new Error(`${email} belongs to the account "${user.username}"`);
  }
}

export async function grantOperatorRole(db: Database, username: string): Promise<void> {
  await db
    .insertInto('operators')
    .values({ userId: await getUserId(db, username) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function revokeOperatorRole(db: Database, username: string): Promise<void> {
  await db
    .deleteFrom('operators')
    .where('userId', '=', await getUserId(db, username))
    .execute();
}
