import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../platform/storage';

export interface PersistedStore<State> extends StoreApi<State> {
  /** Resolves when the stored state has been read, or has failed to be. */
  hydrated: Promise<void>;
}

/** A store of small plain data that survives a relaunch. */
export function createPersistedStore<State extends object>(
  storage: KeyValueStorage,
  key: string,
  initialState: State,
): PersistedStore<State> {
  const store = createStore<State>()(
    persist(() => initialState, { name: key, storage: createJSONStorage(() => storage), skipHydration: true }),
  );
  return Object.assign(store, { hydrated: Promise.resolve(store.persist.rehydrate()) });
}
