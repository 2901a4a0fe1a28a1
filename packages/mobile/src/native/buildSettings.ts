// Reads the settings that react-native-config compiled into this build.

import { Platform } from 'react-native';
import Config from 'react-native-config';
import { isEmulatorSync } from 'react-native-device-info';
import {
  parseDebugSettings,
  parseReleaseSettings,
  type BuildSettings,
} from '../config/buildSettings';

export function readBuildSettings(): BuildSettings {
  if (!__DEV__) return parseReleaseSettings(Config);

  // The Android emulator reaches its host's loopback interface at 10.0.2.2.
  const isAndroidEmulator = Platform.OS === 'android' && isEmulatorSync();
  const host = isAndroidEmulator ? '10.0.2.2' : 'localhost';
  return parseDebugSettings(Config, `http://${host}:3000`);
}
