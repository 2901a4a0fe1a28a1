// Has the screen reader speak a message when it appears. iOS has no live regions.

import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

export function useSpokenMessage(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
