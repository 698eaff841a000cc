import type { GeoBounds } from '@traccia/domain/geo';
import type { TrailMap } from '@traccia/domain/trailMaps';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import type { MapHandle, MapPadding } from '../../platform/map';
import { TrailMapLayer } from '../map/TrailMapLayer';

interface RouteMapProps {
  /** The map moves whenever this object changes. */
  bounds: GeoBounds;
  trailMaps: readonly TrailMap[];
  padding?: MapPadding;
  isInteractive: boolean;
  /** Route lines and markers. */
  children: ReactNode;
}

/** A map with dimmed slopes. It fills its parent. */
export function RouteMap({
  bounds,
  trailMaps,
  padding,
  isInteractive,
  children,
}: RouteMapProps): ReactElement {
  const { t } = useTranslation();
  const { View: MapView } = useServices().platform.map;
  const mapRef = useRef<MapHandle>(null);
  const fittedBoundsRef = useRef(bounds);

  useEffect(() => {
    if (fittedBoundsRef.current !== bounds) mapRef.current?.fitBounds(bounds);
    fittedBoundsRef.current = bounds;
  }, [bounds]);

  return (
    <MapView
      ref={mapRef}
      initialBounds={bounds}
      padding={padding}
      isInteractive={isInteractive}
      accessibilityLabel={t('session.map.label')}
    >
      <TrailMapLayer trailMaps={trailMaps} isDimmed />
      {children}
    </MapView>
  );
}
