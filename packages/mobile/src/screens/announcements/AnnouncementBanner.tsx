// Slides a new announcement in over whichever screen is open.

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BannerCard } from '../../components/announcements/BannerCard';
import { useAnnouncementBanner } from '../../hooks/announcements/useAnnouncementBanner';
import { spacing } from '../../theme/tokens';

const SWIPE_DISTANCE = 16;

export function AnnouncementBanner(): ReactElement {
  const navigation = useNavigation();
  const { top, left, right } = useSafeAreaInsets();
  const { content, dismissBanner } = useAnnouncementBanner();
  const swipeUp = Gesture.Pan()
    .activeOffsetY(-SWIPE_DISTANCE)
    .runOnJS(true)
    .onStart(dismissBanner);

  return (
    <View style={[styles.overlay, { top, left, right }]}>
      {content && (
        <GestureDetector gesture={swipeUp}>
          <Animated.View
            entering={FadeInUp}
            exiting={FadeOutUp}
            style={styles.banner}
          >
            <BannerCard
              title={content.title}
              body={content.body}
              category={content.category}
              onPress={() =>
                navigation.navigate('AnnouncementDetail', {
                  announcementId: content.id,
                })
              }
              onDismiss={dismissBanner}
            />
          </Animated.View>
        </GestureDetector>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    alignItems: 'center',
    padding: spacing.sm,
    pointerEvents: 'box-none',
  },
  banner: { width: '100%', maxWidth: 480 },
});
