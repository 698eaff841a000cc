import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RentalsTabState } from '../../hooks/rentals/useRentalsTab';
import { useFormatters } from '../../hooks/useFormatters';
import { useSetting } from '../../hooks/useSetting';
import type { RentalResort } from '../../navigation/routes';
import { Chip, ChipRow, IconButton, Row, Text } from '../ui';
import { formatBodyHeight } from './rentalText';

interface ShopControlsProps {
  resort: RentalResort;
  tab: RentalsTabState;
}

/** The chips for the party and the trip, and the heading of the shop list with its actions. */
export function ShopControls({ resort, tab }: ShopControlsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const units = useSetting('units');
  const { plan, context, filters, setSheet } = tab;
  const hasShops = tab.ranking.length > 0;
  const filterCount = filters.equipment.length + filters.priceBands.length;

  const onlyProfile = plan.party.length === 1 ? plan.party[0]?.profile : undefined;
  const partyLabel = onlyProfile
    ? `${t(`rentals.level.${onlyProfile.level}`)} · ${formatBodyHeight(onlyProfile.heightCm, units)}`
    : t('rentals.people', { count: plan.party.length });
  const priceBasis = context.isPersonalized
    ? t('rentalShops.list.partyPrices', {
        people: t('rentals.people', { count: context.renters.length }),
        date: formatDate(plan.trip.firstDate, 'weekdayShort'),
      })
    : t('rentalShops.list.referencePrices');

  return (
    <>
      <ChipRow>
        {plan.members.length > 0 && (
          <Chip
            role="button"
            isSelected
            icon={onlyProfile ? 'person' : 'people'}
            label={partyLabel}
            onPress={() => setSheet({ type: 'party' })}
          />
        )}
        <Chip
          role="button"
          isSelected
          icon="calendar-clear"
          label={t('rentals.days', { count: plan.trip.dayCount })}
          onPress={() => setSheet({ type: 'trip' })}
        />
        {hasShops && (
          <Chip
            label={t('rentalShops.list.openNow')}
            isSelected={filters.isOpenNow}
            onPress={() => tab.setFilters({ ...filters, isOpenNow: !filters.isOpenNow })}
          />
        )}
      </ChipRow>
      {hasShops && (
        <Row>
          <View style={styles.heading}>
            <Text variant="heading" role="heading">
              {tab.visibleShops.length === tab.ranking.length
                ? t('rentalShops.list.shopCount', { count: tab.ranking.length })
                : t('rentalShops.list.filteredCount', {
                    count: tab.ranking.length,
                    visibleCount: tab.visibleShops.length,
                  })}
            </Text>
            <Text variant="secondary">{priceBasis}</Text>
          </View>
          <IconButton
            icon="options-outline"
            variant={filterCount > 0 || tab.sortOrder !== 'recommended' ? 'primary' : 'filled'}
            label={t('rentalShops.filters.title')}
            onPress={() => setSheet({ type: 'filters' })}
          />
          <IconButton
            icon="map-outline"
            label={t('rentalShops.list.map')}
            isDisabled={tab.visibleShops.length === 0}
            onPress={() => navigation.navigate('RentalMap', { resort, filters })}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ heading: { flex: 1 } });
