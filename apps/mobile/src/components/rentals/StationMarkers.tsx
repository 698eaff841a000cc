import type { RankedShop } from '@traccia/domain/rentals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { mapColors, radii, spacing } from '../../theme';
import { LIFT_ICONS } from '../map/liftIcons';
import { Icon } from '../ui';

/** The bottom stations that the shops' distances are measured from. */
export function StationMarkers({ shops }: { shops: readonly RankedShop[] }): ReactElement {
  const { t } = useTranslation();
  const { Marker } = useServices().platform.map;
  const stations = new Set(
    shops.flatMap(({ liftDistance }) =>
      liftDistance.origin === 'lift' ? liftDistance.station : [],
    ),
  );
  return (
    <>
      {[...stations].map((station) => (
        <Marker
          key={station.liftId}
          point={station}
          zIndex={10}
          accessibilityLabel={[t(`common.liftType.${station.type}`), station.name].join(' ').trim()}
        >
          <View style={styles.station}>
            <Icon name={LIFT_ICONS[station.type]} size={14} tint={mapColors.lift} />
          </View>
        </Marker>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  station: {
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: mapColors.lift,
    backgroundColor: mapColors.casing,
  },
});
