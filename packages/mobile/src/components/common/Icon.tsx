// A decorative Lucide icon in a theme colour.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import type { ColorName } from '../../theme/tokens';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  fill?: ColorName;
  size?: number;
}

export function Icon({
  icon: Glyph,
  color = 'text',
  fill,
  size = 20,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        fill={fill ? colors[fill] : 'none'}
      />
    </View>
  );
}
