// The board's direction switch and line filter.

import type { Direction } from '@vaivem/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { SegmentedControl } from '../common/SegmentedControl';
import { DirectionControl } from '../trips/DirectionControl';

const FILTERS = ['favorites', 'all'] as const;

interface ControlValues {
  direction: Direction;
  filter: (typeof FILTERS)[number];
}

interface BoardControlBarProps extends ControlValues {
  onChange: (changes: Partial<ControlValues>) => void;
}

export function BoardControlBar({
  direction,
  filter,
  onChange,
}: BoardControlBarProps): ReactElement {
  const { t } = useTranslation('board');
  return (
    <View style={styles.bar}>
      <DirectionControl
        value={direction}
        onChange={value => onChange({ direction: value })}
        style={styles.control}
      />
      <SegmentedControl
        label={t('filter.label')}
        options={FILTERS.map(value => ({ value, label: t(`filter.${value}`) }))}
        value={filter}
        onChange={value => onChange({ filter: value })}
        style={styles.control}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  control: { flexGrow: 1 },
});
