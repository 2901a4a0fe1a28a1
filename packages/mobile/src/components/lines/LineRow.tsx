// A line in the list: badge, name, itinerary, status and star.

import type { Line } from '@vaivem/shared';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LINE_STATUS_TONES } from '../../helpers/statusTones';
import { joinTexts } from '../../helpers/text';
import { useTripFormat } from '../../i18n/useTripFormat';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { LineBadge } from '../common/LineBadge';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { StarButton } from './StarButton';

interface LineRowProps {
  line: Line;
  isStarred: boolean;
  isSelected: boolean;
  onPress: (lineId: string) => void;
  onStarChange: (line: Line, isStarred: boolean) => void;
}

export const LineRow = memo(function LineRow({
  line,
  isStarred,
  isSelected,
  onPress,
  onStarChange,
}: LineRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const status = useTripFormat().formatLineStatus(line);
  const tone = LINE_STATUS_TONES[line.status];

  return (
    <View
      testID={`line-${line.code}`}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <Touchable
        aria-label={joinTexts(
          [
            t('spokenLine', { code: line.code }),
            line.name,
            status,
            line.itinerarySummary,
          ],
          ', '
        )}
        onPress={() => onPress(line.id)}
        style={styles.summary}
      >
        <LineBadge code={line.code} size="large" />
        <View style={styles.texts}>
          <Text variant="row">{line.name}</Text>
          {line.itinerarySummary !== '' && (
            <Text variant="secondary" numberOfLines={2}>
              {line.itinerarySummary}
            </Text>
          )}
          <View style={styles.status}>
            <View
              style={[styles.statusDot, { backgroundColor: colors[tone] }]}
            />
            <Text
              variant="secondary"
              font="medium"
              color={tone}
              style={styles.statusText}
            >
              {status}
            </Text>
          </View>
        </View>
      </Touchable>
      <StarButton
        lineCode={line.code}
        isStarred={isStarred}
        onChange={value => onStarChange(line, value)}
      />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.sm,
    paddingLeft: spacing.sm,
    borderRadius: radii.md,
  },
  selectedRow: { backgroundColor: colors.accentTint },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  statusDot: { width: 8, height: 8, borderRadius: radii.full },
  statusText: { flex: 1 },
}));
