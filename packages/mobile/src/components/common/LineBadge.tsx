// A line's code on the colour that the code always maps to.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { lineBadgeColors, radii, sizes, spacing } from '../../theme/tokens';
import { Text } from './Text';

const MAX_FULL_SIZE_CODE_LENGTH = 6;
// The "804" of a feed's code "804-Aldeota".
const NUMBER_BEFORE_NAME = /^\w{0,2}\d\w{0,3}(?=[-\s]+\D{4})/;

interface LineBadgeProps {
  code: string;
  size?: 'small' | 'large';
}

function getBadgeColor(code: string): string {
  const { backgrounds } = lineBadgeColors;
  let hash = 0;
  for (const character of code) {
    hash = ((hash + character.charCodeAt(0)) * 131) % 401;
  }
  return backgrounds[hash % backgrounds.length] ?? backgrounds[0];
}

export function LineBadge({
  code,
  size = 'small',
}: LineBadgeProps): ReactElement {
  // The large badge stands beside the line's name, which says the rest.
  const label =
    (size === 'large' && NUMBER_BEFORE_NAME.exec(code)?.[0]) || code;
  const isLongCode = label.length > MAX_FULL_SIZE_CODE_LENGTH;
  return (
    <View
      style={[
        styles.badge,
        styles[size],
        { backgroundColor: getBadgeColor(code) },
      ]}
    >
      <Text variant="mono" style={[styles.code, isLongCode && styles.longCode]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
  },
  small: {
    minWidth: 28,
    maxWidth: '100%',
    paddingVertical: 2,
    borderRadius: radii.sm,
  },
  large: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    maxWidth: '34%',
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  code: { maxWidth: '100%', color: lineBadgeColors.text, textAlign: 'center' },
  longCode: { fontSize: 12, lineHeight: 17 },
});
