import { resortRentalsSchema, type ResortRentals } from '@traccia/domain/rentals';
import type { PublicResource } from '../api/QueryCache';

export function getRentalsResource(resortId: string): PublicResource<ResortRentals> {
  return { path: `/resorts/${encodeURIComponent(resortId)}/rentals`, schema: resortRentalsSchema };
}
