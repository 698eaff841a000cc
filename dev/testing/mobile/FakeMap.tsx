import type { GeoBounds, GeoPoint } from '@traccia/domain/geo';
import type {
  MapComponents,
  MapLineProps,
  MapMarkerProps,
  MapViewProps,
} from '@traccia/mobile/src/platform/map';
import { type ReactElement, useImperativeHandle } from 'react';
import { View } from 'react-native';

/**
 * Renders each map element as a host view that keeps its props, so that a test can read
 * `getByTestId('map-line').props.points` and call `fireEvent.press` or `fireEvent(map, 'pan')`.
 * The default test ids are `map`, `map-line` and `map-marker`.
 */
export class FakeMap implements MapComponents {
  readonly fittedBounds: GeoBounds[] = [];
  readonly centeredPoints: GeoPoint[] = [];

  readonly View = createMapView(this);
  readonly Line = FakeMapElement;
  readonly Marker = FakeMapElement;
}

function createMapView(map: FakeMap): MapComponents['View'] {
  return function FakeMapView({ ref, ...props }: MapViewProps): ReactElement {
    useImperativeHandle(ref, () => ({
      fitBounds: (bounds) => map.fittedBounds.push(bounds),
      centerOn: (point) => map.centeredPoints.push(point),
    }));
    return <View {...props} testID="map" />;
  };
}

function FakeMapElement(props: MapLineProps | MapMarkerProps): ReactElement {
  return (
    <View {...props} testID={props.testID ?? ('points' in props ? 'map-line' : 'map-marker')} />
  );
}
