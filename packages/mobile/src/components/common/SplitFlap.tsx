// Text on split-flap tiles. A tile flips when its character changes.

import { memo, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { fonts, terminalColors } from '../../theme/tokens';

const FLIP_DURATION_MS = 320;

interface TileProps {
  character: string;
  textStyle: TextStyle;
  allowFontScaling: boolean;
}

/** The old character, which folds away over the new one. */
function FoldingFlap({
  character,
  textStyle,
  allowFontScaling,
}: TileProps): ReactElement {
  const scaleY = useSharedValue(1);
  useEffect(
    () => scaleY.set(withTiming(0, { duration: FLIP_DURATION_MS })),
    [scaleY]
  );
  const foldStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: scaleY.get() }],
  }));

  return (
    <Animated.View style={[styles.flap, foldStyle]}>
      <Text
        allowFontScaling={allowFontScaling}
        style={[styles.character, textStyle]}
      >
        {character}
      </Text>
    </Animated.View>
  );
}

/** The text that `subjectId` had until a moment ago, or null at rest. */
function usePreviousText(
  text: string,
  subjectId: string | undefined
): string | null {
  const [settled, setSettled] = useState({ text, subjectId });
  if (settled.subjectId !== subjectId) setSettled({ text, subjectId });

  const isFlipping = settled.subjectId === subjectId && settled.text !== text;
  useEffect(() => {
    if (!isFlipping) return;
    const timer = setTimeout(
      () => setSettled({ text, subjectId }),
      FLIP_DURATION_MS
    );
    return () => clearTimeout(timer);
  }, [isFlipping, subjectId, text]);

  return isFlipping ? settled.text : null;
}

interface SplitFlapProps {
  text: string;
  /** What the text describes. A recycled row changes it, and does not flip. */
  subjectId?: string;
  fontSize?: number;
  allowFontScaling?: boolean;
  isDimmed?: boolean;
  isStruckThrough?: boolean;
}

export const SplitFlap = memo(function SplitFlap({
  text,
  subjectId,
  fontSize = 19,
  allowFontScaling = true,
  isDimmed = false,
  isStruckThrough = false,
}: SplitFlapProps): ReactElement {
  const previousText = usePreviousText(text, subjectId);
  const color = isDimmed ? terminalColors.neutral : terminalColors.accent;
  const baseStyle = { color, fontSize, lineHeight: Math.round(fontSize * 1.5) };
  const textStyle = {
    ...baseStyle,
    paddingHorizontal: fontSize > 30 ? fontSize * 0.27 : 2,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={text}
      style={[styles.row, { gap: Math.floor(fontSize / 10) }]}
    >
      {Array.from(text, (character, index) => {
        if (character === ':') {
          return (
            <Text
              key={index}
              allowFontScaling={allowFontScaling}
              style={[styles.character, styles.colon, baseStyle]}
            >
              :
            </Text>
          );
        }
        const previousCharacter = previousText?.[index] ?? character;
        return (
          <View
            key={index}
            style={[styles.tile, { borderRadius: fontSize / 6 }]}
          >
            <View style={styles.upperHalf} />
            <Text
              allowFontScaling={allowFontScaling}
              style={[styles.character, textStyle]}
            >
              {character}
            </Text>
            {previousCharacter !== character && (
              <FoldingFlap
                character={previousCharacter}
                textStyle={textStyle}
                allowFontScaling={allowFontScaling}
              />
            )}
          </View>
        );
      })}
      {isStruckThrough && <View style={styles.strike} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignSelf: 'flex-start' },
  tile: { overflow: 'hidden', backgroundColor: terminalColors.flapBottom },
  upperHalf: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: '50%',
    borderBottomWidth: 1,
    borderBottomColor: terminalColors.page,
    backgroundColor: terminalColors.flapTop,
  },
  flap: {
    position: 'absolute',
    top: 0,
    left: 0,
    backgroundColor: terminalColors.flapTop,
  },
  character: { fontFamily: fonts.monoBold },
  colon: { marginHorizontal: -2 },
  strike: {
    position: 'absolute',
    top: '48%',
    left: 0,
    right: 0,
    height: 2,
    backgroundColor: terminalColors.bad,
  },
});
