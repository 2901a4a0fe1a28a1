// The native stack that the signed-out and signed-in navigators share.

import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { StackRoutes } from './types';

export const Stack = createNativeStackNavigator<StackRoutes>();

/** Screens draw their own header, which grows with the text size. */
export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
};
