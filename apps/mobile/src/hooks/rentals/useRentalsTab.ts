import {
  EMPTY_SHOP_FILTERS,
  filterRankedShops,
  sortRankedShops,
  type RankedShop,
  type ShopFilters,
  type ShopSortOrder,
} from '@traccia/domain/rentals';
import { useState } from 'react';
import type { RentalResort } from '../../navigation/routes';
import { useRentalPlan, type RentalPlan } from './useRentalPlan';
import { useShopRanking, type ShopRanking } from './useShopRanking';

type RentalSheet = { type: 'party' | 'trip' | 'filters' } | { type: 'shop'; shopId: string };

export interface RentalsTabState extends ShopRanking {
  plan: RentalPlan;
  /** The ranking after the filters and the sort order. */
  visibleShops: RankedShop[];
  filters: ShopFilters;
  setFilters(filters: ShopFilters): void;
  sortOrder: ShopSortOrder;
  setSortOrder(sortOrder: ShopSortOrder): void;
  sheet: RentalSheet | null;
  setSheet(sheet: RentalSheet | null): void;
  refresh(): Promise<unknown>;
}

export function useRentalsTab(resort: RentalResort): RentalsTabState {
  const plan = useRentalPlan(resort);
  const shopRanking = useShopRanking(resort, plan);
  const [filters, setFilters] = useState(EMPTY_SHOP_FILTERS);
  const [sortOrder, setSortOrder] = useState<ShopSortOrder>('recommended');
  const [sheet, setSheet] = useState<RentalSheet | null>(null);

  const { ranking, context, rentals } = shopRanking;
  return {
    ...shopRanking,
    plan,
    visibleShops: sortRankedShops(filterRankedShops(ranking, filters, context.now), sortOrder),
    filters,
    setFilters,
    sortOrder,
    setSortOrder,
    sheet,
    setSheet,
    refresh: () => Promise.all([rentals.refresh(), plan.refreshSnow()]),
  };
}
