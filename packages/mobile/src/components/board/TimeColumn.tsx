// A board row's estimated time, direction and, unless it is today, its day.

import type { Trip } from '@vaivem/shared';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { terminalColors } from '../../theme/tokens';
import { SplitFlap } from '../common/SplitFlap';
import { Text } from '../common/Text';

interface TimeColumnProps {
  trip: Trip;
  time: string;
  direction: string;
  otherDay: string | null;
  isDimmed: boolean;
}

export const TimeColumn = memo(function TimeColumn({
  trip,
  time,
  direction,
  otherDay,
  isDimmed,
}: TimeColumnProps): ReactElement {
  return (
    <View style={styles.column}>
      <SplitFlap
        text={time}
        subjectId={trip.id}
        isDimmed={isDimmed}
        isStruckThrough={trip.status === 'cancelled'}
      />
      <Text
        variant="monoLabel"
        color="secondary"
        style={[styles.caption, styles.direction]}
      >
        {direction}
      </Text>
      {otherDay !== null && (
        <Text variant="monoLabel" color="accent" style={styles.caption}>
          {otherDay}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  column: { gap: 6 },
  caption: { fontSize: 10, textAlign: 'center', textTransform: 'uppercase' },
  direction: {
    paddingVertical: 1,
    borderWidth: 1,
    borderColor: terminalColors.outline,
    borderRadius: 6,
  },
});
