// A line's large badge with its name and a subtitle.

import type { Line } from '@vaivem/shared';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { LineBadge } from '../common/LineBadge';
import { Text } from '../common/Text';
import { WrappingRow } from '../common/WrappingRow';

interface LineHeadingProps {
  line: Pick<Line, 'code' | 'name'>;
  subtitle: string;
  trailing?: ReactNode;
  isCompact?: boolean;
}

export function LineHeading({
  line,
  subtitle,
  trailing,
  isCompact = false,
}: LineHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      <LineBadge code={line.code} size="large" />
      <WrappingRow
        trailing={trailing}
        minContentWidth={150}
        style={styles.body}
      >
        <Text role="heading" variant={isCompact ? 'row' : 'heading'}>
          {line.name}
        </Text>
        {subtitle !== '' && <Text variant="secondary">{subtitle}</Text>}
      </WrappingRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  body: { flex: 1 },
});
