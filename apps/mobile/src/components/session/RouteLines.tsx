import { simplifyLine } from '@traccia/domain/geo';
import { sliceRoute, type RoutePoint, type Segment } from '@traccia/domain/tracking';
import { memo, type ReactElement } from 'react';
import { useServices } from '../../hooks/useServices';
import { applyOpacity, mapColors } from '../../theme';
import type { SessionRoute } from './sessionRoutes';

export const SIMPLIFICATION_TOLERANCE_M = 2;
const FADED_OPACITY = 0.3;

export const ROUTE_Z_INDEX = { lift: 10, casing: 11, run: 12, highlightCasing: 13, highlight: 14 };
export const ROUTE_WIDTH = 3;

interface SegmentLineProps {
  route: readonly RoutePoint[];
  segment: Segment;
  emphasis: 'normal' | 'faded' | 'highlighted';
  onRunPress?(startT: number): void;
}

/**
 * A live route is a new array at every update, although its finished segments stay the same.
 * The route of a saved day is empty until its track has downloaded.
 */
function isSameLine(previous: SegmentLineProps, next: SegmentLineProps): boolean {
  return (
    previous.segment.type === next.segment.type &&
    previous.segment.endT === next.segment.endT &&
    (previous.route.length === 0) === (next.route.length === 0) &&
    previous.emphasis === next.emphasis &&
    previous.onRunPress === next.onRunPress
  );
}

const SegmentLine = memo(function SegmentLine({
  route,
  segment,
  emphasis,
  onRunPress,
}: SegmentLineProps): ReactElement | null {
  const { Line } = useServices().platform.map;
  const points = simplifyLine(sliceRoute(route, segment), SIMPLIFICATION_TOLERANCE_M);
  if (points.length < 2) return null;
  const applyEmphasis = (color: string): string =>
    emphasis === 'faded' ? applyOpacity(color, FADED_OPACITY) : color;

  if (segment.type === 'lift') {
    return (
      <Line
        points={points}
        color={applyEmphasis(mapColors.lift)}
        width={1.5}
        isDashed
        zIndex={ROUTE_Z_INDEX.lift}
      />
    );
  }
  if (segment.type !== 'run') {
    return (
      <Line
        points={points}
        color={applyEmphasis(mapColors.route)}
        width={1.5}
        zIndex={ROUTE_Z_INDEX.lift}
      />
    );
  }

  const isHighlighted = emphasis === 'highlighted';
  const width = isHighlighted ? ROUTE_WIDTH + 2 : ROUTE_WIDTH;
  const onPress = onRunPress && (() => onRunPress(segment.startT));
  return (
    <>
      <Line
        points={points}
        color={isHighlighted ? mapColors.highlight : mapColors.casing}
        width={width + (isHighlighted ? 6 : 3)}
        zIndex={isHighlighted ? ROUTE_Z_INDEX.highlightCasing : ROUTE_Z_INDEX.casing}
        onPress={onPress}
      />
      <Line
        points={points}
        color={applyEmphasis(mapColors.route)}
        width={width}
        zIndex={isHighlighted ? ROUTE_Z_INDEX.highlight : ROUTE_Z_INDEX.run}
        onPress={onPress}
        testID={isHighlighted ? 'highlighted-run' : 'run-line'}
      />
    </>
  );
}, isSameLine);

interface RouteLinesProps {
  sessions: readonly SessionRoute[];
  /** The `startT` of the run to highlight. Everything else fades. */
  highlightedRunT?: number;
  isFaded?: boolean;
  onRunPress?(startT: number): void;
}

/** One line per run, lift ride and walk, for use inside a map view. Drives are left out. */
export function RouteLines({
  sessions,
  highlightedRunT,
  isFaded = false,
  onRunPress,
}: RouteLinesProps): ReactElement {
  const otherEmphasis = isFaded || highlightedRunT !== undefined ? 'faded' : 'normal';
  return (
    <>
      {sessions.flatMap(({ route, segments }, sessionIndex) =>
        segments
          .filter(({ type }) => type !== 'idle' && type !== 'vehicle')
          .map((segment) => (
            <SegmentLine
              key={`${sessionIndex}-${segment.startT}`}
              route={route}
              segment={segment}
              emphasis={segment.startT === highlightedRunT ? 'highlighted' : otherEmphasis}
              onRunPress={onRunPress}
            />
          )),
      )}
    </>
  );
}
