import type { Budget, SkierProfile } from '@traccia/domain/rentals';
import type { KeyValueStorage } from '../platform/storage';
import { createPersistedStore, type PersistedStore } from './createPersistedStore';

export const MAX_PROFILE_COUNT = 12;

/** Belongs to the phone, not to an account, and is never sent to the server. */
export interface RentalState {
  profiles: SkierProfile[];
  /** The profiles that are not renting this time. */
  excludedProfileIds: string[];
  /** `null` until the user chooses one. */
  firstDate: string | null;
  dayCount: number;
  budget: Budget;
}

export type RentalStore = PersistedStore<RentalState>;

export function createRentalStore(storage: KeyValueStorage): RentalStore {
  return createPersistedStore<RentalState>(storage, 'rentals', {
    profiles: [],
    excludedProfileIds: [],
    firstDate: null,
    dayCount: 1,
    budget: 'balanced',
  });
}
