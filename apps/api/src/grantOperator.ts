import { parseArgs } from 'node:util';
import { runDatabaseCommand } from './db/runDatabaseCommand';
import { createAccountIfMissing, grantOperatorRole, revokeOperatorRole } from './operators/roles';

const USAGE =
  'Usage: npm run grant-operator -- [--email ADDRESS [--country CODE] | --revoke] USERNAME';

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
      await createAccountIfMissing(
        db,
        { username, email, countryCode: country.toUpperCase() },
        new Date(),
      );
    }
    await grantOperatorRole(db, username);
    console.log(`${username} is an operator and can sign in at /admin.`);
  });
}

grantOperator().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
