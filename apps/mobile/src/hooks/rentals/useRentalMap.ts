import {
  calculateBounds,
  createBoundsAround,
  expandBounds,
  type GeoBounds,
} from '@traccia/domain/geo';
import { filterRankedShops, type RankedShop, type ShopFilters } from '@traccia/domain/rentals';
import type { TrailMap } from '@traccia/domain/trailMaps';
import { useState } from 'react';
import type { RentalResort } from '../../navigation/routes';
import { useResortTrailMaps } from '../resorts/useResortTrailMaps';
import { useRentalPlan } from './useRentalPlan';
import { useShopRanking, type ShopRanking } from './useShopRanking';

const BOUNDS_MARGIN_M = 300;
const RESORT_RADIUS_M = 2000;

export interface RentalMapState extends ShopRanking {
  visibleShops: RankedShop[];
  /** Empty until the trail map has loaded. The shops show without it. */
  trailMaps: TrailMap[];
  bounds: GeoBounds;
  selectedShop: RankedShop | undefined;
  selectShop(shopId: string): void;
}

export function useRentalMap(resort: RentalResort, filters: ShopFilters): RentalMapState {
  const shopRanking = useShopRanking(resort, useRentalPlan(resort));
  const trailMaps = useResortTrailMaps(resort.id);
  const [selectedShopId, selectShop] = useState<string>();

  const visibleShops = filterRankedShops(shopRanking.ranking, filters, shopRanking.context.now);
  const shopBounds = calculateBounds(
    visibleShops.flatMap(({ shop, liftDistance }) =>
      liftDistance.origin === 'lift' ? [shop, liftDistance.station] : [shop],
    ),
  );
  return {
    ...shopRanking,
    visibleShops,
    trailMaps,
    bounds: shopBounds
      ? expandBounds(shopBounds, BOUNDS_MARGIN_M)
      : createBoundsAround(resort, RESORT_RADIUS_M),
    selectedShop: visibleShops.find(({ shop }) => shop.id === selectedShopId) ?? visibleShops[0],
    selectShop,
  };
}
