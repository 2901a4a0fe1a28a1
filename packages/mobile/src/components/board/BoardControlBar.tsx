// The board's direction switch and line filter.

import type { Direction } from '@vaivem/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { layoutStyles } from '../common/layoutStyles';
import { SegmentedControl } from '../common/SegmentedControl';
import { DirectionControl } from '../trips/DirectionControl';

const FILTERS = ['favorites', 'all'] as const;
// Without a basis, Yoga measures each control at full width, as two rows.
const MIN_DIRECTION_WIDTH = 150;
const MIN_FILTER_WIDTH = 168;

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
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.bar}>
      <DirectionControl
        value={direction}
        onChange={value => onChange({ direction: value })}
        style={[
          layoutStyles.grow,
          { flexBasis: MIN_DIRECTION_WIDTH * fontScale },
        ]}
      />
      <SegmentedControl
        label={t('filter.label')}
        options={FILTERS.map(value => ({ value, label: t(`filter.${value}`) }))}
        value={filter}
        onChange={value => onChange({ filter: value })}
        style={[layoutStyles.grow, { flexBasis: MIN_FILTER_WIDTH * fontScale }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
