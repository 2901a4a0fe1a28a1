// Has the screen reader speak a message when it appears. iOS has no live regions.

import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

export function speakMessage(message: string): void {
  if (Platform.OS === 'ios') {
    // Without `queue`, a second field error interrupts the first.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {
      queue: true,
    });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

export function useSpokenMessage(message: string | null | undefined): void {
  useEffect(() => {
    if (message) speakMessage(message);
  }, [message]);
}
