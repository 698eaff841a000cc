import type { MapPadding, MapViewProps } from '@traccia/mobile/src/platform/map';
import { select } from 'd3-selection';
import { type D3ZoomEvent, zoom, type ZoomTransform, zoomTransform } from 'd3-zoom';
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import {
  centerPosition,
  fitBounds,
  getVisibleBounds,
  projectPoint,
  SCALE_EXTENT,
  type Size,
} from './projection';

const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };

type ZoomEvent = D3ZoomEvent<HTMLDivElement, unknown>;

interface MapCamera {
  size: Size;
  transform: ZoomTransform;
  settledTransform: ZoomTransform;
}

function measureElement(element: HTMLElement): Size {
  return { width: element.clientWidth, height: element.clientHeight };
}

/** Pans and zooms `element`. Returns `null` until it has a size. */
export function useMapCamera(
  element: HTMLDivElement | null,
  props: MapViewProps,
): MapCamera | null {
  const { ref, padding = NO_PADDING, isInteractive = true } = props;
  const [behavior] = useState(() => zoom<HTMLDivElement, unknown>().scaleExtent(SCALE_EXTENT));
  const [size, setSize] = useState<Size | null>(null);
  const [transform, setTransform] = useState<ZoomTransform | null>(null);
  const [settledTransform, setSettledTransform] = useState<ZoomTransform | null>(null);

  function moveCamera(getTransform: (size: Size, scale: number) => ZoomTransform): void {
    if (!element?.clientWidth) return;
    const nextTransform = getTransform(measureElement(element), zoomTransform(element).k);
    behavior.transform(select(element), nextTransform);
  }

  useImperativeHandle(ref, () => ({
    fitBounds: (bounds) => moveCamera((viewSize) => fitBounds(bounds, viewSize, padding)),
    centerOn: (point) =>
      moveCamera((viewSize, scale) =>
        centerPosition(projectPoint(point), scale, viewSize, padding),
      ),
  }));

  const handleZoom = useEffectEvent((event: ZoomEvent) => {
    setTransform(event.transform);
    if (event.sourceEvent) props.onPan?.();
  });
  const handleZoomEnd = useEffectEvent((event: ZoomEvent, viewSize: Size) => {
    setSettledTransform(event.transform);
    props.onBoundsChange?.(getVisibleBounds(event.transform, viewSize));
  });
  const handleResize = useEffectEvent((viewSize: Size) => {
    // A screen that the navigator hides has no size.
    if (viewSize.width === 0 || viewSize.height === 0) return;
    setSize(viewSize);
    if (!transform) moveCamera(() => fitBounds(props.initialBounds, viewSize, padding));
  });

  useEffect(() => {
    if (!element) return;
    behavior
      .on('zoom', (event: ZoomEvent) => handleZoom(event))
      .on('end', (event: ZoomEvent) => handleZoomEnd(event, measureElement(element)));
    const observer = new ResizeObserver(() => handleResize(measureElement(element)));
    observer.observe(element);
    return () => observer.disconnect();
  }, [element, behavior]);

  useEffect(() => {
    if (!element || !isInteractive) return;
    const selection = select(element).call(behavior);
    return () => {
      selection.on('.zoom', null);
    };
  }, [element, behavior, isInteractive]);

  return size && transform && settledTransform ? { size, transform, settledTransform } : null;
}
