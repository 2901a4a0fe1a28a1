// Renders a marker's view into a Leaflet marker through a portal.

import {
  divIcon,
  marker as createMarker,
  type Map as LeafletMap,
} from 'leaflet';
import { useEffect, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarker } from '../../../../packages/mobile/src/ports/stopMap';

interface LeafletMarkerProps {
  map: LeafletMap;
  marker: MapMarker;
  onPress?: () => void;
}

export function LeafletMarker({
  map,
  marker: { coordinate, zIndex, view, accessibilityLabel },
  onPress,
}: LeafletMarkerProps): ReactElement {
  const { latitude, longitude } = coordinate;
  const [element] = useState(() => document.createElement('div'));
  const [layer] = useState(() =>
    createMarker([latitude, longitude], {
      icon: divIcon({ html: element, className: '', iconSize: [0, 0] }),
      interactive: false,
      keyboard: false,
    })
  );

  useEffect(() => {
    layer.addTo(map);
    return () => void layer.remove();
  }, [layer, map]);

  useEffect(() => {
    // Leaflet adds the marker's y in pixels, which one step must outweigh.
    layer.setLatLng([latitude, longitude]).setZIndexOffset(zIndex * 1000);
  }, [layer, latitude, longitude, zIndex]);

  const sharedProps = {
    className: 'stop-map-marker',
    'aria-label': accessibilityLabel,
    children: view,
  };
  return createPortal(
    onPress ? (
      <button {...sharedProps} type="button" onClick={onPress} />
    ) : (
      <div {...sharedProps} role="img" />
    ),
    element
  );
}
