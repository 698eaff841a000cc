import { InMemorySqlConnection } from '@traccia/dev/testing/mobile/InMemorySqlConnection';
import { Database } from './Database';

const CREATE_NOTES = 'CREATE TABLE notes (text TEXT)';

function listNotes(database: Database) {
  return database.runTransaction((sql) => sql.getAllAsync('SELECT text FROM notes', []));
}

describe('Database', () => {
  it('runs only the migrations that the file has not run', async () => {
    const connection = new InMemorySqlConnection();
    const firstMigrations = [CREATE_NOTES, "INSERT INTO notes VALUES ('first')"];
    await listNotes(new Database(async () => connection, firstMigrations));

    const updatedDatabase = new Database(
      async () => connection,
      [...firstMigrations, "INSERT INTO notes VALUES ('second')"],
    );

    expect(await listNotes(updatedDatabase)).toEqual([{ text: 'first' }, { text: 'second' }]);
  });

  it('rolls a failed migration back and rejects', async () => {
    const connection = new InMemorySqlConnection();
    const failingMigration = "INSERT INTO notes VALUES ('partial'); DROP TABLE missing";

    await expect(
      listNotes(new Database(async () => connection, [CREATE_NOTES, failingMigration])),
    ).rejects.toThrow('no such table: missing');

    expect(await listNotes(new Database(async () => connection, [CREATE_NOTES]))).toEqual([]);
  });

  it('opens again after a failed open', async () => {
    const openConnection = jest
      .fn()
      .mockRejectedValueOnce(new Error('database is locked'))
      .mockResolvedValue(new InMemorySqlConnection());
    const database = new Database(openConnection, [CREATE_NOTES]);
    await expect(listNotes(database)).rejects.toThrow('database is locked');

    expect(await listNotes(database)).toEqual([]);
  });

  it('keeps a transaction when a concurrent one rolls back', async () => {
    const database = new Database(async () => new InMemorySqlConnection(), [CREATE_NOTES]);

    await Promise.allSettled([
      database.runTransaction(async (sql) => {
        await sql.runAsync("INSERT INTO notes VALUES ('rolled back')", []);
        throw new Error('disk full');
      }),
      database.runTransaction((sql) => sql.runAsync("INSERT INTO notes VALUES ('kept')", [])),
    ]);

    expect(await listNotes(database)).toEqual([{ text: 'kept' }]);
  });
});
