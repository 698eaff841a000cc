import {
  budgetSchema,
  getLastRentalDate,
  MAX_RENTAL_DAY_COUNT,
  type RentalTrip,
} from '@traccia/domain/rentals';
import type { LocalDate } from '@traccia/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { CardGroup, IconButton, ListRow, Row, SectionLabel, SegmentedControl, Text } from '../ui';
import { FirstDayPicker } from './FirstDayPicker';

interface TripFieldsProps {
  today: LocalDate;
  trip: RentalTrip;
  onChange(trip: RentalTrip): void;
}

export function TripFields({ today, trip, onChange }: TripFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { dayCount, budget } = trip;
  return (
    <>
      <SectionLabel title={t('rentals.trip.firstDay')} />
      <FirstDayPicker
        today={today}
        value={trip.firstDate}
        onChange={(firstDate) => onChange({ ...trip, firstDate })}
      />

      <SectionLabel title={t('rentals.trip.dayCount')} />
      <CardGroup>
        <ListRow
          title={t('rentals.days', { count: dayCount })}
          subtitle={t('rentals.trip.until', {
            date: formatDate(getLastRentalDate(trip), 'weekdayShort'),
          })}
          trailing={
            <Row>
              <IconButton
                icon="remove"
                label={t('rentals.trip.fewerDays')}
                isDisabled={dayCount === 1}
                onPress={() => onChange({ ...trip, dayCount: dayCount - 1 })}
              />
              <IconButton
                icon="add"
                label={t('rentals.trip.moreDays')}
                isDisabled={dayCount === MAX_RENTAL_DAY_COUNT}
                onPress={() => onChange({ ...trip, dayCount: dayCount + 1 })}
              />
            </Row>
          }
        />
      </CardGroup>

      <SectionLabel title={t('rentals.trip.budget')} />
      <SegmentedControl
        label={t('rentals.trip.budget')}
        options={budgetSchema.options.map((value) => ({
          value,
          label: t(`rentals.trip.budgets.${value}`),
        }))}
        value={budget}
        onChange={(value) => onChange({ ...trip, budget: value })}
      />
      <Text variant="secondary">{t(`rentals.trip.budgetHints.${budget}`)}</Text>
    </>
  );
}
