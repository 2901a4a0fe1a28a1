// The parts of the "Your next bus" card that every state shares.

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { LineBadge } from '../common/LineBadge';
import { SectionHeader } from '../common/SectionHeader';
import { Text } from '../common/Text';
import { WrappingRow } from '../common/WrappingRow';

interface NextBusFrameProps {
  lineCode: string;
  stopName: string;
  subtitle: string;
  chip?: ReactNode;
  countdown?: ReactNode;
  children?: ReactNode;
}

export function NextBusFrame({
  lineCode,
  stopName,
  subtitle,
  chip,
  countdown,
  children,
}: NextBusFrameProps): ReactElement {
  const { t } = useTranslation('board');
  return (
    <Card testID="next-bus" style={styles.card}>
      <SectionHeader title={t('nextBus.title')} action={chip} />
      <View style={styles.summary}>
        <LineBadge code={lineCode} size="large" />
        <WrappingRow trailing={countdown} style={styles.summaryBody}>
          <Text variant="row">{stopName}</Text>
          <Text variant="secondary">{subtitle}</Text>
        </WrappingRow>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: 14 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summaryBody: { flex: 1 },
});
