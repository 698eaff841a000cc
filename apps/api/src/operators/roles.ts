import { findUserByUsername } from '../accounts/repository';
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
