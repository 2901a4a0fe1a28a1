// The Outbound / Return switch.

import { directionSchema, type Direction } from '@vaivem/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { SegmentedControl } from '../common/SegmentedControl';

interface DirectionControlProps {
  value: Direction;
  onChange: (direction: Direction) => void;
  style?: StyleProp<ViewStyle>;
}

export function DirectionControl(props: DirectionControlProps): ReactElement {
  const { t } = useTranslation('trips');
  const options = directionSchema.options.map(value => ({
    value,
    label: t(`direction.${value}`),
  }));
  return (
    <SegmentedControl
      {...props}
      label={t('direction.label')}
      options={options}
    />
  );
}
