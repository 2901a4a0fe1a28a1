// The passenger's initials in a circle.

import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getInitials } from '../../helpers/text';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radii, sizes } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  size?: number;
}

export function Avatar({
  name,
  size = sizes.touchTarget,
}: AvatarProps): ReactElement {
  const styles = useStyles();
  const initials = getInitials(name);
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      {initials === '' ? (
        <Icon icon={UserRound} color="accent" size={size / 2} />
      ) : (
        <Text
          font="semibold"
          color="accent"
          allowFontScaling={false}
          style={{ fontSize: size * 0.35, lineHeight: size / 2 }}
        >
          {initials}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accentTint,
  },
}));
