import type { User } from '@traccia/domain/accounts';
import { useStore } from 'zustand';
import { useServices } from './useServices';

/** The signed-in user, or `null`. */
export function useUser(): User | null {
  return useStore(useServices().accountStore, (state) => state.user);
}
