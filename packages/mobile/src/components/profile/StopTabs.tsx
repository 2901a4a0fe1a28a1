// Shows the outbound and return stops, and switches which one is being chosen.

import { directionSchema, type Direction } from '@vaivem/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { StopChoices } from '../../helpers/stopChoices';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const MIN_TAB_WIDTH = 130;

interface StopTabsProps {
  choices: StopChoices;
  activeDirection: Direction;
  onChange: (direction: Direction) => void;
}

export function StopTabs({
  choices,
  activeDirection,
  onChange,
}: StopTabsProps): ReactElement {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const flexBasis = MIN_TAB_WIDTH * useWindowDimensions().fontScale;
  return (
    <View role="tablist" style={styles.tabs}>
      {directionSchema.options.map(direction => {
        const isActive = direction === activeDirection;
        const stop = choices[direction];
        return (
          <Touchable
            key={direction}
            role="tab"
            aria-selected={isActive}
            onPress={() => onChange(direction)}
            style={[styles.tab, { flexBasis }, isActive && styles.activeTab]}
          >
            <Text variant="label" color={isActive ? 'accent' : 'secondary'}>
              {t(`stops.${direction}`)}
            </Text>
            {stop ? (
              <Text variant="control">{stop.name}</Text>
            ) : (
              <Text variant="control" font="regular" color="secondary">
                {t(`stops.noStop.${direction}`)}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    gap: 2,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  activeTab: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
