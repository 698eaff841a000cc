import type { RentalShop } from '@traccia/domain/rentals';
import { createDirectionsUrl } from '../../services/rentals/shopLinks';
import { useOpenUrl } from '../useOpenUrl';
import { useServices } from '../useServices';

/** Returns a function that opens the system's maps app at a shop. */
export function useDirections(): (shop: RentalShop) => void {
  const { os } = useServices().platform.device;
  const openUrl = useOpenUrl();
  return (shop) => openUrl(createDirectionsUrl(shop, os));
}
