import { useTranslation } from 'react-i18next';
import type { RentalState } from '../../store/rentalStore';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

/** Returns a function that applies changes and resolves whether they were written to storage. */
export function useRentalStateUpdate(): (changes: Partial<RentalState>) => Promise<boolean> {
  const { t } = useTranslation();
  const { rentalStore } = useServices();
  const showToast = useToast();
  return async (changes) => {
    try {
      // The persist middleware returns the promise of its write.
      await rentalStore.setState(changes);
      return true;
    } catch {
      showToast(t('rentals.storageError'), 'error');
      return false;
    }
  };
}
