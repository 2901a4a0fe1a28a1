// An incident's state changes and replies, oldest first, along a vertical rail.

import type { IncidentTimelineEntry } from '@vaivem/shared';
import type { TFunction } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  FadeIn,
  LayoutAnimationConfig,
} from 'react-native-reanimated';
import { useTimeFormat } from '../../i18n/useTimeFormat';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';
import { radii, spacing, type Tone } from '../../theme/tokens';
import { Text } from '../common/Text';
import { STATUS_APPEARANCES } from './incidentAppearance';

const DOT_SIZE = 14;
// Centres the dot on the first line of text.
const DOT_OFFSET = 4;

interface TimelineItemProps {
  /** Without a tone the dot is hollow: the step has not happened yet. */
  tone?: Tone;
  isLast: boolean;
  children: ReactNode;
}

function TimelineItem({
  tone,
  isLast,
  children,
}: TimelineItemProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Animated.View
      accessible
      role="listitem"
      entering={FadeIn}
      style={styles.item}
    >
      <View style={styles.rail}>
        <View
          style={[
            styles.dot,
            tone ? { backgroundColor: colors[tone] } : styles.hollowDot,
          ]}
        />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.content, !isLast && styles.spacedContent]}>
        {children}
      </View>
    </Animated.View>
  );
}

function getEntryTitle(
  t: TFunction<'incidents'>,
  entry: IncidentTimelineEntry
): string {
  if (entry.kind === 'reply') return t(`detail.replyBy.${entry.authorRole}`);
  if (entry.state === 'closed') return t(`detail.closedBy.${entry.authorRole}`);
  return t(`detail.${entry.state}`);
}

function getEntryTone(entry: IncidentTimelineEntry): Tone {
  if (entry.kind === 'state_change') {
    return STATUS_APPEARANCES[entry.state].tone;
  }
  return entry.authorRole === 'operator' ? 'good' : 'accent';
}

/** The operator's first reply already shows that change, at the same time. */
function isAnsweredChange(entry: IncidentTimelineEntry): boolean {
  return entry.kind === 'state_change' && entry.state === 'answered';
}

interface IncidentTimelineProps {
  entries: IncidentTimelineEntry[];
  isAwaitingReply: boolean;
}

export function IncidentTimeline({
  entries,
  isAwaitingReply,
}: IncidentTimelineProps): ReactElement {
  const { t } = useTranslation('incidents');
  const { formatDayAndTime } = useTimeFormat();
  const styles = useStyles();
  const visibleEntries = entries.filter(entry => !isAnsweredChange(entry));

  // A timeline only grows, so an entry's index is a stable key.
  return (
    <LayoutAnimationConfig skipEntering>
      <View role="list" aria-label={t('detail.timeline')}>
        {visibleEntries.map((entry, index) => (
          <TimelineItem
            key={index}
            tone={getEntryTone(entry)}
            isLast={index === visibleEntries.length - 1 && !isAwaitingReply}
          >
            <View style={styles.header}>
              <Text font="semibold" style={styles.title}>
                {getEntryTitle(t, entry)}
              </Text>
              <Text variant="secondary">
                {formatDayAndTime(entry.createdAt)}
              </Text>
            </View>
            {entry.kind === 'reply' && (
              <View
                style={[styles.bubble, styles[`${entry.authorRole}Bubble`]]}
              >
                <Text selectable>{entry.body}</Text>
              </View>
            )}
          </TimelineItem>
        ))}
        {isAwaitingReply && (
          <TimelineItem isLast>
            <Text color="secondary">{t('detail.awaitingReply')}</Text>
          </TimelineItem>
        )}
      </View>
    </LayoutAnimationConfig>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: { flexDirection: 'row', gap: spacing.md },
  rail: {
    alignItems: 'center',
    marginTop: DOT_OFFSET,
    marginBottom: -DOT_OFFSET,
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.full },
  hollowDot: { borderWidth: 2, borderColor: colors.controlBorder },
  connector: { flex: 1, width: 2, backgroundColor: colors.hairline },
  content: { flex: 1, gap: spacing.sm },
  spacedContent: { paddingBottom: 20 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
  bubble: {
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
  },
  operatorBubble: { backgroundColor: colors.inset },
  passengerBubble: { backgroundColor: colors.accentTint },
}));
