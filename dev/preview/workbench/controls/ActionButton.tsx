// A compact button, sized for a mouse.

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  radii,
  spacing,
  Text,
  Touchable,
  useTheme,
  type Tone,
} from '../appKit';

interface ActionButtonProps {
  label: string;
  tone?: Tone;
  disabled?: boolean;
  onPress: () => void;
}

export function ActionButton({
  label,
  tone = 'accent',
  disabled,
  onPress,
}: ActionButtonProps): ReactElement {
  const backgroundColor = useTheme().colors[`${tone}Tint`];
  return (
    <Touchable
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor }, disabled && styles.disabled]}
    >
      <Text variant="label" color={tone}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 32,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.sm,
  },
  disabled: { opacity: 0.45 },
});
