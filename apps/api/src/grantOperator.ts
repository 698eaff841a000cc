import { parseArgs } from 'node:util';
import { signUpRequestSchema } from '@traccia/domain/accounts';
import { z } from 'zod';
import { findUserByEmail, findUserByUsername, insertUser } from './accounts/repository';
import type { Database } from './db/database';
import { runDatabaseCommand } from './db/runDatabaseCommand';
import { grantOperatorRole, revokeOperatorRole } from './operators/roles';

const USAGE =
  'Usage: npm run grant-operator -- [--email ADDRESS [--country CODE] | --revoke] USERNAME';

/** An existing account must have `email`, so that a stranger with the username gets no role. */
async function createAccountIfMissing(db: Database, account: object): Promise<void> {
  const result = signUpRequestSchema.safeParse(account);
  if (!result.success) throw new Error(z.prettifyError(result.error));
  const { username, email, countryCode } = result.data;

  const user = (await findUserByUsername(db, username)) ?? (await findUserByEmail(db, email));
  if (!user) {
    await insertUser(db, { username, email, countryCode, createdAt: new Date() });
  } else if (user.email !== email) {
    throw new Error(`The account "${user.username}" has an email address other than ${email}`);
  } else if (user.username.toLowerCase() !== username.toLowerCase()) {
    throw new Error(`${email} belongs to the account "${user.username}"`);
  }
}

async function grantOperator(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: {
      email: { type: 'string' },
      country: { type: 'string', default: 'IT' },
      revoke: { type: 'boolean' },
    },
    allowPositionals: true,
  });
  const [username] = positionals;
  if (username === undefined || positionals.length > 1) throw new Error(USAGE);
  const { email, country, revoke } = values;

  await runDatabaseCommand(async (db) => {
    if (revoke) {
      await revokeOperatorRole(db, username);
      console.log(`${username} is no longer an operator.`);
      return;
    }
    if (email !== undefined) {
      await createAccountIfMissing(db, { username, email, countryCode: country.toUpperCase() });
    }
    await grantOperatorRole(db, username);
    console.log(`${username} is an operator and can sign in at /admin.`);
  });
}

grantOperator().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
