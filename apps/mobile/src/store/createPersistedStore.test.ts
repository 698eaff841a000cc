import { InMemoryStorage } from '@traccia/dev/standIns/InMemoryStorage';
import { createPersistedStore } from './createPersistedStore';

const INITIAL_STATE = { names: [] };

async function createStorageWith(state) {
  const storage = new InMemoryStorage();
  const store = createPersistedStore(storage, 'test', INITIAL_STATE);
  await store.hydrated;
  await store.setState(state);
  return storage;
}

async function readState(storage) {
  const store = createPersistedStore(storage, 'test', INITIAL_STATE);
  await store.hydrated;
  return store.getState();
}

async function createStoreAfterFailedRead(storage) {
  storage.readError = new Error('The storage is locked');
  const store = createPersistedStore(storage, 'test', INITIAL_STATE);
  await store.hydrated;
  storage.readError = null;
  return store;
}

it('does not overwrite a state that it failed to read', async () => {
  const storage = await createStorageWith({ names: ['anna'] });
  const store = await createStoreAfterFailedRead(storage);

  await Promise.allSettled([store.setState({ names: ['bruno'] })]);

  expect(await readState(storage)).toEqual({ names: ['anna'] });
});

it('reads the state again after a failed read', async () => {
  const store = await createStoreAfterFailedRead(await createStorageWith({ names: ['anna'] }));

  await store.retryHydration();

  expect(store.getState()).toEqual({ names: ['anna'] });
});

it('does not read the state again after a successful read', async () => {
  const storage = await createStorageWith({ names: ['anna'] });
  const store = createPersistedStore(storage, 'test', INITIAL_STATE);
  await store.hydrated;
  storage.writeError = new Error('The disk is full');
  store.setState({ names: ['bruno'] });

  await store.retryHydration();

  expect(store.getState()).toEqual({ names: ['bruno'] });
});

it('replaces a corrupt state', async () => {
  const storage = new InMemoryStorage();
  storage.items.set('test', '{"state":');
  const store = createPersistedStore(storage, 'test', INITIAL_STATE);
  await store.hydrated;

  await store.setState({ names: ['bruno'] });

  expect(await readState(storage)).toEqual({ names: ['bruno'] });
});
