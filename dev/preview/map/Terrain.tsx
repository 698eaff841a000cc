import { contours } from 'd3-contour';
import { curveBasisClosed, line } from 'd3-shape';
import type { ZoomTransform } from 'd3-zoom';
import { type ReactElement, useMemo } from 'react';
import { getNoise } from '../noise';
import type { Position, Size } from './projection';

const CELL_SIZE_PX = 12;
/** The contours extend this far beyond the view, to cover a drag in progress. */
const MARGIN_PX = 240;
const HILL_SPACING_PX = 520;
const LEVEL_COUNT = 22;
const THRESHOLDS = Array.from({ length: LEVEL_COUNT }, (_, index) => (index / LEVEL_COUNT) * 2 - 1);

const drawRing = line().curve(curveBasisClosed);

interface TerrainProps {
  size: Size;
  transform: ZoomTransform;
  /** The transform at the end of the last movement. Contours are traced for this one only. */
  settledTransform: ZoomTransform;
}

/** Invented contours in place of map tiles. */
export function Terrain({ size, transform, settledTransform }: TerrainProps): ReactElement {
  const paths = useMemo(() => traceContours(settledTransform, size), [settledTransform, size]);
  const [x, y] = transform.apply(settledTransform.invert([-MARGIN_PX, -MARGIN_PX]));
  const scale = (CELL_SIZE_PX * transform.k) / settledTransform.k;
  return (
    <svg className="map-layer" aria-hidden>
      <g transform={`translate(${x} ${y}) scale(${scale})`}>
        {paths.map((path, level) => (
          <path
            key={level}
            d={path}
            fill={getLevelColor(level / LEVEL_COUNT)}
            fillRule="evenodd"
            stroke="#8CA6BF"
            strokeOpacity={level % 4 === 0 ? 0.34 : 0.18}
            strokeWidth={0.8}
          />
        ))}
      </g>
    </svg>
  );
}

/** Blue shadow in the valleys and white snow on the summits. */
function getLevelColor(height: number): string {
  return `hsl(210 42% ${87 + 12.5 * height}%)`;
}

function traceContours(transform: ZoomTransform, size: Size): string[] {
  const columnCount = Math.ceil((size.width + 2 * MARGIN_PX) / CELL_SIZE_PX);
  const rowCount = Math.ceil((size.height + 2 * MARGIN_PX) / CELL_SIZE_PX);
  // A power of 3 keeps the hills in place while zooming within one step.
  const hillSpacingM = 3 ** Math.round(Math.log(HILL_SPACING_PX / transform.k) / Math.log(3));
  const heights = Array.from({ length: columnCount * rowCount }, (_, index) => {
    const [x, y] = transform.invert([
      (index % columnCount) * CELL_SIZE_PX - MARGIN_PX,
      Math.floor(index / columnCount) * CELL_SIZE_PX - MARGIN_PX,
    ]);
    return getHeight(x / hillSpacingM, y / hillSpacingM);
  });
  return contours()
    .size([columnCount, rowCount])
    .thresholds(THRESHOLDS)(heights)
    .map(({ coordinates }) =>
      coordinates
        .flat()
        .map((ring) => drawRing(ring as Position[]))
        .join(''),
    );
}

function getHeight(x: number, y: number): number {
  return (
    0.75 * getNoise(x * 0.8, y * 0.8) +
    0.17 * getNoise(x * 2.1, y * 2.1) +
    0.03 * getNoise(x * 5.5, y * 5.5)
  );
}
