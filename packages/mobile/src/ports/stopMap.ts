// The stop map. The app computes what to draw; an implementation only draws it.

import type { ReactElement } from 'react';
import type { Coordinate } from './location';

export interface MapMarker {
  id: string;
  coordinate: Coordinate;
  /** The marker's view, centred on `coordinate`. */
  view: ReactElement;
  /** Changes whenever `view` looks different, since Android rasterizes it. */
  appearanceKey: string;
  zIndex: number;
  accessibilityLabel: string;
}

/** Straight segments through `coordinates`, in order. */
interface MapPolyline {
  id: string;
  coordinates: Coordinate[];
  color: string;
  width: number;
}

export interface MapCamera {
  /** The camera moves only on mount and when this value changes. */
  revision: number;
  southWest: Coordinate;
  northEast: Coordinate;
}

export interface MapInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface StopMapProps {
  pins: readonly MapMarker[];
  polylines: readonly MapPolyline[];
  /** Null until the passenger grants location permission. */
  locationDot: MapMarker | null;
  camera: MapCamera;
  /** The edges, in points, that other views cover. */
  insets: MapInsets;
  colorScheme: 'light' | 'dark';
  accessibilityLabel: string;
  onPinPress: (pinId: string) => void;
}
