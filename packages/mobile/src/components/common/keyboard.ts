// Keeps content visible above the keyboard, which covers an edge-to-edge window
// on both platforms.

import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';

/** 0 while the keyboard is hidden. */
export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) =>
        setHeight(endCoordinates.height)
      ),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return height;
}

/**
 * Calls `scrollToField` once the keyboard is shown and the scroll view has
 * shrunk, which iOS and Android report in opposite orders. Returns the scroll
 * view's `onLayout`.
 */
export function useKeyboardScroll(scrollToField: () => void): () => void {
  const isKeyboardVisible = useKeyboardHeight() > 0;
  const handleKeyboardShown = useEffectEvent(scrollToField);

  useEffect(() => {
    if (isKeyboardVisible) handleKeyboardShown();
  }, [isKeyboardVisible]);

  return () => {
    if (isKeyboardVisible) scrollToField();
  };
}
