import type { RentalShop, RentalShopInput, ResortRentals } from '@traccia/domain/rentals';
import { isUniqueViolation } from '../db/database';
import type { AppDependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import { assertResortExists } from '../resorts/repository';
import { getTrailMap } from '../resorts/trailMapRepository';
import { insertShop, listRentalShops, replaceShop } from './repository';

export type RentalDependencies = Pick<AppDependencies, 'db' | 'clock'>;

function mapWriteError(error: unknown, { name, resortId }: RentalShopInput): unknown {
  if (!isUniqueViolation(error, 'rental_shops_name_key')) return error;
  const message = `Resort "${resortId}" already has a rental shop named "${name}"`;
  return new ApiError(409, 'rental_shop_name_taken', message, { cause: error });
}

export async function getResortRentals(
  { db }: RentalDependencies,
  resortId: string,
): Promise<ResortRentals> {
  const [{ lifts }, shops] = await Promise.all([
    getTrailMap(db, resortId),
    listRentalShops(db, resortId),
  ]);
  return {
    shops,
    liftStations: lifts.map(({ id, name, type, bottomGeo }) => ({
      liftId: id,
      name,
      type,
      ...bottomGeo,
    })),
  };
}

export async function createRentalShop(
  { db, clock }: RentalDependencies,
  input: RentalShopInput,
): Promise<RentalShop> {
  await assertResortExists(db, input.resortId);
  try {
    return await insertShop(db, input, new Date(clock.getTime()));
  } catch (error) {
    throw mapWriteError(error, input);
  }
}

export async function updateRentalShop(
  { db, clock }: RentalDependencies,
  id: string,
  input: RentalShopInput,
): Promise<void> {
  await assertResortExists(db, input.resortId);
  try {
    await replaceShop(db, id, input, new Date(clock.getTime()));
  } catch (error) {
    throw mapWriteError(error, input);
  }
}
