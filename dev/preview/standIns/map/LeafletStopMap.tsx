// A stand-in for react-native-maps: Leaflet over a backdrop drawn locally.

import {
  map as createMap,
  layerGroup,
  polyline,
  type Map as LeafletMap,
  type MapOptions,
} from 'leaflet';
import 'leaflet/dist/leaflet.css';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import type { StopMapProps } from '../../../../packages/mobile/src/ports/stopMap';
import { BackdropLayer } from './BackdropLayer';
import { convertToLatLng, fitCamera } from './camera';
import { addDistrictLabels } from './districtLabels';
import { LeafletMarker } from './LeafletMarker';
import { PALETTES } from './palettes';
import './stopMap.css';

const MAP_OPTIONS: MapOptions = {
  attributionControl: false,
  zoomControl: false,
  minZoom: 3,
  maxZoom: 17,
  zoomSnap: 0,
  trackResize: false,
  fadeAnimation: false,
  // Leaflet 1.9 throws when a map is removed during a CSS zoom transition.
  zoomAnimation: false,
};

export function LeafletStopMap(props: StopMapProps): ReactElement {
  const { pins, polylines, locationDot, camera, onPinPress } = props;
  const palette = PALETTES[props.colorScheme];
  const containerRef = useRef<HTMLDivElement>(null);
  const fittedRevisionRef = useRef<number>(null);
  // Null until the container has a size and the camera is fitted.
  const [map, setMap] = useState<LeafletMap | null>(null);

  const moveCamera = useEffectEvent(
    (target: LeafletMap, isAnimated: boolean) => {
      fittedRevisionRef.current = camera.revision;
      fitCamera(target, props, isAnimated);
    }
  );

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    let createdMap: LeafletMap | undefined;
    const observer = new ResizeObserver(() => {
      // A screen below the top of the stack has no size.
      if (container.clientWidth === 0 || container.clientHeight === 0) return;
      if (createdMap) {
        createdMap.invalidateSize();
        return;
      }
      createdMap = createMap(container, MAP_OPTIONS);
      moveCamera(createdMap, false);
      setMap(createdMap);
    });
    observer.observe(container);
    return () => {
      observer.disconnect();
      createdMap?.remove();
    };
  }, []);

  useEffect(() => {
    if (!map || fittedRevisionRef.current === camera.revision) return;
    moveCamera(map, !matchMedia('(prefers-reduced-motion)').matches);
  }, [map, camera.revision]);

  useEffect(() => {
    if (!map) return;
    const backdrop = new BackdropLayer(palette).addTo(map);
    const removeLabels = addDistrictLabels(map, palette);
    return () => {
      backdrop.remove();
      removeLabels();
    };
  }, [map, palette]);

  useEffect(() => {
    if (!map) return;
    const segments = polylines.map(({ coordinates, color, width }) =>
      polyline(coordinates.map(convertToLatLng), {
        className: 'route-segment',
        color,
        weight: width,
        interactive: false,
        // Keeps every stop as a vertex, also outside the viewport.
        smoothFactor: 0,
        noClip: true,
      })
    );
    const route = layerGroup(segments).addTo(map);
    return () => void route.remove();
  }, [map, polylines]);

  return (
    <div
      ref={containerRef}
      role="group"
      aria-label={props.accessibilityLabel}
      className="stop-map"
      style={{ background: palette.land }}
    >
      {map &&
        pins.map(pin => (
          <LeafletMarker
            key={pin.id}
            map={map}
            marker={pin}
            onPress={() => onPinPress(pin.id)}
          />
        ))}
      {map && locationDot && <LeafletMarker map={map} marker={locationDot} />}
    </div>
  );
}
