import type { RankedShop } from '@traccia/domain/rentals';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RankingContext } from '../../hooks/rentals/useShopRanking';
import { useShopText } from '../../hooks/rentals/useShopText';
import { useServices } from '../../hooks/useServices';
import { mapColors, radii, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { Text } from '../ui';
import { formatPriceBand } from './rentalText';

const DOT_SIZE = 14;
const MARKER_HEIGHT = 48;
const DOT_ANCHOR = { x: 0.5, y: 1 - DOT_SIZE / 2 / MARKER_HEIGHT };

interface ShopMarkerProps {
  entry: RankedShop;
  context: RankingContext;
  /** False draws a dot, where a tag would cover another. */
  hasTag: boolean;
  isSelected: boolean;
  onPress(): void;
}

/** A dot at the shop, with a price tag above it. */
export function ShopMarker({
  entry,
  context,
  hasTag,
  isSelected,
  onPress,
}: ShopMarkerProps): ReactElement {
  const { Marker } = useServices().platform.map;
  const label = useShopText(entry, context).total ?? formatPriceBand(entry.shop.priceBand);
  const backgroundColor = isSelected ? mapColors.route : mapColors.label;
  return (
    <Marker
      point={entry.shop}
      anchor={DOT_ANCHOR}
      contentKey={`${label}/${hasTag}/${isSelected}`}
      zIndex={20 + Number(hasTag) + Number(isSelected)}
      accessibilityLabel={`${entry.shop.name}, ${label}`}
      onPress={onPress}
      testID="shop-marker"
    >
      <View style={styles.marker}>
        {hasTag && (
          <>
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
            <View style={[styles.stem, { backgroundColor }]} />
          </>
        )}
        <View style={[styles.dot, { backgroundColor }]} />
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  marker: {
    minWidth: TOUCH_TARGET_SIZE,
    height: MARKER_HEIGHT,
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
  stem: { width: 2, height: 6, marginVertical: -2 },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: mapColors.casing,
  },
});
