import { countLifts } from '@traccia/domain/resorts';
import type { TrailMap } from '@traccia/domain/trailMaps';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isLift, useResortMap } from '../../../hooks/resorts/useResortMap';
import { useServices } from '../../../hooks/useServices';
import { mapColors, radii, spacing } from '../../../theme';
import { MapAttribution } from '../../map/MapAttribution';
import { PositionMarker } from '../../map/PositionMarker';
import { TrailMapLayer } from '../../map/TrailMapLayer';
import { MapPanel } from '../../session/MapPanel';
import { FloatingPill, IconButton, Row } from '../../ui';
import type { MapBounds } from './calculateMapBounds';
import { FeatureDetails } from './FeatureDetails';
import { FeatureListSheet } from './FeatureListSheet';
import { LiftMarkers } from './LiftMarkers';
import { MapLegend } from './MapLegend';

const MAP_PADDING = {
  top: 68,
  right: spacing.lg,
  bottom: radii.sheet + spacing.md,
  left: spacing.lg,
};

interface ResortMapProps {
  trailMap: TrailMap;
  bounds: MapBounds;
  isOutdated: boolean;
}

export function ResortMap({ trailMap, bounds, isOutdated }: ResortMapProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { View: MapView, Line } = useServices().platform.map;
  const { mapRef, position, selectedFeature, selectFeature, showFeature, showPosition } =
    useResortMap(trailMap);
  const [visibleBounds, setVisibleBounds] = useState(bounds.core);
  const [isListOpen, setIsListOpen] = useState(false);
  const trailMaps = useMemo(() => [trailMap], [trailMap]);

  const { open, unknown } = countLifts(trailMap.lifts);
  const total = trailMap.lifts.length;

  return (
    <View style={styles.fill}>
      <View style={styles.fill}>
        <MapView
          ref={mapRef}
          initialBounds={bounds.core}
          padding={MAP_PADDING}
          accessibilityLabel={t('resorts.map.label', { name: trailMap.resortName })}
          onPress={() => selectFeature(null)}
          onBoundsChange={setVisibleBounds}
        >
          <TrailMapLayer trailMaps={trailMaps} onFeaturePress={selectFeature} />
          {selectedFeature && (
            <>
              <Line
                points={selectedFeature.geometry}
                color={mapColors.highlight}
                width={10}
                zIndex={10}
              />
              <Line
                points={selectedFeature.geometry}
                color={
                  isLift(selectedFeature)
                    ? mapColors.lift
                    : mapColors[selectedFeature.difficulty ?? 'unrated']
                }
                width={3.5}
                zIndex={11}
              />
            </>
          )}
          <LiftMarkers
            lifts={trailMap.lifts}
            visibleBounds={visibleBounds}
            onPress={selectFeature}
          />
          {position && <PositionMarker point={position} />}
        </MapView>
        <Row align="flex-start" justify="space-between" style={styles.controls}>
          <FloatingPill
            icon="list"
            label={
              unknown === total
                ? t('resorts.map.listTitle')
                : t('resorts.map.liftsOpen', { open, total })
            }
            onPress={() => setIsListOpen(true)}
          />
          <View style={styles.buttons}>
            <IconButton
              variant="floating"
              icon="locate"
              label={t('resorts.map.locate')}
              onPress={showPosition}
            />
            <IconButton
              variant="floating"
              icon="scan"
              label={t('resorts.map.showWhole')}
              onPress={() => mapRef.current?.fitBounds(bounds.whole)}
            />
          </View>
        </Row>
      </View>
      <MapPanel style={[styles.panel, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
        {selectedFeature ? (
          <FeatureDetails feature={selectedFeature} />
        ) : (
          <MapLegend trailMap={trailMap} isOutdated={isOutdated} />
        )}
        <MapAttribution trailMaps={trailMaps} />
      </MapPanel>
      <FeatureListSheet
        isVisible={isListOpen}
        trailMap={trailMap}
        onClose={() => setIsListOpen(false)}
        onSelect={(feature) => {
          setIsListOpen(false);
          showFeature(feature);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    pointerEvents: 'box-none',
  },
  buttons: { gap: spacing.sm },
  panel: { gap: spacing.sm },
});
