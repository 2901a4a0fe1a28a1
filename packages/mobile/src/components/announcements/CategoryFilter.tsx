// The scrolling pills that filter the history by category.

import {
  announcementCategorySchema,
  type AnnouncementCategory,
} from '@vaivem/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const OPTIONS = [undefined, ...announcementCategorySchema.options];

interface CategoryFilterProps {
  /** Undefined selects all categories. */
  value: AnnouncementCategory | undefined;
  onChange: (value: AnnouncementCategory | undefined) => void;
}

export function CategoryFilter({
  value,
  onChange,
}: CategoryFilterProps): ReactElement {
  const { t } = useTranslation('announcements');
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('categoryFilter')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.pills}
      >
        {OPTIONS.map(category => {
          const name = category ?? 'all';
          const isSelected = category === value;
          return (
            <Touchable
              key={name}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(category)}
              style={styles.target}
            >
              <View style={[styles.pill, isSelected && styles.selectedPill]}>
                <Text
                  variant="control"
                  font={isSelected ? 'semibold' : 'medium'}
                  color={isSelected ? 'onAccent' : 'secondary'}
                >
                  {t(`categories.${name}`)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pills: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  target: { justifyContent: 'center', paddingVertical: spacing.xs },
  pill: {
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.inset,
  },
  selectedPill: { backgroundColor: colors.accent },
}));
