// Fits a Leaflet map to the app's camera.

import {
  latLng,
  latLngBounds,
  point,
  type LatLng,
  type Map as LeafletMap,
} from 'leaflet';
import type { Coordinate } from '../../../../packages/mobile/src/ports/location';
import type { StopMapProps } from '../../../../packages/mobile/src/ports/stopMap';

/** Added to `insets`, so the outermost pins are not clipped. */
const EDGE_PADDING = point(32, 32);
/** Leaflet cannot fit bounds when the padding leaves no room. */
const MAX_PADDING_SHARE = 0.9;
/** A single stop does not zoom in to the maximum. */
const MAX_FIT_ZOOM = 15.5;
const ANIMATION_SECONDS = 0.4;

export function convertToLatLng({ latitude, longitude }: Coordinate): LatLng {
  return latLng(latitude, longitude);
}

export function fitCamera(
  map: LeafletMap,
  { camera, insets }: Pick<StopMapProps, 'camera' | 'insets'>,
  isAnimated: boolean
): void {
  const topLeft = EDGE_PADDING.add([insets.left, insets.top]);
  const bottomRight = EDGE_PADDING.add([insets.right, insets.bottom]);
  const maxScale = map
    .getSize()
    .multiplyBy(MAX_PADDING_SHARE)
    .unscaleBy(topLeft.add(bottomRight));
  const paddingScale = Math.min(1, maxScale.x, maxScale.y);
  const options = {
    paddingTopLeft: topLeft.multiplyBy(paddingScale),
    paddingBottomRight: bottomRight.multiplyBy(paddingScale),
    maxZoom: MAX_FIT_ZOOM,
    animate: isAnimated,
    duration: ANIMATION_SECONDS,
  };
  const corners = [camera.southWest, camera.northEast].map(convertToLatLng);
  map.flyToBounds(latLngBounds(corners), options);
}
