// A row with a title, an optional subtitle and views at either end.

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { spacing, type ColorName } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { WrappingRow } from './WrappingRow';

interface ListRowProps extends AccessibilityProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a row with `onPress`. */
  hasChevron?: boolean;
  testID?: string;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  onPress,
  hasChevron = Boolean(onPress),
  ...viewProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <WrappingRow trailing={trailing} style={styles.body}>
        <Text variant="row" font="medium" color={titleColor}>
          {title}
        </Text>
        {Boolean(subtitle) && <Text variant="secondary">{subtitle}</Text>}
      </WrappingRow>
      {hasChevron && <Icon icon={ChevronRight} color="secondary" size={18} />}
    </>
  );

  if (!onPress) {
    return (
      <View {...viewProps} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable {...viewProps} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  body: { flex: 1 },
});
