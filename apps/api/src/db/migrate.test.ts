import { createTemporaryDatabase } from '@traccia/dev/api/databases';
import { sql } from 'kysely';
import { createDatabase } from './database';
import { migrateDatabase } from './migrate';
import { migrations } from './migrations';

it('applies each migration once when two instances start together', async () => {
  const database = await createTemporaryDatabase();
  const [first, second] = [createDatabase(database.url), createDatabase(database.url)];
  try {
    await Promise.all([migrateDatabase(first), migrateDatabase(second)]);

    const { rows } = await sql`select name from kysely_migration order by name`.execute(first);
    expect(rows).toEqual(Object.keys(migrations).map((name) => ({ name })));
  } finally {
    await Promise.all([first.destroy(), second.destroy()]);
    await database.drop();
  }
});
