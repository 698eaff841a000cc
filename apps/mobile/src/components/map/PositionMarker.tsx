import type { GeoPoint } from '@traccia/domain/geo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { applyOpacity, mapColors, radii } from '../../theme';

export function PositionMarker({ point }: { point: GeoPoint }): ReactElement {
  const { t } = useTranslation();
  const { Marker } = useServices().platform.map;
  return (
    <Marker
      point={point}
      zIndex={100}
      accessibilityLabel={t('common.yourPosition')}
      testID="position-marker"
    >
      <View style={styles.halo}>
        <View style={styles.dot} />
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  halo: {
    padding: 10,
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(mapColors.route, 0.2),
  },
  dot: {
    width: 20,
    height: 20,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: mapColors.casing,
    backgroundColor: mapColors.route,
  },
});
