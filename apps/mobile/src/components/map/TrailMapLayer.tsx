import { simplifyLine, type GeoPoint } from '@traccia/domain/geo';
import type { Lift, Slope, TrailMap } from '@traccia/domain/trailMaps';
import { Fragment, memo, type ReactElement } from 'react';
import { useServices } from '../../hooks/useServices';
import { applyOpacity, mapColors } from '../../theme';

const SIMPLIFICATION_TOLERANCE_M = 4;
const DIMMED_OPACITY = 0.3;

/** Lines that go over the trail map use a `zIndex` of 10 or more. */
const TRAIL_Z_INDEX = { casing: 1, slope: 2, lift: 3 };

const simplifiedLines = new WeakMap<GeoPoint[], GeoPoint[]>();

function getSimplifiedLine(geometry: GeoPoint[]): GeoPoint[] {
  let line = simplifiedLines.get(geometry);
  if (!line) {
    line = simplifyLine(geometry, SIMPLIFICATION_TOLERANCE_M);
    simplifiedLines.set(geometry, line);
  }
  return line;
}

/** Neighbouring resorts can share a lift or slope. */
function removeDuplicates<Feature extends Lift | Slope>(features: Feature[]): Feature[] {
  return [...new Map(features.map((feature) => [feature.id, feature])).values()];
}

interface TrailMapLayerProps {
  trailMaps: readonly TrailMap[];
  /** Fades the slopes, as the background of a route. */
  isDimmed?: boolean;
  onFeaturePress?(featureId: string): void;
}

/** Slopes and lifts, for use inside a map view. Keep the props stable: it draws hundreds of lines. */
export const TrailMapLayer = memo(function TrailMapLayer({
  trailMaps,
  isDimmed = false,
  onFeaturePress,
}: TrailMapLayerProps): ReactElement {
  const { Line } = useServices().platform.map;
  const slopes = removeDuplicates(trailMaps.flatMap((trailMap) => trailMap.slopes));
  const lifts = removeDuplicates(trailMaps.flatMap((trailMap) => trailMap.lifts));

  return (
    <>
      {slopes.map(({ id, geometry, difficulty, open }) => {
        const points = getSimplifiedLine(geometry);
        const color = mapColors[difficulty ?? 'unrated'];
        const onPress = onFeaturePress && (() => onFeaturePress(id));
        return isDimmed ? (
          <Line
            key={id}
            points={points}
            color={applyOpacity(color, DIMMED_OPACITY)}
            width={2}
            zIndex={TRAIL_Z_INDEX.slope}
          />
        ) : (
          <Fragment key={id}>
            <Line
              points={points}
              color={mapColors.casing}
              width={5}
              zIndex={TRAIL_Z_INDEX.casing}
              onPress={onPress}
            />
            <Line
              points={points}
              color={color}
              width={2.5}
              isDashed={open === false}
              zIndex={TRAIL_Z_INDEX.slope}
              onPress={onPress}
              testID={`slope-${id}`}
            />
          </Fragment>
        );
      })}
      {lifts.map(({ id, geometry, open }) => (
        <Line
          key={id}
          points={getSimplifiedLine(geometry)}
          color={isDimmed || open === false ? mapColors.closedLift : mapColors.lift}
          width={isDimmed ? 1 : 1.5}
          isDashed={!isDimmed && open === false}
          zIndex={TRAIL_Z_INDEX.lift}
          onPress={onFeaturePress && (() => onFeaturePress(id))}
        />
      ))}
    </>
  );
});
