import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { RentalMapState } from '../../hooks/rentals/useRentalMap';
import { useServices } from '../../hooks/useServices';
import type { MapHandle } from '../../platform/map';
import { PositionMarker } from '../map/PositionMarker';
import { TrailMapLayer } from '../map/TrailMapLayer';
import { selectTaggedShops } from './selectTaggedShops';
import { ShopMarker } from './ShopMarker';
import { StationMarkers } from './StationMarkers';

/** Leaves room for the price tags of the outermost shops. */
const MAP_PADDING = { top: 56, right: 40, bottom: 24, left: 40 };

interface ShopMapProps {
  ref: Ref<MapHandle>;
  state: RentalMapState;
}

export function ShopMap({ ref, state }: ShopMapProps): ReactElement {
  const { t } = useTranslation();
  const { View: MapView } = useServices().platform.map;
  const { visibleShops, selectedShop, userPosition } = state;
  const [bounds, setBounds] = useState(state.bounds);
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(width);

  const shopsByPriority = selectedShop ? [selectedShop, ...visibleShops] : visibleShops;
  const taggedShops = selectTaggedShops(
    shopsByPriority.map(({ shop }) => shop),
    { bounds, width, height },
  );

  return (
    <View style={styles.map} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <MapView
        ref={ref}
        initialBounds={state.bounds}
        padding={MAP_PADDING}
        accessibilityLabel={t('rentalShops.map.label')}
        onBoundsChange={setBounds}
      >
        <TrailMapLayer trailMaps={state.trailMaps} isDimmed />
        <StationMarkers shops={visibleShops} />
        {visibleShops.map((entry) => (
          <ShopMarker
            key={entry.shop.id}
            entry={entry}
            context={state.context}
            hasTag={taggedShops.includes(entry.shop)}
            isSelected={entry === selectedShop}
            onPress={() => state.selectShop(entry.shop.id)}
          />
        ))}
        {userPosition && <PositionMarker point={userPosition} />}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
