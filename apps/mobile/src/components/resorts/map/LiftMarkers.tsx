import type { GeoBounds } from '@traccia/domain/geo';
import type { Lift } from '@traccia/domain/trailMaps';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServices } from '../../../hooks/useServices';
import { applyOpacity, mapColors } from '../../../theme';
import { Text } from '../../ui';
import { getFeatureStatus } from './featureStatus';
import { LABELED_MARKER_WIDTH, layOutLiftMarkers } from './layOutLiftMarkers';
import { LIFT_SYMBOL_SIZE, LiftSymbol } from './LiftSymbol';

/** Puts the centre of the symbol on the lift. */
const LABELED_ANCHOR = { x: LIFT_SYMBOL_SIZE / 2 / LABELED_MARKER_WIDTH, y: 0.5 };

interface LiftMarkersProps {
  lifts: readonly Lift[];
  visibleBounds: GeoBounds;
  onPress(liftId: string): void;
}

export const LiftMarkers = memo(function LiftMarkers({
  lifts,
  visibleBounds,
  onPress,
}: LiftMarkersProps): ReactElement {
  const { t } = useTranslation();
  const { Marker } = useServices().platform.map;
  const { width } = useWindowDimensions();

  return (
    <>
      {layOutLiftMarkers(lifts, visibleBounds, width).map(({ lift, point, label }) => {
        const hasLabel = label !== null;
        const status = getFeatureStatus(lift);
        return (
          <Marker
            key={lift.id}
            point={point}
            anchor={hasLabel ? LABELED_ANCHOR : undefined}
            contentKey={`${status} ${hasLabel}`}
            accessibilityLabel={`${lift.name ?? t(`common.liftType.${lift.type}`)}, ${t(`resorts.map.liftStatus.${status}`)}`}
            onPress={() => onPress(lift.id)}
          >
            <View style={hasLabel && styles.labeledMarker}>
              <LiftSymbol type={lift.type} status={status} />
              {hasLabel && (
                <Text
                  variant="caption"
                  numberOfLines={1}
                  allowFontScaling={false}
                  style={styles.label}
                >
                  {label}
                </Text>
              )}
            </View>
          </Marker>
        );
      })}
    </>
  );
});

const styles = StyleSheet.create({
  labeledMarker: {
    width: LABELED_MARKER_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 1,
  },
  label: {
    flexShrink: 1,
    paddingHorizontal: 3,
    borderRadius: 4,
    overflow: 'hidden',
    color: mapColors.label,
    backgroundColor: applyOpacity(mapColors.casing, 0.8),
  },
});
