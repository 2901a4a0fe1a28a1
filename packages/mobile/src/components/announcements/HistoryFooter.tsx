// The end of the loaded history when there is more: a skeleton, or the failure.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { SkeletonList } from '../common/SkeletonList';
import { Text } from '../common/Text';

interface HistoryFooterProps {
  hasFailed: boolean;
  onRetry: () => void;
}

export function HistoryFooter({
  hasFailed,
  onRetry,
}: HistoryFooterProps): ReactElement {
  const { t } = useTranslation(['announcements', 'common']);
  if (!hasFailed) return <SkeletonList rowCount={1} />;
  return (
    <View style={styles.failure}>
      <Text variant="secondary" style={styles.message}>
        {t('olderPageFailed')}
      </Text>
      <Button
        variant="plain"
        label={t('common:actions.retry')}
        onPress={onRetry}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { paddingTop: spacing.md },
  message: { textAlign: 'center' },
});
