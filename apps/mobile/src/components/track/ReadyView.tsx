import { useNavigation } from '@react-navigation/native';
import { createBoundsAround, type GeoPoint } from '@traccia/domain/geo';
import type { TrailMap } from '@traccia/domain/trailMaps';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSurroundings, type NearestResort } from '../../hooks/track/useSurroundings';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import type { MapHandle } from '../../platform/map';
import { MapAttribution } from '../map/MapAttribution';
import { PositionMarker } from '../map/PositionMarker';
import { TrailMapLayer } from '../map/TrailMapLayer';
import { MapToolbar, useMapPadding } from '../session/MapPanel';
import { Badge, Button, Row, Text } from '../ui';
import { LastDayCard } from './LastDayCard';
import { MapPlaceholder } from './MapPlaceholder';
import { TrackLayout } from './TrackLayout';
import { GpsPill, SettingsPill, SosPill } from './TrackPills';

const AT_RESORT_DISTANCE_M = 1000;
const MAP_RADIUS_M = 1500;

interface SurroundingsMapProps {
  position: GeoPoint;
  nearest: NearestResort | null;
  trailMaps: readonly TrailMap[];
}

function SurroundingsMap({ position, nearest, trailMaps }: SurroundingsMapProps): ReactElement {
  const { t } = useTranslation();
  const { View: MapView } = useServices().platform.map;
  const resort = nearest?.distanceM === 0 ? nearest.resort : null;
  const bounds = resort?.bounds ?? createBoundsAround(position, MAP_RADIUS_M);
  const mapRef = useRef<MapHandle>(null);
  return (
    // The panel grows when the last day loads, which shrinks the map.
    <View style={StyleSheet.absoluteFill} onLayout={() => mapRef.current?.fitBounds(bounds)}>
      <MapView
        ref={mapRef}
        key={nearest?.resort.id}
        initialBounds={bounds}
        padding={useMapPadding()}
        isInteractive
        accessibilityLabel={t('track.ready.mapLabel')}
      >
        <TrailMapLayer trailMaps={trailMaps} />
        <PositionMarker point={position} />
      </MapView>
    </View>
  );
}

interface ReadyViewProps {
  isStarting: boolean;
  onStart(): void;
  onSos(): void;
}

export function ReadyView({ isStarting, onStart, onSos }: ReadyViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();
  const { hasAccess, position, nearest, trailMaps } = useSurroundings();
  const hasTrailMap = trailMaps.some(
    ({ resortId, lifts }) => resortId === nearest?.resort.id && lifts.length > 0,
  );

  function describeLocation(): string {
    if (!nearest) return t('track.ready.noResort');
    if (nearest.distanceM <= AT_RESORT_DISTANCE_M) return t('track.ready.atResort');
    return t('track.ready.nearResort', { distance: formatDistance(nearest.distanceM).text });
  }

  return (
    <TrackLayout
      map={
        <>
          {position ? (
            <SurroundingsMap position={position} nearest={nearest} trailMaps={trailMaps} />
          ) : (
            <MapPlaceholder />
          )}
          <MapToolbar
            leading={hasAccess && <GpsPill point={position} />}
            trailing={
              <>
                <SosPill onPress={onSos} />
                <SettingsPill onPress={() => navigation.navigate('Settings')} />
              </>
            }
          />
        </>
      }
      actions={
        <Button
          size="large"
          icon="play"
          label={t('track.start')}
          isLoading={isStarting}
          onPress={onStart}
          style={{ flex: 1 }}
        />
      }
    >
      <View>
        <Text variant="title" role="heading" maxFontSizeMultiplier={1.3}>
          {nearest?.resort.name ?? t('track.ready.title')}
        </Text>
        <Row justify="space-between" isWrapping gap="xs">
          <Text variant="secondary">{describeLocation()}</Text>
          {hasTrailMap && (
            <Badge tone="success" icon="checkmark-circle" label={t('track.ready.mapReady')} />
          )}
        </Row>
      </View>
      <LastDayCard />
      <MapAttribution trailMaps={trailMaps} />
    </TrackLayout>
  );
}
