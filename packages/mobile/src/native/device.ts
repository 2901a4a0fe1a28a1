// The phone's model name, system settings and source of random identifiers.

import { Appearance, Linking, Platform } from 'react-native';
import { getBrand, getModel } from 'react-native-device-info';
import { getLocales } from 'react-native-localize';
import { v4 as generateUuidV4 } from 'uuid';
import type { Device } from '../ports/capabilities';

export const device: Device = {
  getName() {
    const model = getModel();
    if (Platform.OS === 'ios') return model;

    // An Android model is often a bare part number, such as "SM-A546E".
    const brand = getBrand();
    if (model.toLowerCase().startsWith(brand.toLowerCase())) return model;
    return `${brand.charAt(0).toUpperCase()}${brand.slice(1)} ${model}`;
  },

  getLanguageTag: () => getLocales()[0]?.languageTag ?? 'en',

  generateUuid: () => generateUuidV4(),

  setAppearance: appearance =>
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance
    ),

  openSettings: () => void Linking.openSettings(),
};
