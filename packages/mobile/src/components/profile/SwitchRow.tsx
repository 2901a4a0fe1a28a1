// A setting that is on or off. The whole row is the switch, so that the target
// is large and a screen reader meets one element.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radii, shadows, themes } from '../../theme/tokens';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

interface SwitchRowProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({
  icon,
  isOn,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) },
    ],
  }));

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      leading={<IconTile icon={icon} />}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      hasChevron={false}
      onPress={() => onChange(!isOn)}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.full,
    backgroundColor: colors.inactiveTrack,
  },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: themes.light.colors.card,
    boxShadow: shadows.control,
  },
}));
