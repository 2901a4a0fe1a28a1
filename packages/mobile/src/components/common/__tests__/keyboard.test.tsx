// What the keyboard moves. The browser tests have no keyboard.

import { act, render, renderHook, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import Toast from 'react-native-toast-message';
import { useKeyboardScroll } from '../keyboard';
import { ToastHost } from '../Toast';

jest.mock('react-native-safe-area-context', () => ({
  useSafeAreaInsets: () => ({ bottom: 24 }),
}));
jest.mock('react-native-toast-message', () => 'Toast');

const KEYBOARD_HEIGHT = 300;

function emitKeyboardEvent(name: 'keyboardDidShow' | 'keyboardDidHide') {
  act(() =>
    DeviceEventEmitter.emit(name, {
      endCoordinates: { height: KEYBOARD_HEIGHT },
    })
  );
}

function getToastOffset() {
  return screen.UNSAFE_getByType(Toast).props.bottomOffset;
}

test('toasts stay above the keyboard while it is shown', () => {
  render(<ToastHost />);
  const initialOffset = getToastOffset();

  emitKeyboardEvent('keyboardDidShow');
  expect(getToastOffset()).toBe(initialOffset + KEYBOARD_HEIGHT);

  emitKeyboardEvent('keyboardDidHide');
  expect(getToastOffset()).toBe(initialOffset);
});

test('a form scrolls when the keyboard is reported after the resize', () => {
  const scrollToField = jest.fn();
  const { result } = renderHook(() => useKeyboardScroll(scrollToField));

  result.current();
  emitKeyboardEvent('keyboardDidShow');

  expect(scrollToField).toHaveBeenCalledTimes(1);
});

test('a form scrolls when it is resized after the keyboard is reported', () => {
  const scrollToField = jest.fn();
  const { result } = renderHook(() => useKeyboardScroll(scrollToField));
  emitKeyboardEvent('keyboardDidShow');
  scrollToField.mockClear();

  result.current();

  expect(scrollToField).toHaveBeenCalledTimes(1);
});
