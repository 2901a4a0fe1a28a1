// Hands a scene to the map implementation, or says why there is no map.

import type { Stop, Trip } from '@vaivem/shared';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  getBounds,
  type MapScene,
  type PinKind,
  type StopPin,
} from '../../helpers/mapScene';
import { joinTexts } from '../../helpers/text';
import { useStopFormat } from '../../i18n/useStopFormat';
import type { Coordinate } from '../../ports/location';
import type { MapInsets, MapMarker, StopMapProps } from '../../ports/stopMap';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';
import { EmptyState } from '../common/EmptyState';
import { LocationDot } from './LocationDot';
import { StopPinView } from './StopPinView';

const POLYLINE_WIDTH = 4;
const PIN_Z_INDEXES: Record<PinKind, number> = {
  passed: 1,
  upcoming: 2,
  next: 3,
  own: 4,
};
const SELECTED_PIN_Z_INDEX = 5;

export interface MapFocus {
  /** Incremented to move the camera. */
  revision: number;
  /** Null fits the whole line. */
  coordinate: Coordinate | null;
}

export const INITIAL_MAP_FOCUS: MapFocus = { revision: 0, coordinate: null };

interface RouteMapProps {
  MapView: ComponentType<StopMapProps> | null;
  scene: MapScene;
  trip: Trip | undefined;
  insets: MapInsets;
  focus?: MapFocus;
  selectedStopId: string | undefined;
  userPosition?: Coordinate | null;
  onStopPress: (stopId: Stop['id']) => void;
}

export function RouteMap({
  MapView,
  scene,
  trip,
  insets,
  focus = INITIAL_MAP_FOCUS,
  selectedStopId,
  userPosition = null,
  onStopPress,
}: RouteMapProps): ReactElement {
  const { t } = useTranslation(['map', 'trips']);
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const describeStop = useStopFormat();
  const bounds = getBounds(
    focus.coordinate
      ? [focus.coordinate]
      : scene.pins.map(pin => pin.coordinate)
  );

  if (!MapView || !bounds) {
    return (
      <View style={[styles.placeholder, { paddingBottom: insets.bottom }]}>
        <EmptyState
          icon={MapPinOff}
          title={t(MapView ? 'noMappedStops' : 'unavailable')}
          message={t('useList')}
        />
      </View>
    );
  }

  function toMarker({ stop, coordinate, kind }: StopPin): MapMarker {
    const { time, otherDay, sentence } = describeStop(
      stop,
      trip,
      kind === 'own'
    );
    const hasCallout = selectedStopId
      ? stop.id === selectedStopId
      : kind === 'own';
    const callout = hasCallout
      ? joinTexts([
          kind === 'own' ? t('trips:stop.own') : stop.name,
          otherDay,
          time.trim(),
        ])
      : null;
    return {
      id: stop.id,
      coordinate,
      view: (
        <StopPinView sequence={stop.sequence} kind={kind} callout={callout} />
      ),
      appearanceKey: joinTexts([scheme, kind, String(stop.sequence), callout]),
      zIndex: hasCallout ? SELECTED_PIN_Z_INDEX : PIN_Z_INDEXES[kind],
      accessibilityLabel: sentence,
    };
  }

  const polylines = [
    {
      id: 'passed',
      coordinates: scene.passedPath,
      color: colors.controlBorder,
      width: POLYLINE_WIDTH,
    },
    {
      id: 'remaining',
      coordinates: scene.remainingPath,
      color: colors.accent,
      width: POLYLINE_WIDTH,
    },
  ];

  return (
    <MapView
      accessibilityLabel={t('label')}
      pins={scene.pins.map(toMarker)}
      polylines={polylines.filter(({ coordinates }) => coordinates.length > 1)}
      locationDot={
        userPosition && {
          id: 'location',
          coordinate: userPosition,
          view: <LocationDot />,
          appearanceKey: scheme,
          zIndex: 0,
          accessibilityLabel: t('location'),
        }
      }
      camera={{ ...bounds, revision: focus.revision }}
      insets={insets}
      colorScheme={scheme}
      onPinPress={onStopPress}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  placeholder: {
    flex: 1,
    justifyContent: 'center',
    backgroundColor: colors.inset,
  },
}));
