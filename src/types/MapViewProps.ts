import type { ReactNode } from 'react';

import type { BoundingBox, Coordinates } from '@/domain/geo/coordinates';
import type { Camera, EdgeInsets, Size } from '@/domain/geo/viewport';

export interface MapOverlay {
  /** Spans under 180° of longitude. */
  bounds: BoundingBox;
  /** A PNG data URI. Rows are spaced in Mercator and the opacity is in the alpha channel. */
  imageUri: string;
}

export interface MapMarker {
  /** Must change when `content` changes, because the native map draws a snapshot of it. */
  id: string;
  coordinates: Coordinates;
  /** `content` fills this size, centred on `coordinates`. */
  size: Size;
  content: ReactNode;
  accessibilityLabel: string;
  onPress?: () => void;
}

export interface MapLine {
  id: string;
  from: Coordinates;
  to: Coordinates;
  color: string;
  width: number;
}

export interface MapViewProps {
  /** The map starts at this centre and zoom, and moves whenever a new object is passed. */
  camera: Camera;
  overlays: readonly MapOverlay[];
  /** Later markers are drawn over earlier ones. */
  markers: readonly MapMarker[];
  lines: readonly MapLine[];
  /** The area under panels. The camera's centre and the map's logo lie inside the remainder. */
  padding: EdgeInsets;
  onPress: (coordinates: Coordinates) => void;
  /** Called when the map stops moving, with a wrapped longitude. Not guaranteed on first load. */
  onRegionChangeComplete: (camera: Camera) => void;
}
