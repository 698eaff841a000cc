import {
  isBoard,
  listRentalPeriods,
  type QuoteLine,
  type RankedShop,
} from '@traccia/domain/rentals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import type { RankingContext } from '../../hooks/rentals/useShopRanking';
import { useFormatters } from '../../hooks/useFormatters';
import { capitalizeText } from '../../i18n/dateFormatters';
import { spacing } from '../../theme';
import { Card, Figure, Notice, Row, SectionHeading, Text } from '../ui';

interface EstimateLineProps {
  title: string;
  detail?: string;
  amount: string;
  isPriced?: boolean;
}

function EstimateLine({
  title,
  detail,
  amount,
  isPriced = false,
}: EstimateLineProps): ReactElement {
  return (
    <Row accessible align="flex-start" gap="md">
      <View style={styles.fill}>
        <Text>{capitalizeText(title)}</Text>
        {detail ? <Text variant="secondary">{detail}</Text> : null}
      </View>
      <Text variant="bodyStrong" color={isPriced ? 'onSurface' : 'warning'}>
        {amount}
      </Text>
    </Row>
  );
}

interface ShopEstimateProps {
  entry: RankedShop;
  context: RankingContext;
}

/** The itemised price for each person, with the date of the price list. */
export function ShopEstimate({ entry: { shop, quote }, context }: ShopEstimateProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatPrice } = useFormatters();
  const { trip, renters, timeZone } = context;

  /** The tier, and the rates unless a single one is exactly as long as the rental. */
  function describeLine({ offer }: QuoteLine): string {
    const dayCounts = listRentalPeriods(offer.prices, trip.dayCount).map(
      ({ dayCount }) => dayCount,
    );
    const rates = [...new Set(dayCounts)].map((dayCount) => {
      const repeatCount = dayCounts.filter((other) => other === dayCount).length;
      const rate = t('rentalShops.shop.period', { count: dayCount });
      return repeatCount > 1 ? `${repeatCount} × ${rate}` : rate;
    });
    return [
      offer.equipment.some(isBoard) && t(`rentals.tier.${offer.tier}`),
      dayCounts[0] !== trip.dayCount && rates.join(' + '),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  const heading = (
    <SectionHeading
      title={t('rentalShops.shop.estimate')}
      detail={`${t('rentals.days', { count: trip.dayCount })} · ${formatDate(trip.firstDate, 'weekdayShort')}`}
    />
  );
  if (quote.totalCents === null) {
    const priceBand = t(`rentalShops.shop.priceBand.band${shop.priceBand}`);
    return (
      <>
        {heading}
        <Notice
          tone="neutral"
          icon="pricetag-outline"
          message={`${priceBand}. ${t('rentalShops.shop.noPrices')}`}
        />
      </>
    );
  }

  return (
    <>
      {heading}
      <Card>
        {quote.packageQuotes.map(({ lines, gaps, totalCents }, index) => (
          <View key={index} style={styles.renter}>
            <Text variant="label">
              {renters[index]?.displayName}
              {renters.length > 1 && lines.length > 0 && ` · ${formatPrice(totalCents)}`}
            </Text>
            {lines.map((line, lineIndex) => (
              <EstimateLine
                key={lineIndex}
                title={line.offer.equipment
                  .map((item) => t(`rentals.equipment.${item}`))
                  .join(' + ')}
                detail={describeLine(line)}
                amount={formatPrice(line.priceCents)}
                isPriced
              />
            ))}
            {gaps
              .filter(({ type }) => type === 'missing' || type === 'unpriced')
              .map(({ type, equipment }) => (
                <EstimateLine
                  key={equipment}
                  title={t(`rentals.equipment.${equipment}`)}
                  amount={t(
                    type === 'missing'
                      ? 'rentalShops.shop.notListed'
                      : 'rentalShops.shop.notPriced',
                  )}
                />
              ))}
          </View>
        ))}
        <Divider />
        <Row accessible>
          <Text variant="bodyStrong" style={styles.fill}>
            {t(quote.isComplete ? 'rentalShops.shop.total' : 'rentalShops.shop.partialTotal')}
          </Text>
          <Figure value={formatPrice(quote.totalCents)} size={30} testID="estimate-total" />
        </Row>
        <Text variant="secondary">
          {t('rentalShops.shop.estimateDate', {
            date: formatDate(Date.parse(shop.updatedAt), 'dayMonthYear', timeZone),
          })}
        </Text>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, renter: { gap: spacing.sm } });
