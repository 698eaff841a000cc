import { equipmentSchema, type RentalShop, type RentalShopInput } from '@traccia/domain/rentals';
import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../db/database';
import type { RentalTables } from './tables';

type ShopTable = RentalTables['rentalShops'];

function mapShopRow(row: Selectable<ShopTable>): RentalShop {
  return { ...row, updatedAt: row.updatedAt.toISOString() };
}

/** `equipment` is stored with every item that has an offer, so that the two cannot disagree. */
function createShopRow(shop: RentalShopInput, updatedAt: Date): Insertable<ShopTable> {
  const stockedEquipment = [...shop.equipment, ...shop.offers.flatMap((offer) => offer.equipment)];
  return {
    resortId: shop.resortId,
    name: shop.name,
    lat: shop.lat,
    lon: shop.lon,
    equipment: equipmentSchema.options.filter((item) => stockedEquipment.includes(item)),
    priceBand: shop.priceBand,
    offers: JSON.stringify(shop.offers),
    openingHours: JSON.stringify(shop.openingHours),
    services: [...new Set(shop.services)],
    phone: shop.phone,
    website: shop.website,
    updatedAt,
  };
}

/** The shops of one resort, or of all without `resortId`, by resort and name. */
export async function listRentalShops(db: Database, resortId?: string): Promise<RentalShop[]> {
  const allShops = db.selectFrom('rentalShops').selectAll().orderBy('resortId').orderBy('name');
  const query = resortId === undefined ? allShops : allShops.where('resortId', '=', resortId);
  return (await query.execute()).map(mapShopRow);
}

export async function findShop(db: Database, id: string): Promise<RentalShop | null> {
  const row = await db
    .selectFrom('rentalShops')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return row ? mapShopRow(row) : null;
}

export async function insertShop(
  db: Database,
  shop: RentalShopInput,
  updatedAt: Date,
): Promise<RentalShop> {
  const row = await db
    .insertInto('rentalShops')
    .values(createShopRow(shop, updatedAt))
    .returningAll()
    .executeTakeFirstOrThrow();
  return mapShopRow(row);
}

export async function replaceShop(
  db: Database,
  id: string,
  shop: RentalShopInput,
  updatedAt: Date,
): Promise<void> {
  await db
    .updateTable('rentalShops')
    .set(createShopRow(shop, updatedAt))
    .where('id', '=', id)
    .execute();
}

export async function deleteShop(db: Database, id: string): Promise<void> {
  await db.deleteFrom('rentalShops').where('id', '=', id).execute();
}
