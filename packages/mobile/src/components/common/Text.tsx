// Text in one of the theme's type styles and colours.

import type { ReactElement } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { fonts, typography, type ColorName } from '../../theme/tokens';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  /** Defaults to `secondary` for that variant, and to `text` otherwise. */
  color?: ColorName;
  font?: keyof typeof fonts;
}

export function Text({
  variant = 'body',
  color = variant === 'secondary' ? 'secondary' : 'text',
  font,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      {...textProps}
      style={[
        styles[variant],
        { color: colors[color] },
        font && { fontFamily: fonts[font] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create(typography);
