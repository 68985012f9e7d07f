import type { Bounds, LatLng } from '@kerbline/contract';
import type { ReactElement, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export const MAP_STYLES = ['standard', 'muted', 'satellite'] as const;
export type MapStyle = (typeof MAP_STYLES)[number];

export interface MapViewport {
  bounds: Bounds;
  /** Web Mercator zoom: the world is 256 * 2^zoom points wide. */
  zoom: number;
}

export type MapTarget = { center: LatLng; zoom: number } | { bounds: Bounds };

export interface MapLine {
  id: string;
  positions: readonly LatLng[];
  color: string;
  width: number;
}

/** A filled circle; much cheaper than a marker. */
export interface MapCircle {
  id: string;
  center: LatLng;
  radiusM: number;
  color: string;
  outlineColor: string;
}

export interface MapMarker {
  /** The native map rasterizes `content` once, so `id` must change when its appearance does. */
  id: string;
  position: LatLng;
  /** A view of fixed size, centred on `position`. */
  content: ReactElement;
  accessibilityLabel: string;
  onPress?(): void;
  onDragStart?(): void;
  /** Makes the marker draggable, also on a map that is not interactive. */
  onDragEnd?(position: LatLng): void;
}

export interface MapHandle {
  moveTo(target: MapTarget): void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialTarget: MapTarget;
  mapStyle: MapStyle;
  isDark: boolean;
  accessibilityLabel: string;
  /** Shown in place of the map when the build has no Google Maps key. */
  unavailableContent: ReactElement;
  /** Whether the user can pan and zoom. Defaults to true. */
  isInteractive?: boolean;
  /** Points covered by overlays; targets are fitted into the remaining area. */
  padding?: { top: number; bottom: number };
  /** Later lines are drawn over earlier ones. */
  lines?: readonly MapLine[];
  circles?: readonly MapCircle[];
  markers?: readonly MapMarker[];
  onPress?(position: LatLng): void;
  /** Called when the map is ready and after each movement ends. */
  onViewportChange?(viewport: MapViewport): void;
  style?: StyleProp<ViewStyle>;
}
