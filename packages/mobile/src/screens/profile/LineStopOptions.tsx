// The stops of one line in the stop picker, each with its next bus.

import type { Direction, Line, Stop } from '@vaivem/shared';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../components/common/Divider';
import { Text } from '../../components/common/Text';
import { RadioRow } from '../../components/profile/RadioRow';
import { filterBoardableStops } from '../../helpers/stopChoices';
import { useLineStops } from '../../hooks/lines/useLines';
import { useNextStopTimes } from '../../hooks/lines/useNextStopTimes';
import { useStopFormat } from '../../i18n/useStopFormat';
import { useTimeFormat } from '../../i18n/useTimeFormat';
import { spacing } from '../../theme/tokens';
import { ResourcePlaceholder } from '../common/ResourcePlaceholder';

function NextBusTime({
  time,
}: {
  time: number | undefined;
}): ReactElement | null {
  const { t } = useTranslation('profile');
  const { formatTime, formatOtherDay } = useTimeFormat();
  if (time === undefined) return null;
  return (
    <View style={styles.nextBus}>
      <Text variant="secondary">{formatOtherDay(time) ?? t('stops.next')}</Text>
      <Text variant="mono" font="mono">
        {formatTime(time)}
      </Text>
    </View>
  );
}

interface LineStopOptionsProps {
  line: Line;
  direction: Direction;
  query: string;
  selectedStopId: string | undefined;
  onSelect: (stop: Stop) => void;
}

export function LineStopOptions({
  line,
  direction,
  query,
  selectedStopId,
  onSelect,
}: LineStopOptionsProps): ReactElement {
  const { t } = useTranslation('profile');
  const describeStop = useStopFormat();
  const stops = useLineStops(line.id, direction);
  const nextTimeByStopId = useNextStopTimes(line.id, direction);

  if (!stops.data) {
    return <ResourcePlaceholder resource={stops} skeletonRowCount={2} />;
  }
  if (stops.data.length === 0) {
    return (
      <Text variant="secondary" style={styles.noStops}>
        {t('stops.noStops')}
      </Text>
    );
  }
  return (
    <View role="radiogroup" aria-label={line.name}>
      {filterBoardableStops(line, stops.data, query).map(stop => (
        <Fragment key={stop.id}>
          <Divider />
          <RadioRow
            title={stop.name}
            subtitle={describeStop(stop, undefined, false).address}
            trailing={<NextBusTime time={nextTimeByStopId[stop.id]} />}
            isSelected={stop.id === selectedStopId}
            onPress={() => onSelect(stop)}
          />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  nextBus: { alignItems: 'flex-end' },
  noStops: { paddingBottom: spacing.lg },
});
