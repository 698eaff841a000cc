import type { GeoBounds, GeoPoint } from '@traccia/domain/geo';
import {
  Fragment,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import MapView, {
  type LatLng,
  type MapPressEvent,
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
  type Region,
} from 'react-native-maps';
import type { MapComponents, MapLineProps, MapMarkerProps, MapViewProps } from '../map';
import { SNOW_MAP_STYLE } from './snowMapStyle';

/** About 300 m. Bounds around a single point would zoom in without limit. */
const MIN_REGION_DELTA_DEGREES = 0.003;
const CAMERA_ANIMATION_MS = 300;
/** Long enough for a marker's text and local image to lay out. */
const MARKER_REDRAW_MS = 600;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** Google Maps measures dashes in metres on iOS and in pixels on Android. */
const DASH_PATTERN =
  Platform.OS === 'ios'
    ? [20, 20]
    : [4, 6].map((size) => PixelRatio.getPixelSizeForLayoutSize(size));

function toLatLng({ lat, lon }: GeoPoint): LatLng {
  return { latitude: lat, longitude: lon };
}

function toRegion(bounds: GeoBounds): Region {
  return {
    latitude: (bounds.minLat + bounds.maxLat) / 2,
    longitude: (bounds.minLon + bounds.maxLon) / 2,
    latitudeDelta: Math.max(bounds.maxLat - bounds.minLat, MIN_REGION_DELTA_DEGREES),
    longitudeDelta: Math.max(bounds.maxLon - bounds.minLon, MIN_REGION_DELTA_DEGREES),
  };
}

function toBounds(region: Region): GeoBounds {
  return {
    minLat: region.latitude - region.latitudeDelta / 2,
    minLon: region.longitude - region.longitudeDelta / 2,
    maxLat: region.latitude + region.latitudeDelta / 2,
    maxLon: region.longitude + region.longitudeDelta / 2,
  };
}

function fitMapToBounds(map: MapView | null, bounds: GeoBounds, animated: boolean): void {
  const { minLat, minLon, maxLat, maxLon } = toBounds(toRegion(bounds));
  const corners = [toLatLng({ lat: minLat, lon: minLon }), toLatLng({ lat: maxLat, lon: maxLon })];
  map?.fitToCoordinates(corners, { animated });
}

function GoogleMapView({ ref, ...props }: MapViewProps): ReactElement {
  const { isInteractive = true } = props;
  const mapRef = useRef<MapView>(null);
  // Android recreates the map, and reports it ready again, each time that its screen reappears.
  const [readyCount, setReadyCount] = useState(0);
  const [hasLayout, setHasLayout] = useState(false);
  // On Android, fitting a map without a size throws.
  const canMoveCamera = readyCount > 0 && hasLayout;

  useImperativeHandle(ref, () => ({
    fitBounds(bounds) {
      if (canMoveCamera) fitMapToBounds(mapRef.current, bounds, true);
    },
    centerOn(point) {
      if (!canMoveCamera) return;
      mapRef.current?.animateCamera({ center: toLatLng(point) }, { duration: CAMERA_ANIMATION_MS });
    },
  }));

  const fitInitialBounds = useEffectEvent(() =>
    fitMapToBounds(mapRef.current, props.initialBounds, false),
  );
  useEffect(() => {
    if (canMoveCamera) fitInitialBounds();
  }, [canMoveCamera]);

  function handlePress({ nativeEvent }: MapPressEvent): void {
    // The presses of lines and markers arrive here too, with another action or none.
    const action: string | undefined = nativeEvent.action;
    if (action === 'press') props.onPress?.();
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      customMapStyle={SNOW_MAP_STYLE}
      userInterfaceStyle="light"
      initialRegion={toRegion(props.initialBounds)}
      // Set from the start: Android runs a camera command before the props of the same render.
      mapPadding={props.padding}
      paddingAdjustmentBehavior="never"
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsBuildings={false}
      showsIndoors={false}
      accessibilityLabel={props.accessibilityLabel}
      onLayout={({ nativeEvent }) => setHasLayout(nativeEvent.layout.height > 0)}
      onMapReady={() => setReadyCount((count) => count + 1)}
      onPress={handlePress}
      onRegionChangeStart={(_region, { isGesture }) => isGesture && props.onPan?.()}
      onRegionChangeComplete={(region) => props.onBoundsChange?.(toBounds(region))}
    >
      {/* A recreated map restores each mounted line with its first coordinates and colour. */}
      {readyCount > 0 && <Fragment key={readyCount}>{props.children}</Fragment>}
    </MapView>
  );
}

function GoogleMapLine({ points, ...props }: MapLineProps): ReactElement {
  const coordinates = useMemo(() => points.map(toLatLng), [points]);
  return (
    <Polyline
      // Android keeps a dash pattern after the prop is removed.
      key={props.isDashed ? 'dashed' : 'solid'}
      coordinates={coordinates}
      strokeColor={props.color}
      strokeWidth={props.width}
      // Android draws the dashes of a line with round caps as dots.
      lineCap={props.isDashed ? 'butt' : 'round'}
      lineJoin="round"
      lineDashPattern={props.isDashed ? DASH_PATTERN : undefined}
      zIndex={props.zIndex}
      tappable={props.onPress !== undefined}
      onPress={() => props.onPress?.()}
      testID={props.testID}
    />
  );
}

function BitmapMarker({ contentKey = '', ...props }: MapMarkerProps): ReactElement {
  // A marker is a bitmap, which the map redraws on every frame while `tracksViewChanges` is true.
  const [drawnContentKey, setDrawnContentKey] = useState<string | null>(null);
  useEffect(() => {
    const timeout = setTimeout(() => setDrawnContentKey(contentKey), MARKER_REDRAW_MS);
    return () => clearTimeout(timeout);
  }, [contentKey]);

  return (
    <Marker
      coordinate={toLatLng(props.point)}
      anchor={props.anchor ?? CENTER_ANCHOR}
      zIndex={props.zIndex}
      tracksViewChanges={drawnContentKey !== contentKey}
      tappable={props.onPress !== undefined}
      stopPropagation
      accessibilityLabel={props.accessibilityLabel}
      onPress={() => props.onPress?.()}
      testID={props.testID}
    >
      {/* Android sizes the bitmap from the first native child, which flattening would change. */}
      <View collapsable={false}>{props.children}</View>
    </Marker>
  );
}

/** Android reads a marker's `zIndex` only when it mounts. */
function GoogleMapMarker(props: MapMarkerProps): ReactElement {
  return <BitmapMarker key={props.zIndex} {...props} />;
}

export const nativeMap: MapComponents = {
  View: GoogleMapView,
  Line: GoogleMapLine,
  Marker: GoogleMapMarker,
};
