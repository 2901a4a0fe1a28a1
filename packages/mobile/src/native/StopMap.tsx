// The stop map on react-native-maps: Apple Maps on iOS, Google Maps on Android.

import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Polyline, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapCamera, StopMapProps } from '../ports/stopMap';
import { StopMapMarker } from './StopMapMarker';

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
    mapRef.current?.fitToCoordinates([camera.southWest, camera.northEast], {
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
  return {
    latitude: (southWest.latitude + northEast.latitude) / 2,
    longitude: (southWest.longitude + northEast.longitude) / 2,
    latitudeDelta: northEast.latitude - southWest.latitude,
    longitudeDelta: northEast.longitude - southWest.longitude,
  };
}
