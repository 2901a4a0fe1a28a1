// District names, as many as fit at the map's zoom.

import {
  bounds,
  divIcon,
  layerGroup,
  marker,
  type Bounds,
  type LatLng,
  type Map as LeafletMap,
  type Marker,
} from 'leaflet';
import { DISTRICTS } from './geography';
import type { Palette } from './palettes';

const CHARACTER_WIDTH = 8;
const LABEL_MARGIN = 18;

function createLabel(name: string, position: LatLng, palette: Palette): Marker {
  // The style sheet draws the name, so that it is scenery and not page text.
  const element = document.createElement('span');
  element.className = 'stop-map-district';
  element.ariaHidden = 'true';
  element.dataset.name = name;
  element.style.color = palette.label;
  element.style.webkitTextStrokeColor = palette.land;
  return marker(position, {
    icon: divIcon({ html: element, className: '', iconSize: [0, 0] }),
    pane: 'tilePane',
    // Leaflet adds the marker's y to this; the sum must stay above the tiles.
    zIndexOffset: 1_000_000,
    interactive: false,
    keyboard: false,
  });
}

/** Returns a function that removes the labels. */
export function addDistrictLabels(
  map: LeafletMap,
  palette: Palette
): () => void {
  const labels = layerGroup().addTo(map);

  function updateLabels(): void {
    labels.clearLayers();
    const occupiedBoxes: Bounds[] = [];
    for (const { name, position } of DISTRICTS) {
      const center = map.project(position);
      const halfWidth = (name.length * CHARACTER_WIDTH) / 2 + LABEL_MARGIN;
      const box = bounds(
        center.subtract([halfWidth, LABEL_MARGIN]),
        center.add([halfWidth, LABEL_MARGIN])
      );
      if (occupiedBoxes.some(other => other.overlaps(box))) continue;
      occupiedBoxes.push(box);
      labels.addLayer(createLabel(name, position, palette));
    }
  }

  updateLabels();
  map.on('zoomend', updateLabels);
  return () => {
    map.off('zoomend', updateLabels);
    labels.remove();
  };
}
