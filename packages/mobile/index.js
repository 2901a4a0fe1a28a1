// The release entry: builds the phone's capabilities and passes them to the app.

// Hermes has neither crypto.getRandomValues nor Intl.PluralRules.
import 'react-native-get-random-values';
import 'intl-pluralrules';

import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { readBuildSettings } from './src/native/buildSettings';
import { createCapabilities } from './src/native/capabilities';

const capabilities = createCapabilities(readBuildSettings(), { push: null });

function Root() {
  return <App capabilities={capabilities} />;
}

AppRegistry.registerComponent(appName, () => Root);
