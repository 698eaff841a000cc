import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MapAttribution } from '../components/map/MapAttribution';
import { PositionMarker } from '../components/map/PositionMarker';
import { TrailMapLayer } from '../components/map/TrailMapLayer';
import { ShopMarker } from '../components/rentals/ShopMarker';
import { ShopRow } from '../components/rentals/ShopRow';
import { ShopSheet } from '../components/rentals/ShopSheet';
import { StationMarkers } from '../components/rentals/StationMarkers';
import { IconButton, Screen, StackHeader, Text } from '../components/ui';
import { useRentalMap } from '../hooks/rentals/useRentalMap';
import { useServices } from '../hooks/useServices';
import type { RootScreenProps } from '../navigation/routes';
import type { MapHandle } from '../platform/map';
import { spacing } from '../theme';

/** Leaves room for the price tags of the outermost shops. */
const MAP_PADDING = { top: 56, right: 40, bottom: 24, left: 40 };

export function RentalMapScreen({ route }: RootScreenProps<'RentalMap'>): ReactElement {
  const { t } = useTranslation();
  const { resort, filters } = route.params;
  const { View: MapView } = useServices().platform.map;
  const insets = useSafeAreaInsets();
  const mapRef = useRef<MapHandle>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { visibleShops, selectedShop, selectShop, context, trailMaps, bounds, userPosition } =
    useRentalMap(resort, filters);

  return (
    <Screen>
      <StackHeader title={t('rentalShops.map.title')} subtitle={resort.name}>
        <IconButton
          icon="scan-outline"
          variant="plain"
          label={t('rentalShops.map.showAll')}
          onPress={() => mapRef.current?.fitBounds(bounds)}
        />
      </StackHeader>
      <View style={styles.map}>
        <MapView
          ref={mapRef}
          initialBounds={bounds}
          padding={MAP_PADDING}
          accessibilityLabel={t('rentalShops.map.label')}
        >
          <TrailMapLayer trailMaps={trailMaps} isDimmed />
          <StationMarkers shops={visibleShops} />
          {visibleShops.map((entry) => (
            <ShopMarker
              key={entry.shop.id}
              entry={entry}
              context={context}
              isSelected={entry === selectedShop}
              onPress={() => selectShop(entry.shop.id)}
            />
          ))}
          {userPosition && <PositionMarker point={userPosition} />}
        </MapView>
      </View>
      <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
        {selectedShop ? (
          <ShopRow entry={selectedShop} context={context} onPress={() => setIsSheetOpen(true)} />
        ) : (
          <Text align="center">{t('rentalShops.list.noMatchTitle')}</Text>
        )}
        <MapAttribution trailMaps={trailMaps} />
      </View>
      {isSheetOpen && selectedShop && (
        <ShopSheet entry={selectedShop} context={context} onClose={() => setIsSheetOpen(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  footer: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.lg },
});
