// One announcement in a list: category, lines, time, title and an excerpt.

import { compareLineCodes, type Announcement } from '@vaivem/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { capitalizeText, joinTexts } from '../../helpers/text';
import { useTimeFormat } from '../../i18n/useTimeFormat';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { LineBadge } from '../common/LineBadge';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { WrappingRow } from '../common/WrappingRow';
import { AnnouncementExcerpt } from './AnnouncementExcerpt';
import { CategoryTile } from './CategoryTile';

const MAX_BADGE_COUNT = 3;
const MIN_LABELS_WIDTH = 110;

interface AnnouncementRowProps {
  announcement: Announcement;
  isUnread: boolean;
  onPress: () => void;
}

export function AnnouncementRow({
  announcement,
  isUnread,
  onPress,
}: AnnouncementRowProps): ReactElement {
  const { t } = useTranslation(['announcements', 'common']);
  const styles = useStyles();
  const { formatTime, formatOtherDay } = useTimeFormat();
  const { id, category, title, body, lineCodes, publishedAt } = announcement;

  const categoryName = t(`categories.${category}`);
  const time = capitalizeText(
    formatOtherDay(publishedAt) ?? formatTime(publishedAt)
  );
  const shownCodes = [...lineCodes]
    .sort(compareLineCodes)
    .slice(0, MAX_BADGE_COUNT);
  const hiddenCodeCount = lineCodes.length - shownCodes.length;
  const spokenLabel = joinTexts(
    [
      isUnread && t('spokenUnread'),
      title,
      categoryName,
      ...shownCodes.map(code => t('common:spokenLine', { code })),
      hiddenCodeCount > 0 && t('spokenMoreLines', { count: hiddenCodeCount }),
      time,
    ],
    ', '
  );

  return (
    <Touchable
      testID={`announcement-${id}`}
      aria-label={spokenLabel}
      onPress={onPress}
      style={styles.row}
    >
      <CategoryTile category={category} />
      <View style={styles.content}>
        <WrappingRow
          minContentWidth={MIN_LABELS_WIDTH}
          style={styles.details}
          trailing={
            <View style={styles.time}>
              <Text variant="secondary">{time}</Text>
              {isUnread && <View style={styles.unreadDot} />}
            </View>
          }
        >
          <View style={styles.labels}>
            <Text variant="secondary" style={styles.category}>
              {categoryName}
            </Text>
            {shownCodes.map(code => (
              <LineBadge key={code} code={code} />
            ))}
            {hiddenCodeCount > 0 && (
              <Text variant="secondary">+{hiddenCodeCount}</Text>
            )}
          </View>
        </WrappingRow>
        <Text variant="row" font={isUnread ? 'bold' : 'medium'}>
          {title}
        </Text>
        <AnnouncementExcerpt body={body} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  content: { flex: 1, gap: 2 },
  details: { alignItems: 'baseline' },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
  category: { flexShrink: 1 },
  time: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  unreadDot: {
    width: 8,
    height: 8,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
}));
