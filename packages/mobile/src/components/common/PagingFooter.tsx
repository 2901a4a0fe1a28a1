// The end of a paged list that has more rows: a skeleton, or why loading failed.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Button } from './Button';
import { SkeletonList } from './SkeletonList';
import { Text } from './Text';

export type OlderPageStatus = 'none' | 'available' | 'failed';

interface PagingFooterProps {
  status: OlderPageStatus;
  onRetry: () => void;
}

export function PagingFooter({
  status,
  onRetry,
}: PagingFooterProps): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'none') return null;
  if (status === 'available') return <SkeletonList rowCount={1} />;
  return (
    <View style={styles.failure}>
      <Text variant="secondary" style={styles.message}>
        {t('loadFailed.olderPage')}
      </Text>
      <Button variant="plain" label={t('actions.retry')} onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { paddingTop: spacing.md },
  message: { textAlign: 'center' },
});
