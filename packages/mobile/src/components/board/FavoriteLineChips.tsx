// The starred lines, each one tap from its detail.

import type { Line } from '@vaivem/shared';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { getShortLineName } from '../../helpers/lineNames';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { Icon } from '../common/Icon';
import { LineBadge } from '../common/LineBadge';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { StarIcon } from '../lines/StarIcon';

interface FavoriteLineChipsProps {
  lines: readonly Line[];
  onLinePress: (lineId: string) => void;
}

export function FavoriteLineChips({
  lines,
  onLinePress,
}: FavoriteLineChipsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <StarIcon isFilled size={18} />
      {lines.map(line => (
        <Touchable
          key={line.id}
          aria-label={`${t('spokenLine', { code: line.code })}, ${line.name}`}
          onPress={() => onLinePress(line.id)}
          style={styles.target}
        >
          <View style={styles.chip}>
            <LineBadge code={line.code} />
            {line.name !== line.code && (
              <Text variant="control" font="medium">
                {getShortLineName(line)}
              </Text>
            )}
            <Icon icon={ChevronRight} color="secondary" size={15} />
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The touch targets are taller than the chips; the margin takes that back.
  scroller: { marginVertical: -spacing.xs },
  content: { alignItems: 'center', gap: spacing.sm, paddingLeft: spacing.xs },
  target: { justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: 6,
    borderRadius: radii.md,
    backgroundColor: colors.inset,
  },
}));
