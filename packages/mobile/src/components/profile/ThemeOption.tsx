// One choice of appearance, with a miniature of the board in its colours.

import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radii, spacing, terminalColors, type Theme } from '../../theme/tokens';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { RadioMark } from './RadioMark';

const ROW_OFFSETS = [64, 85];

interface MiniatureProps {
  /** The two halves differ for the option that follows the system. */
  leftTheme: Theme;
  rightTheme: Theme;
}

function BoardMiniature({
  leftTheme: { colors: left },
  rightTheme: { colors: right },
}: MiniatureProps): ReactElement {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 100 150"
      preserveAspectRatio="xMidYMin slice"
    >
      <Rect width={100} height={150} fill={left.page} />
      <Rect x={50} width={50} height={150} fill={right.page} />
      <Rect x={10} y={16} width={32} height={8} rx={4} fill={left.text} />
      <Circle cx={83} cy={20} r={7} fill={right.accent} />
      <Rect x={10} y={35} width={36} height={11} rx={5} fill={left.hairline} />
      <Rect x={54} y={35} width={36} height={11} rx={5} fill={right.hairline} />
      <Rect
        x={8}
        y={54}
        width={84}
        height={50}
        rx={9}
        fill={terminalColors.page}
      />
      <Rect
        x={10}
        y={114}
        width={36}
        height={24}
        rx={6}
        fill={left.accentTint}
      />
      <Rect
        x={54}
        y={114}
        width={36}
        height={24}
        rx={6}
        fill={right.hairline}
      />
      {ROW_OFFSETS.map(y => (
        <G key={y}>
          <Rect
            x={16}
            y={y}
            width={20}
            height={9}
            rx={2}
            fill={terminalColors.accent}
          />
          <Rect
            x={42}
            y={y + 2}
            width={42}
            height={5}
            rx={2}
            fill={terminalColors.inactiveTrack}
          />
        </G>
      ))}
    </Svg>
  );
}

interface ThemeOptionProps extends MiniatureProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function ThemeOption({
  label,
  isSelected,
  onPress,
  ...miniatureProps
}: ThemeOptionProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <View
        aria-hidden
        style={[styles.frame, isSelected && styles.selectedFrame]}
      >
        <BoardMiniature {...miniatureProps} />
      </View>
      <Text variant="control" color={isSelected ? 'accent' : 'text'}>
        {label}
      </Text>
      <RadioMark isSelected={isSelected} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: { flexGrow: 1, alignItems: 'center', gap: spacing.sm },
  frame: {
    overflow: 'hidden',
    width: 78,
    height: 117,
    borderWidth: 2,
    borderColor: colors.inactiveTrack,
    borderRadius: radii.lg,
  },
  selectedFrame: { borderColor: colors.accent },
}));
