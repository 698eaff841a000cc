import type { Language, Units } from '@traccia/domain/accounts';
import type { KeyValueStorage } from '../platform/storage';
import { createPersistedStore, type PersistedStore } from './createPersistedStore';

export interface Settings {
  units: Units;
  language: Language | 'system';
  appearance: 'system' | 'light' | 'dark';
  favoriteResortIds: string[];
}

export type SettingsStore = PersistedStore<Settings>;

export function createSettingsStore(
  storage: KeyValueStorage,
  regionCode: string | null,
): SettingsStore {
  return createPersistedStore<Settings>(storage, 'settings', {
    units: regionCode === 'US' ? 'imperial' : 'metric',
    language: 'system',
    appearance: 'system',
    favoriteResortIds: [],
  });
}
