// An incident's icon, type, lines, time, severity and status.

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  getIncidentStatus,
  type ListedIncident,
} from '../../helpers/incidentList';
import { joinTexts } from '../../helpers/text';
import { useTimeFormat } from '../../i18n/useTimeFormat';
import { spacing } from '../../theme/tokens';
import { Chip } from '../common/Chip';
import { IconTile } from '../common/IconTile';
import { LineBadge } from '../common/LineBadge';
import { Text } from '../common/Text';
import { STATUS_APPEARANCES, TYPE_ICONS } from './incidentAppearance';

interface IncidentHeadingProps {
  incident: ListedIncident;
  /** Further lines are shown as a count. */
  maxBadgeCount?: number;
  /** Shown below the text, aligned with it. */
  children?: ReactNode;
}

export function IncidentHeading({
  incident,
  maxBadgeCount = Infinity,
  children,
}: IncidentHeadingProps): ReactElement {
  const { t } = useTranslation('incidents');
  const { formatDayAndTime } = useTimeFormat();
  const { type, severity, lineCodes, occurredAt } = incident;
  const status = getIncidentStatus(incident);
  const appearance = STATUS_APPEARANCES[status];
  const hiddenLineCount = lineCodes.length - maxBadgeCount;

  return (
    <View style={styles.heading}>
      <View style={styles.tile}>
        <IconTile icon={TYPE_ICONS[type]} tone={appearance.tone} size={40} />
      </View>
      <View style={styles.body}>
        <View style={styles.summary}>
          <View style={styles.texts}>
            <View style={styles.title}>
              <Text variant="row" style={styles.type}>
                {t(`types.${type}`)}
              </Text>
              {lineCodes.slice(0, maxBadgeCount).map(code => (
                <LineBadge key={code} code={code} />
              ))}
              {hiddenLineCount > 0 && (
                <Text variant="label" color="secondary">
                  +{hiddenLineCount}
                </Text>
              )}
            </View>
            <Text variant="secondary">
              {joinTexts([
                formatDayAndTime(occurredAt),
                t(`severities.${severity}`),
              ])}
            </Text>
          </View>
          <Chip {...appearance} label={t(`statuses.${status}`)} />
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: spacing.md },
  tile: { paddingTop: 2 },
  body: { flex: 1, gap: spacing.sm },
  // The chip moves below the texts when they need the whole width.
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  texts: { maxWidth: '100%', gap: 2 },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  type: { maxWidth: '100%', paddingRight: spacing.xs },
});
