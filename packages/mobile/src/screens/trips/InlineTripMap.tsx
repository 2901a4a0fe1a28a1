// The map beside a trip's timeline, on panes that have room for it.

import type { Stop, Trip } from '@vaivem/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/common/Notice';
import { RouteMap } from '../../components/map/RouteMap';
import { useCapabilities } from '../../context/AppContext';
import { buildMapScene } from '../../helpers/mapScene';
import { radii, spacing } from '../../theme/tokens';

const MAP_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

interface InlineTripMapProps {
  trip: Trip;
  stops: readonly Stop[];
  ownStopId: string | undefined;
  selectedStopId: string | undefined;
  onStopPress: (stopId: string) => void;
}

export function InlineTripMap({
  trip,
  stops,
  ownStopId,
  selectedStopId,
  onStopPress,
}: InlineTripMapProps): ReactElement {
  const { t } = useTranslation('map');
  const { StopMap } = useCapabilities();

  return (
    <View style={styles.column}>
      <View style={styles.map}>
        <RouteMap
          MapView={StopMap}
          scene={buildMapScene(stops, trip, ownStopId)}
          trip={trip}
          insets={MAP_INSETS}
          selectedStopId={selectedStopId}
          onStopPress={onStopPress}
        />
      </View>
      <Notice message={t('note')} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '46%',
    gap: spacing.sm,
    paddingRight: spacing.lg,
    paddingBottom: spacing.md,
  },
  map: { flex: 1, overflow: 'hidden', borderRadius: radii.lg },
});
