import { sumBy } from '@traccia/domain/collections';
import PQueue from 'p-queue';
import type { KeyValueStorage } from '../../platform/storage';

const INDEX_KEY = 'cache-index';

interface CacheLimits {
  maxValueLength: number;
  maxTotalLength: number;
}

/** In characters. Android cannot read back a value above about 2 MB. */
const DEFAULT_LIMITS: CacheLimits = { maxValueLength: 1_500_000, maxTotalLength: 12_000_000 };

/** Keeps the cache from crowding out a recording: the entries written longest ago are evicted. */
export class BoundedCacheStorage {
  private readonly queue = new PQueue({ concurrency: 1 });

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly limits = DEFAULT_LIMITS,
  ) {}

  getItem(key: string): Promise<string | null> {
    return this.storage.getItem(key);
  }

  /** Never rejects: on a full disk the value stays cached in memory only. */
  setItem(key: string, value: string): Promise<void> {
    return this.writeItem(key, value).catch(() => undefined);
  }

  removeItem(key: string): Promise<void> {
    return this.storage.removeItem(key);
  }

  private async writeItem(key: string, value: string): Promise<void> {
    if (value.length > this.limits.maxValueLength) return this.removeItem(key);
    await this.queue.add(async () => {
      const lengthByKey = await this.readIndex();
      lengthByKey.delete(key);
      let totalLength = value.length + sumBy([...lengthByKey], ([, length]) => length);
      for (const [oldestKey, length] of lengthByKey) {
        if (totalLength <= this.limits.maxTotalLength) break;
        await this.storage.removeItem(oldestKey);
        lengthByKey.delete(oldestKey);
        totalLength -= length;
      }
      // The index goes first, so that an interrupted write leaves no unlisted value.
      await this.storage.setItem(INDEX_KEY, JSON.stringify([...lengthByKey, [key, value.length]]));
      await this.storage.setItem(key, value);
    });
  }

  private async readIndex(): Promise<Map<string, number>> {
    return new Map(
      JSON.parse((await this.storage.getItem(INDEX_KEY)) ?? '[]') as [string, number][],
    );
  }
}
