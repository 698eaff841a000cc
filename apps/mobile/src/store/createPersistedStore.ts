import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../platform/storage';

export interface PersistedStore<State> extends StoreApi<State> {
  /** Resolves when the first read of the stored state has succeeded or failed. */
  hydrated: Promise<void>;
  /** After a failed read, reads again and replaces the state in memory. It never rejects. */
  retryHydration(): Promise<void>;
}

/**
 * A store of small plain data that survives a relaunch. Nothing is written until a read has
 * succeeded, since that would replace the stored state with `initialState`. `setState` returns the
 * promise of its write, which a caller may ignore.
 */
export function createPersistedStore<State extends object>(
  storage: KeyValueStorage,
  key: string,
  initialState: State,
): PersistedStore<State> {
  let hasBeenRead = false;

  const guardedStorage: StateStorage = {
    async getItem(name) {
      const value = await storage.getItem(name);
      hasBeenRead = true;
      return value;
    },
    setItem(name, value) {
      const write = hasBeenRead
        ? storage.setItem(name, value)
        : Promise.reject(new Error(`Cannot write key "${name}" before it has been read`));
      // Prevents an unhandled rejection. A caller that awaits `write` still gets the error.
      write.catch(() => undefined);
      return write;
    },
    removeItem: (name) => storage.removeItem(name),
  };

  const store = createStore<State>()(
    persist(() => initialState, {
      name: key,
      storage: createJSONStorage(() => guardedStorage),
      skipHydration: true,
    }),
  );
  const hydrated = Promise.resolve(store.persist.rehydrate());

  async function retryHydration(): Promise<void> {
    await hydrated;
    if (!hasBeenRead) await store.persist.rehydrate();
  }

  return Object.assign(store, { hydrated, retryHydration });
}
