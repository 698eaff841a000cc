import type {
  MapComponents,
  MapLineProps,
  MapMarkerProps,
  MapViewProps,
} from '@traccia/mobile/src/platform/map';
import { line } from 'd3-shape';
import { zoomIdentity } from 'd3-zoom';
import {
  createContext,
  type MouseEventHandler,
  type ReactElement,
  use,
  useMemo,
  useState,
} from 'react';
import { View } from 'react-native';
import './map.css';
import { type Position, projectPoint } from './projection';
import { Terrain } from './Terrain';
import { useMapCamera } from './useMapCamera';

const TAP_WIDTH_PX = 22;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

const TransformContext = createContext(zoomIdentity);
const drawLine = line().digits(1);

/** A press on a line or a marker does not reach the map's own `onPress`. */
function createClickHandler(onPress: (() => void) | undefined): MouseEventHandler | undefined {
  if (!onPress) return undefined;
  return (event) => {
    event.stopPropagation();
    onPress();
  };
}

function SvgMapView(props: MapViewProps): ReactElement {
  const [element, setElement] = useState<HTMLDivElement | null>(null);
  const camera = useMapCamera(element, props);
  return (
    <div
      ref={setElement}
      className="map"
      role="group"
      aria-label={props.accessibilityLabel}
      data-testid="map"
      onClick={() => props.onPress?.()}
    >
      {camera && (
        <TransformContext value={camera.transform}>
          <Terrain {...camera} />
          {props.children}
        </TransformContext>
      )}
    </div>
  );
}

function SvgMapLine(props: MapLineProps): ReactElement {
  const { points, color, width, isDashed, zIndex, onPress, testID = 'map-line' } = props;
  const transform = use(TransformContext);
  // SVG coordinates have single precision, so the path is relative to its first point.
  const { origin, path } = useMemo(() => {
    const positions = points.map(projectPoint);
    const start: Position = positions[0] ?? [0, 0];
    const offsets = positions.map(([x, y]): Position => [x - start[0], y - start[1]]);
    return { origin: start, path: drawLine(offsets) ?? '' };
  }, [points]);
  return (
    <svg className="map-layer" style={{ zIndex }} aria-hidden>
      <g
        className="map-line"
        transform={`translate(${transform.apply(origin).join(' ')}) scale(${transform.k})`}
        data-testid={testID}
        onClick={createClickHandler(onPress)}
      >
        <path
          d={path}
          stroke={color}
          strokeWidth={width}
          strokeDasharray={isDashed ? `${width} ${width * 2.5}` : undefined}
        />
        {onPress && <path className="map-tap-area" d={path} strokeWidth={TAP_WIDTH_PX} />}
      </g>
    </svg>
  );
}

function SvgMapMarker(props: MapMarkerProps): ReactElement {
  const { point, anchor = CENTER_ANCHOR, zIndex = 0, accessibilityLabel, onPress } = props;
  const [left, top] = use(TransformContext).apply(projectPoint(point));
  const labelRole = accessibilityLabel ? 'img' : undefined;
  return (
    <div
      className="map-marker"
      style={{
        left,
        top,
        translate: `${-100 * anchor.x}% ${-100 * anchor.y}%`,
        // Google Maps draws every marker above every line.
        zIndex: 10_000 + zIndex,
      }}
      role={onPress ? 'button' : labelRole}
      aria-label={accessibilityLabel}
      data-testid={props.testID ?? 'map-marker'}
      data-lat={point.lat}
      data-lon={point.lon}
      onClick={createClickHandler(onPress)}
    >
      <View>{props.children}</View>
    </div>
  );
}

export const svgMap: MapComponents = { View: SvgMapView, Line: SvgMapLine, Marker: SvgMapMarker };
