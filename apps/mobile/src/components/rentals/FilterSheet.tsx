import {
  EMPTY_SHOP_FILTERS,
  equipmentSchema,
  priceBandSchema,
  SHOP_SORT_ORDERS,
} from '@traccia/domain/rentals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RentalsTabState } from '../../hooks/rentals/useRentalsTab';
import { capitalizeText } from '../../i18n/dateFormatters';
import { Button, Chip, Row, SectionLabel, SegmentedControl, Sheet } from '../ui';
import { formatPriceBand } from './rentalText';
import { toggleItem } from './toggleItem';

const FILTERED_EQUIPMENT = equipmentSchema.options.filter((equipment) => equipment !== 'poles');

export function FilterSheet({
  tab,
  onClose,
}: {
  tab: RentalsTabState;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { filters, setFilters } = tab;
  return (
    <Sheet
      isVisible
      title={t('rentalShops.filters.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('rentalShops.filters.apply', { count: tab.visibleShops.length })}
            onPress={onClose}
          />
          <Button
            variant="text"
            size="small"
            label={t('rentalShops.filters.clear')}
            onPress={() => setFilters(EMPTY_SHOP_FILTERS)}
          />
        </>
      }
    >
      <SegmentedControl
        label={t('rentalShops.filters.sort')}
        options={SHOP_SORT_ORDERS.map((value) => ({
          value,
          label: t(`rentalShops.filters.orders.${value}`),
        }))}
        value={tab.sortOrder}
        onChange={tab.setSortOrder}
      />

      <SectionLabel title={t('rentalShops.filters.priceBand')} />
      <Row isWrapping>
        {[...priceBandSchema.values].map((band) => (
          <Chip
            key={band}
            label={`${formatPriceBand(band)} ${t(`rentalShops.filters.bands.band${band}`)}`}
            isSelected={filters.priceBands.includes(band)}
            onPress={() =>
              setFilters({ ...filters, priceBands: toggleItem(filters.priceBands, band) })
            }
          />
        ))}
      </Row>

      <SectionLabel title={t('rentalShops.filters.equipment')} />
      <Row isWrapping>
        {FILTERED_EQUIPMENT.map((item) => (
          <Chip
            key={item}
            label={capitalizeText(t(`rentals.equipment.${item}`))}
            isSelected={filters.equipment.includes(item)}
            onPress={() =>
              setFilters({ ...filters, equipment: toggleItem(filters.equipment, item) })
            }
          />
        ))}
      </Row>
    </Sheet>
  );
}
