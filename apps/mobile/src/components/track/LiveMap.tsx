import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFollowingMap } from '../../hooks/track/useFollowingMap';
import { useRecordingState } from '../../hooks/track/useRecordingState';
import { useServices } from '../../hooks/useServices';
import type { MapHandle } from '../../platform/map';
import { LARGE_TOUCH_TARGET_SIZE, mapColors, radii, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { PositionMarker } from '../map/PositionMarker';
import { TrailMapLayer } from '../map/TrailMapLayer';
import { useMapPadding } from '../session/MapPanel';
import { PhotoMarkers } from '../session/Photos';
import { ROUTE_WIDTH, ROUTE_Z_INDEX, RouteLines } from '../session/RouteLines';
import { IconButton } from '../ui';
import { MapPlaceholder } from './MapPlaceholder';

function RouteOverview(): ReactElement | null {
  const overview = useRecordingState(({ live }) => live?.getOverview());
  return overview ? <RouteLines sessions={[overview]} /> : null;
}

/** The only part of the map that renders for every point. */
function RouteTail(): ReactElement {
  const { Line } = useServices().platform.map;
  const tail = useRecordingState(({ live }) => live?.tail);
  const lastPoint = useRecordingState(({ live }) => live?.lastPoint);
  const isOnLift = useRecordingState(({ live }) => live?.currentSegment?.type === 'lift');
  return (
    <>
      {tail && tail.length > 1 && (
        <Line
          points={tail}
          color={isOnLift ? mapColors.lift : mapColors.route}
          width={isOnLift ? ROUTE_WIDTH / 2 : ROUTE_WIDTH}
          isDashed={isOnLift}
          zIndex={ROUTE_Z_INDEX.run}
          testID="route-tail"
        />
      )}
      {lastPoint && <PositionMarker point={lastPoint} />}
    </>
  );
}

function LivePhotoMarkers(): ReactElement {
  const { files, device } = useServices().platform;
  const photos = useRecordingState(({ session }) => session?.photos) ?? [];
  return (
    <PhotoMarkers
      photos={photos.map((photo) => ({ ...photo, uri: files.getUri(photo.path) }))}
      timeZone={device.getTimeZone()}
    />
  );
}

function FollowingMap({ footer }: { footer: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { platform } = useServices();
  const padding = useMapPadding();
  const mapRef = useRef<MapHandle>(null);
  const { initialBounds, isFollowing, setIsFollowing } = useFollowingMap(mapRef);
  const trailMaps = useRecordingState((state) => state.trailMaps);

  return (
    <>
      {initialBounds ? (
        <platform.map.View
          ref={mapRef}
          initialBounds={initialBounds}
          padding={{ ...padding, bottom: padding.bottom + TOUCH_TARGET_SIZE }}
          isInteractive
          accessibilityLabel={t('track.mapLabel')}
          onPan={() => setIsFollowing(false)}
        >
          <TrailMapLayer trailMaps={trailMaps} isDimmed />
          <RouteOverview />
          <LivePhotoMarkers />
          <RouteTail />
        </platform.map.View>
      ) : (
        <MapPlaceholder />
      )}
      <View style={styles.footer}>
        {!isFollowing && (
          <View style={styles.recenter}>
            <IconButton
              icon="navigate"
              variant="floating"
              color="primary"
              size={LARGE_TOUCH_TARGET_SIZE}
              label={t('track.recenter')}
              onPress={() => setIsFollowing(true)}
            />
          </View>
        )}
        {footer}
      </View>
    </>
  );
}

/** The route so far. `footer` floats along its bottom edge. */
export function LiveMap({ footer }: { footer: ReactNode }): ReactElement {
  const hasPosition = useRecordingState(({ live }) => Boolean(live?.lastPoint));
  // The first point mounts the map again, now with bounds to show.
  return <FollowingMap key={String(hasPosition)} footer={footer} />;
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: radii.sheet + spacing.sm,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  recenter: { alignSelf: 'flex-end' },
});
