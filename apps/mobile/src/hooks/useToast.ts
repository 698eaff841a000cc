import { useServices } from './useServices';

/** Returns a function that shows a brief message at the top of the screen. */
export function useToast(): (message: string, tone?: 'success' | 'error') => void {
  return useServices().toastStore.getState().showToast;
}
