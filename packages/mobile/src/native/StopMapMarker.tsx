// A pin or the location dot, drawn with the app's own view.

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapMarker } from '../ports/stopMap';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

interface StopMapMarkerProps {
  marker: MapMarker;
  onPress?: () => void;
}

export function StopMapMarker({
  marker,
  onPress,
}: StopMapMarkerProps): ReactElement {
  return (
    <Marker
      // Android rasterizes the view and misses changes that keep its layout.
      key={marker.appearanceKey}
      identifier={marker.id}
      coordinate={marker.coordinate}
      anchor={CENTER_ANCHOR}
      zIndex={marker.zIndex}
      onPress={onPress}
    >
      <View
        collapsable={false}
        accessible
        accessibilityRole={onPress ? 'button' : 'image'}
        accessibilityLabel={marker.accessibilityLabel}
      >
        {marker.view}
      </View>
    </Marker>
  );
}
