import {
  getOpeningStatus,
  roundToStep,
  type RankedShop,
  type ShopDistance,
} from '@traccia/domain/rentals';
import { addDays } from '@traccia/domain/time';
import { useTranslation } from 'react-i18next';
import { capitalizeText } from '../../i18n/dateFormatters';
import { useFormatters } from '../useFormatters';
import type { RankingContext } from './useShopRanking';

const DISTANCE_STEP_M = 10;
/** Most serious first. */
const CAVEAT_GAP_TYPES = ['missing', 'otherType', 'lowerTier'] as const;

interface ShopText {
  distance: string;
  /** Names the lift where it has a name. */
  liftDistance: string;
  openingStatus: string;
  /** `null` when the shop prices none of the equipment. */
  total: string | null;
  /** What lowered the shop's rank, most serious first. */
  caveats: string[];
}

export function useShopText(entry: RankedShop, context: RankingContext): ShopText {
  const { t } = useTranslation();
  const { formatDate, formatLength, formatPrice } = useFormatters();
  const { shop, quote, liftDistance } = entry;

  function describeDistance(distance: ShopDistance): string {
    const distanceM = Math.max(DISTANCE_STEP_M, roundToStep(distance.distanceM, DISTANCE_STEP_M));
    const origin = distance.origin === 'lift' ? distance.station.type : distance.origin;
    return t(`rentalShops.shop.distance.${origin}`, { distance: formatLength(distanceM).text });
  }

  function describeOpeningStatus(): string {
    const status = getOpeningStatus(shop.openingHours, context.now);
    if (status.type === 'unknown') return t('rentalShops.shop.status.unknown');
    if (status.type === 'open') return t('rentalShops.shop.status.open', { time: status.closes });
    const { opens: time, daysUntilOpen } = status;
    if (daysUntilOpen === 0) return t('rentalShops.shop.status.opensToday', { time });
    if (daysUntilOpen === 1) return t('rentalShops.shop.status.opensTomorrow', { time });
    const weekday = formatDate(addDays(context.today, daysUntilOpen), 'weekday');
    return t('rentalShops.shop.status.opensLater', { time, weekday });
  }

  function describeGaps(type: (typeof CAVEAT_GAP_TYPES)[number]): string[] {
    const names = quote.packageQuotes.flatMap(({ gaps }, index) => {
      const equipment = gaps
        .filter((gap) => gap.type === type)
        .map((gap) => t(`rentals.equipment.${gap.equipment}`));
      const isChild = context.renters[index]?.rentalPackage.ageGroup === 'child';
      return isChild && equipment.length > 0
        ? [t('rentalShops.shop.childEquipment', { equipment: equipment.join(', ') })]
        : equipment;
    });
    if (names.length === 0) return [];
    const equipment = [...new Set(names)].join(', ');
    return [capitalizeText(t(`rentalShops.shop.gap.${type}`, { equipment }))];
  }

  const liftName = liftDistance.origin === 'lift' ? liftDistance.station.name : null;
  return {
    distance: describeDistance(entry.distance),
    liftDistance: describeDistance(liftDistance) + (liftName ? ` (${liftName})` : ''),
    openingStatus: describeOpeningStatus(),
    total:
      quote.totalCents === null
        ? null
        : t(`rentalShops.shop.${quote.isComplete ? 'exactPrice' : 'minimumPrice'}`, {
            price: formatPrice(quote.totalCents),
          }),
    caveats: [
      ...(entry.closedDay ? [t(`rentalShops.shop.closedDay.${entry.closedDay}`)] : []),
      ...CAVEAT_GAP_TYPES.flatMap(describeGaps),
    ],
  };
}
