import { getOpeningStatus, type WeekTime } from './openingHours';
import type { RankedShop } from './rankRentalShops';
import type { Equipment, PriceBand } from './shopSchemas';

export interface ShopFilters {
  /** A shop must stock all of these. */
  equipment: readonly Equipment[];
  /** A shop must be in one of these. Empty accepts every band. */
  priceBands: readonly PriceBand[];
  isOpenNow: boolean;
}

export const EMPTY_SHOP_FILTERS: ShopFilters = { equipment: [], priceBands: [], isOpenNow: false };

export const SHOP_SORT_ORDERS = ['recommended', 'price', 'distance'] as const;
export type ShopSortOrder = (typeof SHOP_SORT_ORDERS)[number];

export function filterRankedShops(
  ranking: readonly RankedShop[],
  filters: ShopFilters,
  now: WeekTime,
): RankedShop[] {
  return ranking.filter(
    ({ shop }) =>
      filters.equipment.every((equipment) => shop.equipment.includes(equipment)) &&
      (filters.priceBands.length === 0 || filters.priceBands.includes(shop.priceBand)) &&
      (!filters.isOpenNow || getOpeningStatus(shop.openingHours, now).type === 'open'),
  );
}

/** Complete totals come first, since a partial one only looks cheap. The others go by band. */
function comparePrices(a: RankedShop, b: RankedShop): number {
  if (a.quote.isComplete !== b.quote.isComplete) return a.quote.isComplete ? -1 : 1;
  return a.quote.isComplete
    ? (a.quote.totalCents ?? 0) - (b.quote.totalCents ?? 0)
    : a.shop.priceBand - b.shop.priceBand;
}

/** Ties keep the order of `ranking`. */
export function sortRankedShops(
  ranking: readonly RankedShop[],
  order: ShopSortOrder,
): RankedShop[] {
  switch (order) {
    case 'recommended':
      return [...ranking];
    case 'price':
      return [...ranking].sort(comparePrices);
    case 'distance':
      return [...ranking].sort((a, b) => a.distance.distanceM - b.distance.distanceM);
  }
}
