// A notice with one text button at its end.

import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { radii, spacing, type Tone } from '../../theme/tokens';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { WrappingRow } from '../common/WrappingRow';

interface NoticeWithActionProps extends ComponentProps<typeof Notice> {
  tone: Tone;
  action: { label: string; onPress: () => void };
}

export function NoticeWithAction({
  action,
  style,
  ...noticeProps
}: NoticeWithActionProps): ReactElement {
  const backgroundColor = useTheme().colors[`${noticeProps.tone}Tint`];
  return (
    <WrappingRow
      minContentWidth={170}
      trailing={<Button {...action} variant="plain" style={styles.button} />}
      style={[styles.row, { backgroundColor }, style]}
    >
      <Notice {...noticeProps} />
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: radii.md },
  button: { paddingHorizontal: spacing.md },
});
