// A round button that shows only an icon.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radii, shadows, type ColorName } from '../../theme/tokens';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: LucideIcon;
  /** Spoken by screen readers. */
  label: string;
  variant?: 'plain' | 'inset' | 'floating';
  color?: ColorName;
  iconSize?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  iconSize = 22,
  style,
  children,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...touchableProps}
      aria-label={label}
      style={[styles.button, variant !== 'plain' && styles[variant], style]}
    >
      <Icon icon={icon} color={color} size={iconSize} />
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  inset: { backgroundColor: colors.inset },
  floating: { backgroundColor: colors.card, boxShadow: shadows.floating },
}));
