// A row of the Incidents tab. Screen readers get it as one sentence.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  getIncidentStatus,
  type ListedIncident,
} from '../../helpers/incidentList';
import { joinTexts } from '../../helpers/text';
import { useTimeFormat } from '../../i18n/useTimeFormat';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { STATUS_APPEARANCES } from './incidentAppearance';
import { IncidentHeading } from './IncidentHeading';
import { useIncidentTexts } from './useIncidentTexts';

interface IncidentRowProps {
  incident: ListedIncident;
  onPress: () => void;
}

function getUnseenReplyBody(incident: ListedIncident): string | undefined {
  if ('delivery' in incident || !incident.hasUnseenReply) return undefined;
  return incident.timeline
    .filter(entry => entry.kind === 'reply')
    .filter(reply => reply.authorRole === 'operator')
    .at(-1)?.body;
}

export function IncidentRow({
  incident,
  onPress,
}: IncidentRowProps): ReactElement {
  const { t } = useTranslation(['incidents', 'common']);
  const { formatDayAndTime } = useTimeFormat();
  const { describeDelivery } = useIncidentTexts();
  const styles = useStyles();

  const status = getIncidentStatus(incident);
  const unseenReplyBody = getUnseenReplyBody(incident);
  const deliveryNote =
    'delivery' in incident && status !== 'pending_send'
      ? describeDelivery(incident.delivery)
      : undefined;
  const spokenLabel = joinTexts(
    [
      unseenReplyBody && t('list.newReply'),
      t(`types.${incident.type}`),
      ...incident.lineCodes.map(code => t('common:spokenLine', { code })),
      t(`statuses.${status}`),
      formatDayAndTime(incident.occurredAt),
      t('spokenSeverity', { severity: t(`severities.${incident.severity}`) }),
      deliveryNote,
    ],
    ', '
  );

  return (
    <Touchable
      testID={`incident-${incident.id}`}
      aria-label={spokenLabel}
      onPress={onPress}
      style={styles.row}
    >
      <IncidentHeading incident={incident} maxBadgeCount={2}>
        {deliveryNote !== undefined && (
          <Text variant="secondary" color={STATUS_APPEARANCES[status].tone}>
            {deliveryNote}
          </Text>
        )}
        {unseenReplyBody !== undefined && (
          <View style={styles.reply}>
            <View style={styles.unseenDot} />
            <Text
              variant="secondary"
              numberOfLines={2}
              style={styles.replyText}
            >
              <Text variant="secondary" font="semibold" color="text">
                {t('list.newReply')}:
              </Text>{' '}
              {unseenReplyBody}
            </Text>
          </View>
        )}
      </IncidentHeading>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingVertical: 14 },
  reply: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.inset,
  },
  unseenDot: {
    width: 8,
    height: 8,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  replyText: { flex: 1 },
}));
