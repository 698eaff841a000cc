import type { User } from '@traccia/domain/accounts';
import type { KeyValueStorage } from '../platform/storage';
import { createPersistedStore, type PersistedStore } from './createPersistedStore';

interface AccountState {
  /** `null` while signed out. */
  user: User | null;
  /** Accounts that the server has deleted, and whose data this phone has yet to erase. */
  deletedUserIds: string[];
}

export type AccountStore = PersistedStore<AccountState>;

export function createAccountStore(storage: KeyValueStorage): AccountStore {
  return createPersistedStore<AccountState>(storage, 'account', { user: null, deletedUserIds: [] });
}
