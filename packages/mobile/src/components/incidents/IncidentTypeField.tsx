// The eight incident types as a grid of chips.

import { incidentTypeSchema, type IncidentType } from '@vaivem/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Icon } from '../common/Icon';
import { ChoiceChip } from './ChoiceChip';
import { FieldGroup } from './FieldGroup';
import { TYPE_ICONS } from './incidentAppearance';

// Scaled with the text, so that large text gets one column instead of two.
const MIN_CHIP_WIDTH = 136;

interface IncidentTypeFieldProps {
  value: IncidentType;
  onChange: (type: IncidentType) => void;
}

export function IncidentTypeField({
  value,
  onChange,
}: IncidentTypeFieldProps): ReactElement {
  const { t } = useTranslation('incidents');
  const { fontScale, width } = useWindowDimensions();
  const minWidth = Math.min(MIN_CHIP_WIDTH * fontScale, width / 2);

  return (
    <FieldGroup label={t('form.type')}>
      <View role="radiogroup" aria-label={t('form.type')} style={styles.grid}>
        {incidentTypeSchema.options.map(type => (
          <ChoiceChip
            key={type}
            role="radio"
            label={t(`types.${type}`)}
            leading={
              <Icon
                icon={TYPE_ICONS[type]}
                size={18}
                color={type === value ? 'accent' : 'text'}
              />
            }
            isChecked={type === value}
            onPress={() => onChange(type)}
            style={[styles.chip, { minWidth }]}
          />
        ))}
      </View>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: { flexGrow: 1, flexBasis: '40%', gap: 6, paddingRight: 0 },
});
