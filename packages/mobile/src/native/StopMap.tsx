// The stop map on react-native-maps: Apple Maps on iOS, Google Maps on Android.

import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Polyline, type LatLng, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapCamera, StopMapProps } from '../ports/stopMap';
import { StopMapMarker } from './StopMapMarker';

/** About 450 m, so a single stop does not zoom in to the maximum. */
const MINIMUM_SPAN_DEGREES = 0.004;
/** Added to `insets`, so the outermost pins are not clipped. */
const EDGE_PADDING = { top: 32, right: 32, bottom: 32, left: 32 };

export function StopMap(props: StopMapProps): ReactElement {
  // Android reads userInterfaceStyle only when it creates the map.
  return <MapInstance key={props.colorScheme} {...props} />;
}

function MapInstance({
  pins,
  polylines,
  locationDot,
  camera,
  insets,
  colorScheme,
  accessibilityLabel,
  onPinPress,
}: StopMapProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const hasFittedRef = useRef(false);
  const [isMapReady, setIsMapReady] = useState(false);
  const [hasSize, setHasSize] = useState(false);
  const isMotionReduced = useReducedMotion();

  const fitCamera = useEffectEvent(() => {
    mapRef.current?.fitToCoordinates(getCorners(getRegion(camera)), {
      edgePadding: EDGE_PADDING,
      animated: hasFittedRef.current && !isMotionReduced,
    });
    hasFittedRef.current = true;
  });

  // Google Maps throws when it fits bounds into a view that has no size.
  useEffect(() => {
    if (isMapReady && hasSize) fitCamera();
  }, [isMapReady, hasSize, camera.revision]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={accessibilityLabel}
      initialRegion={getRegion(camera)}
      mapPadding={insets}
      userInterfaceStyle={colorScheme}
      // Android's toolbar offers directions to a pin, which is approximate.
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      showsIndoors={false}
      onMapReady={() => setIsMapReady(true)}
      onLayout={({ nativeEvent: { layout } }) =>
        setHasSize(layout.width > 0 && layout.height > 0)
      }
    >
      {polylines.map(polyline => (
        <Polyline
          key={polyline.id}
          coordinates={polyline.coordinates}
          strokeColor={polyline.color}
          strokeWidth={polyline.width}
          lineCap="round"
          lineJoin="round"
        />
      ))}
      {pins.map(pin => (
        <StopMapMarker
          key={pin.id}
          marker={pin}
          onPress={() => onPinPress(pin.id)}
        />
      ))}
      {locationDot && <StopMapMarker marker={locationDot} />}
    </MapView>
  );
}

function getRegion({ southWest, northEast }: MapCamera): Region {
  const latitudeSpan = northEast.latitude - southWest.latitude;
  const longitudeSpan = northEast.longitude - southWest.longitude;
  return {
    latitude: southWest.latitude + latitudeSpan / 2,
    longitude: southWest.longitude + longitudeSpan / 2,
    latitudeDelta: Math.max(latitudeSpan, MINIMUM_SPAN_DEGREES),
    longitudeDelta: Math.max(longitudeSpan, MINIMUM_SPAN_DEGREES),
  };
}

/** The south-west and north-east corners of `region`. */
function getCorners(region: Region): LatLng[] {
  return [-0.5, 0.5].map(fraction => ({
    latitude: region.latitude + fraction * region.latitudeDelta,
    longitude: region.longitude + fraction * region.longitudeDelta,
  }));
}
