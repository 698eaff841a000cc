import { calculateBounds, expandBounds, type GeoPoint } from '@traccia/domain/geo';
import type { Lift, Slope, TrailMap } from '@traccia/domain/trailMaps';
import { useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapHandle } from '../../platform/map';
import { useCurrentPosition } from '../useCurrentPosition';
import { useToast } from '../useToast';

/** The room around a feature that is chosen from the list. */
const FEATURE_MARGIN_M = 250;

export type TrailFeature = Lift | Slope;

export function isLift(feature: TrailFeature): feature is Lift {
  return 'type' in feature;
}

interface ResortMap {
  mapRef: RefObject<MapHandle | null>;
  position: GeoPoint | null;
  selectedFeature: TrailFeature | null;
  selectFeature(featureId: string | null): void;
  /** Selects the feature and moves the map to it. */
  showFeature(feature: TrailFeature): void;
  showPosition(): Promise<void>;
}

export function useResortMap(trailMap: TrailMap): ResortMap {
  const { t } = useTranslation();
  const showToast = useToast();
  const mapRef = useRef<MapHandle>(null);
  const { position, requestAccess } = useCurrentPosition(true);
  const [selectedId, selectFeature] = useState<string | null>(null);

  const isAwaitingPosition = useRef(false);
  useEffect(() => {
    if (!position || !isAwaitingPosition.current) return;
    isAwaitingPosition.current = false;
    mapRef.current?.centerOn(position);
  }, [position]);

  const selectedFeature = useMemo(
    () => [...trailMap.slopes, ...trailMap.lifts].find(({ id }) => id === selectedId) ?? null,
    [trailMap, selectedId],
  );

  return {
    mapRef,
    position,
    selectedFeature,
    selectFeature,
    showFeature: ({ id, geometry }) => {
      selectFeature(id);
      const bounds = calculateBounds(geometry);
      if (bounds) mapRef.current?.fitBounds(expandBounds(bounds, FEATURE_MARGIN_M));
    },
    showPosition: async () => {
      if (position) return mapRef.current?.centerOn(position);
      isAwaitingPosition.current = true;
      if (!(await requestAccess())) showToast(t('resorts.map.locationDenied'), 'error');
    },
  };
}
