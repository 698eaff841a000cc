import type { RankedShop } from '@traccia/domain/rentals';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RankingContext } from '../../hooks/rentals/useShopRanking';
import { useShopText } from '../../hooks/rentals/useShopText';
import { useServices } from '../../hooks/useServices';
import { mapColors, radii, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { Text } from '../ui';
import { formatPriceBand } from './rentalText';

const TIP_ANCHOR = { x: 0.5, y: 1 };

interface ShopMarkerProps {
  entry: RankedShop;
  context: RankingContext;
  isSelected: boolean;
  onPress(): void;
}

/** A price tag whose tip points at the shop. */
export function ShopMarker({ entry, context, isSelected, onPress }: ShopMarkerProps): ReactElement {
  const { Marker } = useServices().platform.map;
  const label = useShopText(entry, context).total ?? formatPriceBand(entry.shop.priceBand);
  const backgroundColor = isSelected ? mapColors.route : mapColors.label;
  return (
    <Marker
      point={entry.shop}
      anchor={TIP_ANCHOR}
      contentKey={`${label}/${isSelected}`}
      zIndex={isSelected ? 21 : 20}
      accessibilityLabel={`${entry.shop.name}, ${label}`}
      onPress={onPress}
      testID="shop-marker"
    >
      <View style={styles.marker}>
        <View style={[styles.tag, { backgroundColor }]}>
          <Text
            variant="secondaryStrong"
            allowFontScaling={false}
            numberOfLines={1}
            style={styles.label}
          >
            {label}
          </Text>
        </View>
        <View style={[styles.tip, { backgroundColor }]} />
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  marker: {
    minWidth: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  tag: {
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: mapColors.casing,
  },
  label: { color: mapColors.casing },
  tip: { width: 3, height: 10, marginTop: -2, borderRadius: 1.5 },
});
