// The sign-in screen's near-black panel: lines that converge on one hub, the
// mark, and the name on split flaps.

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { spacing, terminalColors } from '../../theme/tokens';
import { HeroCard } from '../common/HeroCard';
import { SplitFlap } from '../common/SplitFlap';
import { Text } from '../common/Text';

const FULL_SIZE_NAME_MIN_WIDTH = 360;
const MIN_DIAGRAM_HEIGHT = 110;

const ROUTES = [
  { path: 'M104 12h96l56 56h64', color: terminalColors.outline },
  { path: 'M156 124h52l56-56', color: terminalColors.outline },
  { path: 'M10 40h84l28 28h198', color: terminalColors.accent },
];
const STOPS = [
  { cx: 104, cy: 12, stroke: terminalColors.inactiveTrack },
  { cx: 176, cy: 12, stroke: terminalColors.inactiveTrack },
  { cx: 156, cy: 124, stroke: terminalColors.inactiveTrack },
  { cx: 230, cy: 102, stroke: terminalColors.inactiveTrack },
  { cx: 10, cy: 40, stroke: terminalColors.accent },
  { cx: 68, cy: 40, stroke: terminalColors.accent },
  { cx: 150, cy: 68, stroke: terminalColors.accent },
  { cx: 212, cy: 68, stroke: terminalColors.accent },
  { cx: 324, cy: 68, r: 11, stroke: terminalColors.text },
];

function RouteDiagram(): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 340 136">
        {ROUTES.map(({ path, color }) => (
          <Path
            key={path}
            d={path}
            fill="none"
            stroke={color}
            strokeWidth={3}
            strokeLinejoin="round"
          />
        ))}
        {STOPS.map(stop => (
          <Circle
            key={stop.cx}
            r={5}
            fill={terminalColors.page}
            strokeWidth={3}
            {...stop}
          />
        ))}
      </Svg>
    </View>
  );
}

function BrandMark(): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={56} height={56} viewBox="0 0 48 48">
        <Rect width={48} height={48} rx={12} fill={terminalColors.accent} />
        <Path
          d="M12 18h23l-7-7M36 30H13l7 7"
          fill="none"
          stroke={terminalColors.onAccent}
          strokeWidth={4.4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

interface BrandHeroProps {
  style?: StyleProp<ViewStyle>;
}

export function BrandHero({ style }: BrandHeroProps): ReactElement {
  const { t } = useTranslation('auth');
  const isNarrow = useWindowDimensions().width < FULL_SIZE_NAME_MIN_WIDTH;
  const [freeHeight, setFreeHeight] = useState(0);

  return (
    <HeroCard style={[styles.hero, style]}>
      <View
        onLayout={event => setFreeHeight(event.nativeEvent.layout.height)}
        style={styles.freeSpace}
      >
        {freeHeight >= MIN_DIAGRAM_HEIGHT && <RouteDiagram />}
      </View>
      <BrandMark />
      <View accessible role="heading" aria-label="Vaivém">
        <SplitFlap
          text="VAIVÉM"
          fontSize={isNarrow ? 34 : 40}
          allowFontScaling={false}
        />
      </View>
      <Text variant="row" font="regular">
        {t('signIn.tagline')}
      </Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.lg, padding: spacing.xl },
  freeSpace: { flexGrow: 1 },
});
