import type { GeoBounds, GeoPoint } from '@traccia/domain/geo';
import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { PixelRatio, Platform, StyleSheet } from 'react-native';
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
  const [isMapReady, setIsMapReady] = useState(false);
  const [hasLayout, setHasLayout] = useState(false);
  // On Android, padding needs the map and fitting needs a size. Either throws without.
  const canMoveCamera = isMapReady && hasLayout;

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
    // Android also reports a press on a line or a marker as a press on the map.
    const action: string | undefined = nativeEvent.action;
    if (action !== 'marker-press' && action !== 'polyline-press') props.onPress?.();
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      customMapStyle={SNOW_MAP_STYLE}
      userInterfaceStyle="light"
      initialRegion={toRegion(props.initialBounds)}
      mapPadding={canMoveCamera ? props.padding : undefined}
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
      onMapReady={() => setIsMapReady(true)}
      onPress={handlePress}
      onRegionChangeStart={(_region, { isGesture }) => isGesture && props.onPan?.()}
      onRegionChangeComplete={(region) => props.onBoundsChange?.(toBounds(region))}
    >
      {props.children}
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
      lineCap="round"
      lineJoin="round"
      lineDashPattern={props.isDashed ? DASH_PATTERN : undefined}
      zIndex={props.zIndex}
      tappable={props.onPress !== undefined}
      onPress={() => props.onPress?.()}
      testID={props.testID}
    />
  );
}

function GoogleMapMarker({ contentKey = '', ...props }: MapMarkerProps): ReactElement {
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
      {props.children}
    </Marker>
  );
}

export const nativeMap: MapComponents = {
  View: GoogleMapView,
  Line: GoogleMapLine,
  Marker: GoogleMapMarker,
};
