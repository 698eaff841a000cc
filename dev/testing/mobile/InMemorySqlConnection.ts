import type { SqlConnection, SqlValue } from '@traccia/mobile/src/platform/storage';
import initSqlJs, { type Database } from 'sql.js';

/** Real SQLite, compiled to WebAssembly. */
export class InMemorySqlConnection implements SqlConnection {
  /** While set, `runAsync` rejects with it. */
  writeError: Error | null = null;

  private database: Promise<Database> | null = null;

  async execAsync(sql: string): Promise<void> {
    (await this.getDatabase()).exec(sql);
  }

  async runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }> {
    if (this.writeError) throw this.writeError;
    const database = await this.getDatabase();
    database.run(sql, parameters);
    return { changes: database.getRowsModified() };
  }

  async getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
    const statement = (await this.getDatabase()).prepare(sql, parameters);
    try {
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    } finally {
      statement.free();
    }
  }

  private getDatabase(): Promise<Database> {
    this.database ??= initSqlJs().then((sqlJs) => new sqlJs.Database());
    return this.database;
  }
}
