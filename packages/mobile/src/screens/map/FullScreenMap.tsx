// The full-bleed stop map under its sheet. A pin and its row select each other.

import { useNavigation } from '@react-navigation/native';
import type { Direction, Line, Stop, Trip } from '@vaivem/shared';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Locate from 'lucide-react-native/icons/locate';
import Maximize from 'lucide-react-native/icons/maximize';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/common/IconButton';
import { layoutStyles } from '../../components/common/layoutStyles';
import { showToast } from '../../components/common/Toast';
import { INITIAL_MAP_FOCUS, RouteMap } from '../../components/map/RouteMap';
import { StopSheet } from '../../components/map/StopSheet';
import { useCapabilities } from '../../context/AppContext';
import { buildMapScene, getStopCoordinate } from '../../helpers/mapScene';
import { joinTexts } from '../../helpers/text';
import { useOwnStop } from '../../hooks/lines/useOwnStop';
import { useUserPosition } from '../../hooks/map/useUserPosition';
import type { Coordinate } from '../../ports/location';
import { sizes, spacing } from '../../theme/tokens';

const INITIAL_SHEET_FRACTION = 0.46;
const MAX_INITIAL_SHEET_FRACTION = 0.7;
const CONTROL_SIZE = sizes.touchTarget + spacing.lg;

interface FullScreenMapProps {
  line: Line;
  direction: Direction;
  stops: readonly Stop[];
  trip?: Trip;
  banner: ReactElement;
}

export function FullScreenMap({
  line,
  direction,
  stops,
  trip,
  banner,
}: FullScreenMapProps): ReactElement {
  const { t } = useTranslation(['map', 'trips', 'common']);
  const navigation = useNavigation();
  const { StopMap } = useCapabilities();
  const safeArea = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const ownStopId = useOwnStop(direction)?.id;
  const [selectedStopId, setSelectedStopId] = useState<string>();
  const [focus, setFocus] = useState(INITIAL_MAP_FOCUS);

  function moveCamera(coordinate: Coordinate | null): void {
    setFocus(({ revision }) => ({ revision: revision + 1, coordinate }));
  }

  function selectStop(stop: Stop): void {
    setSelectedStopId(stop.id);
    const coordinate = getStopCoordinate(stop);
    if (coordinate) moveCamera(coordinate);
  }

  const { position, requestPosition } = useUserPosition({
    onFound: moveCamera,
    onFailure: reason =>
      showToast({
        message: t(
          reason === 'denied' ? 'locationDenied' : 'locationUnavailable'
        ),
      }),
  });

  const scene = buildMapScene(stops, trip, ownStopId);
  const sheetHeight = Math.round(
    height *
      Math.min(INITIAL_SHEET_FRACTION * fontScale, MAX_INITIAL_SHEET_FRACTION)
  );
  const controlsTop = safeArea.top + spacing.md;

  return (
    <View style={layoutStyles.fill}>
      <RouteMap
        MapView={StopMap}
        scene={scene}
        trip={trip}
        focus={focus}
        insets={{
          top: safeArea.top + CONTROL_SIZE,
          right: safeArea.right,
          bottom: sheetHeight,
          left: safeArea.left,
        }}
        selectedStopId={selectedStopId}
        userPosition={position}
        onStopPress={setSelectedStopId}
      />

      <View
        style={[
          styles.controls,
          { top: controlsTop, left: safeArea.left + spacing.lg },
        ]}
      >
        <IconButton
          variant="floating"
          icon={ChevronLeft}
          label={t('common:actions.back')}
          onPress={() => navigation.goBack()}
        />
      </View>
      {StopMap && scene.pins.length > 0 && (
        <View
          style={[
            styles.controls,
            { top: controlsTop, right: safeArea.right + spacing.lg },
          ]}
        >
          <IconButton
            variant="floating"
            icon={Maximize}
            iconSize={20}
            label={t('fitLine')}
            onPress={() => moveCamera(null)}
          />
          <IconButton
            variant="floating"
            icon={Locate}
            color={position ? 'accent' : 'text'}
            label={t('showLocation')}
            onPress={requestPosition}
          />
        </View>
      )}

      <StopSheet
        line={line}
        subtitle={joinTexts([
          t(`trips:direction.${direction}`),
          t('mappedCount', {
            mappedCount: scene.pins.length,
            stopCount: stops.length,
          }),
        ])}
        stops={stops}
        trip={trip}
        ownStopId={ownStopId}
        selectedStopId={selectedStopId}
        banner={banner}
        initialHeight={sheetHeight}
        maxHeight={height - controlsTop - CONTROL_SIZE}
        onStopPress={selectStop}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', flexDirection: 'row', gap: spacing.sm },
});
