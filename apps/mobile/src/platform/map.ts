import type { GeoBounds, GeoPoint } from '@traccia/domain/geo';
import type { ComponentType, ReactNode, Ref } from 'react';

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapHandle {
  fitBounds(bounds: GeoBounds): void;
  centerOn(point: GeoPoint): void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialBounds: GeoBounds;
  /** The edges that other views cover. Bounds are fitted inside them. */
  padding?: MapPadding;
  isInteractive?: boolean;
  accessibilityLabel: string;
  onPress?(): void;
  /** The user moved the map. */
  onPan?(): void;
  /** The visible bounds, after each movement ends. */
  onBoundsChange?(bounds: GeoBounds): void;
  children?: ReactNode;
}

export interface MapLineProps {
  points: readonly GeoPoint[];
  color: string;
  width: number;
  isDashed?: boolean;
  zIndex: number;
  onPress?(): void;
  testID?: string;
}

export interface MapMarkerProps {
  point: GeoPoint;
  /** The part of the marker that sits on `point`, as fractions of its size. Defaults to the centre. */
  anchor?: { x: number; y: number };
  /** The map draws `children` once and again only when this value changes. */
  contentKey?: string;
  zIndex?: number;
  accessibilityLabel?: string;
  onPress?(): void;
  testID?: string;
  children: ReactNode;
}

/** `View` fills its parent. `Line` and `Marker` go anywhere below it, with no other view between. */
export interface MapComponents {
  View: ComponentType<MapViewProps>;
  Line: ComponentType<MapLineProps>;
  Marker: ComponentType<MapMarkerProps>;
}
