import { fitLinesToBox, type PlanePoint } from '@traccia/domain/geo';
import type { RouteOutline } from '@traccia/domain/journal';
import { curveCatmullRom, line } from 'd3-shape';
import { type ReactElement, useMemo } from 'react';
import Svg, { Path } from 'react-native-svg';

interface RouteOutlineDrawingProps {
  outline: RouteOutline;
  width: number;
  height: number;
  color: string;
  strokeWidth: number;
}

const createLinePath = line<PlanePoint>(
  ({ x }) => x,
  ({ y }) => y,
)
  .curve(curveCatmullRom)
  .digits(1);

/** A day's runs without a map. */
export function RouteOutlineDrawing(props: RouteOutlineDrawingProps): ReactElement {
  const { outline, width, height, color, strokeWidth } = props;
  const path = useMemo(
    () =>
      fitLinesToBox(outline, width - 2 * strokeWidth, height - 2 * strokeWidth)
        .map((points) => createLinePath(points))
        .join(''),
    [outline, width, height, strokeWidth],
  );
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${-strokeWidth} ${-strokeWidth} ${width} ${height}`}
    >
      <Path
        d={path}
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
