// The end of a paged list that has more rows: a skeleton, or why loading failed.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Button } from './Button';
import { SkeletonList } from './SkeletonList';
import { Text } from './Text';

interface PagingFooterProps {
  /** Null while the next page is loading. */
  failureMessage: string | null;
  onRetry: () => void;
}

export function PagingFooter({
  failureMessage,
  onRetry,
}: PagingFooterProps): ReactElement {
  const { t } = useTranslation();
  if (failureMessage === null) return <SkeletonList rowCount={1} />;
  return (
    <View style={styles.failure}>
      <Text variant="secondary" style={styles.message}>
        {failureMessage}
      </Text>
      <Button variant="plain" label={t('actions.retry')} onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { paddingTop: spacing.md },
  message: { textAlign: 'center' },
});
