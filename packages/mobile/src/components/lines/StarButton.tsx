// Toggles a line's star, which springs when it is set.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { Touchable } from '../common/Touchable';
import { StarIcon } from './StarIcon';

interface StarButtonProps {
  lineCode: string;
  isStarred: boolean;
  onChange: (isStarred: boolean) => void;
}

export function StarButton({
  lineCode,
  isStarred,
  onChange,
}: StarButtonProps): ReactElement {
  const { t } = useTranslation('lines');
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  function toggleStar(): void {
    if (!isStarred) {
      scale.set(
        withSequence(withTiming(1.4, { duration: 110 }), withSpring(1))
      );
    }
    onChange(!isStarred);
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isStarred}
      aria-label={t('star', { code: lineCode })}
      onPress={toggleStar}
      style={styles.button}
    >
      <Animated.View style={scaleStyle}>
        <StarIcon isFilled={isStarred} />
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
