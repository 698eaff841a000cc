import { InMemoryStorage } from '@traccia/dev/standIns/InMemoryStorage';
import { BoundedCacheStorage } from './BoundedCacheStorage';

const LIMITS = { maxValueLength: 6, maxTotalLength: 10 };

function readItems(cache, keys) {
  return Promise.all(keys.map((key) => cache.getItem(key)));
}

describe('BoundedCacheStorage', () => {
  it('evicts the entry written longest ago when the total limit is exceeded', async () => {
    const cache = new BoundedCacheStorage(new InMemoryStorage(), LIMITS);

    for (const key of ['a', 'b', 'a', 'c']) await cache.setItem(key, '1234');

    expect(await readItems(cache, ['a', 'b', 'c'])).toEqual(['1234', null, '1234']);
  });

  it('counts the entries of an earlier launch', async () => {
    const storage = new InMemoryStorage();
    await new BoundedCacheStorage(storage, LIMITS).setItem('a', '123456');
    const cache = new BoundedCacheStorage(storage, LIMITS);

    await cache.setItem('b', '123456');

    expect(await readItems(cache, ['a', 'b'])).toEqual([null, '123456']);
  });

  it('drops an entry whose new value is above the value limit', async () => {
    const cache = new BoundedCacheStorage(new InMemoryStorage(), LIMITS);
    await cache.setItem('a', '1');

    await cache.setItem('a', '1234567');

    expect(await cache.getItem('a')).toBeNull();
  });

  it('evicts no key that it did not write', async () => {
    const storage = new InMemoryStorage();
    await storage.setItem('recording', '1234567890');
    const cache = new BoundedCacheStorage(storage, LIMITS);

    for (const key of ['a', 'b', 'c']) await cache.setItem(key, '123456');

    expect(await storage.getItem('recording')).toBe('1234567890');
  });
});
