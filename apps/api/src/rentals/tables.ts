import type { OpeningPeriod, RentalOffer, RentalShopInput } from '@traccia/domain/rentals';
import type { Generated, JSONColumnType } from 'kysely';

export interface RentalTables {
  rentalShops: Omit<RentalShopInput, 'offers' | 'openingHours'> & {
    id: Generated<string>;
    offers: JSONColumnType<RentalOffer[]>;
    openingHours: JSONColumnType<OpeningPeriod[]>;
    updatedAt: Date;
  };
}
