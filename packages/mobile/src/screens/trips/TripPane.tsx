// A trip's summary, live timeline and actions: a screen on phones, the board's
// detail pane on tablets.

import { useNavigation } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { layoutStyles } from '../../components/common/layoutStyles';
import { ScreenFooter } from '../../components/common/ScreenFooter';
import { ScrollContent } from '../../components/common/ScrollContent';
import { StopTimeline } from '../../components/trips/StopTimeline';
import { TripSummaryCard } from '../../components/trips/TripSummaryCard';
import { useLineById } from '../../hooks/lines/useLines';
import { useOwnStop } from '../../hooks/lines/useOwnStop';
import { useTrip } from '../../hooks/trips/useTrip';
import { spacing } from '../../theme/tokens';
import { ResourcePlaceholder } from '../common/ResourcePlaceholder';
import { StaleBanner } from '../common/StaleBanner';
import { InlineTripMap } from './InlineTripMap';
import { TripAlternatives } from './TripAlternatives';

const INLINE_MAP_MIN_WINDOW_WIDTH = 1100;
// In a shorter window, or with large text, a pinned summary would leave the
// timeline no room.
const PINNED_SUMMARY_MIN_HEIGHT = 660;

interface TripPaneProps {
  tripId: string;
  /** Opens one of a cancelled trip's alternatives. */
  onTripPress: (tripId: string) => void;
}

export function TripPane({ tripId, onTripPress }: TripPaneProps): ReactElement {
  const { t } = useTranslation('trips');
  const navigation = useNavigation();
  const { width, height, fontScale } = useWindowDimensions();
  const resource = useTrip(tripId);
  const lineById = useLineById();
  const ownStopId = useOwnStop(resource.data?.trip.direction ?? 'outbound')?.id;
  const [selectedStopId, setSelectedStopId] = useState<string>();

  if (!resource.data) {
    return (
      <ScrollContent>
        <ResourcePlaceholder resource={resource} />
      </ScrollContent>
    );
  }

  const { trip, stops } = resource.data;
  const { lineId, direction } = trip;
  const hasInlineMap = width >= INLINE_MAP_MIN_WINDOW_WIDTH;
  const isSummaryPinned = height / fontScale >= PINNED_SUMMARY_MIN_HEIGHT;
  const summary = (
    <View style={styles.summary}>
      <StaleBanner resource={resource} />
      <TripSummaryCard
        trip={trip}
        stops={stops}
        line={lineById.get(lineId)}
        ownStopId={ownStopId}
      />
    </View>
  );

  return (
    <>
      <View style={[layoutStyles.fill, !hasInlineMap && layoutStyles.column]}>
        {isSummaryPinned && <View style={layoutStyles.gutter}>{summary}</View>}
        <View style={styles.body}>
          <View style={layoutStyles.fill}>
            <StopTimeline
              key={stops ? 'loaded' : 'loading'}
              stops={stops ?? []}
              trip={trip}
              ownStopId={ownStopId}
              selectedStopId={hasInlineMap ? selectedStopId : undefined}
              onStopPress={
                hasInlineMap ? stop => setSelectedStopId(stop.id) : undefined
              }
              contentContainerStyle={styles.timeline}
              ListHeaderComponent={
                <>
                  {!isSummaryPinned && summary}
                  {!stops && <ResourcePlaceholder resource={resource} />}
                  {stops && trip.status === 'cancelled' && (
                    <TripAlternatives
                      trip={trip}
                      stops={stops}
                      onTripPress={onTripPress}
                    />
                  )}
                </>
              }
            />
          </View>
          {hasInlineMap && stops && (
            <InlineTripMap
              trip={trip}
              stops={stops}
              ownStopId={ownStopId}
              selectedStopId={selectedStopId}
              onStopPress={setSelectedStopId}
            />
          )}
        </View>
      </View>

      <ScreenFooter style={layoutStyles.buttonRow}>
        <Button
          variant="tinted"
          icon={MapIcon}
          label={t('openMap')}
          style={layoutStyles.grow}
          onPress={() =>
            navigation.navigate('StopMap', { lineId, direction, tripId })
          }
        />
        <Button
          variant="tinted"
          icon={TriangleAlert}
          label={t('reportIncident')}
          style={layoutStyles.grow}
          onPress={() => navigation.navigate('NewIncident', { lineId, tripId })}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingBottom: spacing.sm },
  body: { flex: 1, flexDirection: 'row' },
  timeline: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
