import { listOpeningPeriods, WEEKDAYS, type OpeningPeriod } from '@traccia/domain/rentals';
import { addDays, getWeekStart } from '@traccia/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { RankingContext } from '../../hooks/rentals/useShopRanking';
import { useFormatters } from '../../hooks/useFormatters';
import { capitalizeText } from '../../i18n/dateFormatters';
import { spacing } from '../../theme';
import { Card, Notice, Row, Text } from '../ui';

interface ShopHoursProps {
  openingHours: readonly OpeningPeriod[];
  context: RankingContext;
}

export function ShopHours({ openingHours, context }: ShopHoursProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  if (openingHours.length === 0) {
    return <Notice tone="neutral" icon="time-outline" message={t('rentalShops.shop.noHours')} />;
  }

  const monday = getWeekStart(context.today);
  return (
    <Card style={styles.card}>
      {WEEKDAYS.map((weekday) => {
        const times = listOpeningPeriods(openingHours, weekday).map(
          ({ opens, closes }) => `${opens}–${closes}`,
        );
        const textProps =
          weekday === context.now.weekday
            ? ({ variant: 'secondaryStrong', color: 'primary' } as const)
            : ({ variant: 'secondary', color: 'onSurface' } as const);
        return (
          <Row key={weekday} accessible align="flex-start">
            <Text {...textProps}>
              {capitalizeText(formatDate(addDays(monday, weekday - 1), 'weekday'))}
            </Text>
            <Text {...textProps} align="right" style={styles.times}>
              {times.join(', ') || t('rentalShops.shop.closed')}
            </Text>
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm }, times: { flex: 1 } });
