import type { SqlValue } from '@traccia/mobile/src/platform/storage';
import { InMemoryStorage } from '../../standIns/InMemoryStorage';
import { InMemorySqlConnection } from '../mobile/InMemorySqlConnection';

/** What survives a kill. */
export interface Disk {
  keyValueStorage: InMemoryStorage;
  database: InMemorySqlConnection;
}

export function createDisk(): Disk {
  return { keyValueStorage: new InMemoryStorage(), database: new InMemorySqlConnection() };
}

/** One run of the app on `disk`. Once it is killed, none of its writes ever completes. */
export class KillableProcess implements Disk {
  readonly keyValueStorage: InMemoryStorage;
  readonly database: InMemorySqlConnection;

  private remainingWriteCount = Infinity;
  private onKill = (): void => undefined;

  constructor(readonly disk: Disk) {
    const { keyValueStorage, database } = disk;
    this.keyValueStorage = Object.assign(new InMemoryStorage(), {
      getItem: (key: string) => keyValueStorage.getItem(key),
      getAllKeys: () => keyValueStorage.getAllKeys(),
      setItem: (key: string, value: string) =>
        this.runWrite(() => keyValueStorage.setItem(key, value)),
      removeItem: (key: string) => this.runWrite(() => keyValueStorage.removeItem(key)),
    });
    this.database = Object.assign(new InMemorySqlConnection(), {
      getAllAsync: <Row>(sql: string, values: SqlValue[]) => database.getAllAsync<Row>(sql, values),
      execAsync: (sql: string) => this.runWrite(() => database.execAsync(sql)),
      runAsync: (sql: string, values: SqlValue[]) =>
        this.runWrite(() => database.runAsync(sql, values)),
    });
  }

  /** Runs `action` and kills the process at write number `writeIndex`. Resolves whether it got there. */
  killAtWrite(writeIndex: number, action: () => Promise<unknown>): Promise<boolean> {
    this.remainingWriteCount = writeIndex;
    return new Promise((resolve, reject) => {
      this.onKill = () => resolve(true);
      action().then(() => resolve(false), reject);
    });
  }

  async kill(): Promise<void> {
    this.remainingWriteCount = 0;
    // SQLite rolls back the open transaction of a process that died. Without one, this fails.
    await this.disk.database.execAsync('ROLLBACK').catch(() => undefined);
  }

  private runWrite<Result>(write: () => Promise<Result>): Promise<Result> {
    if (this.remainingWriteCount === 0) {
      this.onKill();
      return new Promise(() => undefined);
    }
    this.remainingWriteCount -= 1;
    return write();
  }
}
