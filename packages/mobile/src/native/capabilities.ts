// Assembles the native adapters into the app's capabilities.

import { Platform } from 'react-native';
import type { BuildSettings } from '../config/buildSettings';
import type { Capabilities } from '../ports/capabilities';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { clipboard } from './clipboard';
import { createConnectivity } from './connectivity';
import { createCrashReporter } from './crashReporter';
import { deepLinks } from './deepLinks';
import { device } from './device';
import { createGoogleSignIn } from './googleSignIn';
import { IosDateTimePicker } from './IosDateTimePicker';
import { createLocationProvider } from './location';
import { secureStore } from './secureStore';
import { SlipViewer } from './SlipViewer';
import { StopMap } from './StopMap';
import { storage } from './storage';

export function createCapabilities(
  settings: BuildSettings,
  { push }: Pick<Capabilities, 'push'>
): Capabilities {
  const isIos = Platform.OS === 'ios';
  return {
    // First, so that it reports a failure of any later adapter.
    crashReporter: createCrashReporter(settings.sentryDsn),
    apiUrl: settings.apiUrl,
    secureStore,
    storage,
    connectivity: createConnectivity(settings.apiUrl),
    location: createLocationProvider(),
    clipboard,
    device,
    deepLinks,
    googleSignIn: createGoogleSignIn(settings),
    push,
    // Apple Maps needs no key; Google Maps crashes Android without one.
    StopMap: isIos || settings.googleMapsApiKey ? StopMap : null,
    SlipViewer,
    DateTimePicker: isIos ? IosDateTimePicker : AndroidDateTimePicker,
  };
}
