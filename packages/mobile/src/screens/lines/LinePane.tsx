// A line's status, next trips and stops: a screen on phones, the line list's
// detail pane on tablets.

import { useNavigation } from '@react-navigation/native';
import type { Direction, Line, Stop } from '@vaivem/shared';
import MapIcon from 'lucide-react-native/icons/map';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Divider } from '../../components/common/Divider';
import { layoutStyles } from '../../components/common/layoutStyles';
import { List } from '../../components/common/List';
import { Notice } from '../../components/common/Notice';
import { ScreenFooter } from '../../components/common/ScreenFooter';
import { LineOverview } from '../../components/lines/LineOverview';
import { LineStopRow } from '../../components/lines/LineStopRow';
import { NextTripsPanel } from '../../components/lines/NextTripsPanel';
import { RunningTrips } from '../../components/lines/RunningTrips';
import { StopListHeader } from '../../components/lines/StopListHeader';
import { DirectionControl } from '../../components/trips/DirectionControl';
import { usePullToRefresh } from '../../hooks/common/usePullToRefresh';
import { useLineDepartures } from '../../hooks/lines/useLineDepartures';
import { useLineStops } from '../../hooks/lines/useLines';
import { useOwnStop } from '../../hooks/lines/useOwnStop';
import { spacing } from '../../theme/tokens';
import { LineAnnouncements } from '../announcements/LineAnnouncements';
import { ResourcePlaceholder } from '../common/ResourcePlaceholder';
import { StaleBanner } from '../common/StaleBanner';
import { OwnStopSheet } from './OwnStopSheet';

interface LinePaneProps {
  line: Line;
  initialDirection?: Direction;
  /** Shown beside the status when the pane has no screen header. */
  action?: ReactNode;
}

export function LinePane({
  line,
  initialDirection = 'outbound',
  action,
}: LinePaneProps): ReactElement {
  const { t } = useTranslation(['lines', 'trips']);
  const navigation = useNavigation();
  const [direction, setDirection] = useState(initialDirection);
  const [chosenTripId, setChosenTripId] = useState<string>();
  const [pressedStop, setPressedStop] = useState<Stop | null>(null);

  const departures = {
    outbound: useLineDepartures(line.id, 'outbound'),
    return: useLineDepartures(line.id, 'return'),
  };
  const schedules = [departures.outbound.schedule, departures.return.schedule];
  const missingSchedule = schedules.find(({ data }) => !data);
  const staleSchedule = schedules.find(
    ({ data, freshness }) => data && freshness === 'stale'
  );
  const { upcoming, running } = departures[direction];
  const selectedVisit =
    upcoming.find(({ trip }) => trip.id === chosenTripId) ??
    upcoming.find(({ trip }) => trip.status !== 'cancelled');
  const trip = selectedVisit?.trip;

  const defaultStops = useLineStops(line.id, direction);
  const stops = selectedVisit?.stops ?? defaultStops.data;
  const ownStop = useOwnStop(direction);
  const pullToRefresh = usePullToRefresh(() =>
    Promise.all(
      [...schedules, defaultStops].map(resource => resource.refetch())
    )
  );

  function openTrip(tripId: string): void {
    navigation.navigate('TripDetail', { tripId });
  }

  const header = (
    <View style={styles.header}>
      {staleSchedule && <StaleBanner resource={staleSchedule} />}
      <LineOverview line={line} action={action} />
      {missingSchedule ? (
        <ResourcePlaceholder resource={missingSchedule} skeletonRowCount={2} />
      ) : (
        <NextTripsPanel
          tripsByDirection={{
            outbound: departures.outbound.upcoming.map(visit => visit.trip),
            return: departures.return.upcoming.map(visit => visit.trip),
          }}
          selectedTripId={trip?.id}
          onTripPress={pressedTrip => {
            setDirection(pressedTrip.direction);
            setChosenTripId(pressedTrip.id);
          }}
        />
      )}
      <DirectionControl value={direction} onChange={setDirection} />
      <RunningTrips visits={running} onTripPress={openTrip} />
      {stops && stops.length > 0 && (
        <StopListHeader
          stopCount={stops.length}
          trip={trip}
          hasOwnStop={ownStop?.isArchived === false}
        />
      )}
      {stops?.length === 0 && <Notice message={t('noStops')} />}
      {!stops && !missingSchedule && (
        <ResourcePlaceholder resource={defaultStops} />
      )}
    </View>
  );

  return (
    <>
      <View style={[layoutStyles.fill, layoutStyles.column]}>
        <List
          {...pullToRefresh}
          data={stops}
          keyExtractor={stop => stop.id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
          ItemSeparatorComponent={Divider}
          ListHeaderComponent={header}
          ListFooterComponent={<LineAnnouncements lineId={line.id} />}
          ListFooterComponentStyle={styles.footer}
          renderItem={({ item: stop }) => (
            <LineStopRow
              stop={stop}
              trip={trip}
              isOwnStop={stop.id === ownStop?.id}
              // Nobody boards at the terminus.
              onPress={stop === stops?.at(-1) ? undefined : setPressedStop}
            />
          )}
        />
      </View>

      <ScreenFooter style={layoutStyles.buttonRow}>
        {trip && (
          <Button
            variant="tinted"
            label={t('viewTrip')}
            style={layoutStyles.grow}
            onPress={() => openTrip(trip.id)}
          />
        )}
        <Button
          icon={MapIcon}
          label={t('trips:openMap')}
          style={layoutStyles.grow}
          onPress={() =>
            navigation.navigate('StopMap', {
              lineId: line.id,
              direction,
              tripId: trip?.id,
            })
          }
        />
      </ScreenFooter>
      {pressedStop && (
        <OwnStopSheet stop={pressedStop} onClose={() => setPressedStop(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  header: { gap: spacing.md, paddingTop: spacing.xs },
  footer: { paddingVertical: spacing.md },
});
