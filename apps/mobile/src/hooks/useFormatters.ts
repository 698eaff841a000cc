import { useStore } from 'zustand';
import type { Formatters } from '../services/localization';
import { useServices } from './useServices';

export function useFormatters(): Formatters {
  return useStore(useServices().formattersStore);
}
