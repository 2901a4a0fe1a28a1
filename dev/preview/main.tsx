// The preview's entry point: the phone's App, with browser stand-ins passed in.

import { AppRegistry } from 'react-native';
import { App } from '../../packages/mobile/App';
import type { Capabilities } from '../../packages/mobile/src/ports/capabilities';
import { apiUrl, connectivity } from './standIns/connectivity';
import { DateTimeInput } from './standIns/DateTimeInput';
import { deepLinks } from './standIns/deepLinks';
import { device } from './standIns/device';
import { googleSignIn } from './standIns/googleSignIn';
import { LeafletStopMap } from './standIns/map/LeafletStopMap';
import { locationProvider } from './standIns/location';
import { pushGateway } from './standIns/pushGateway';
import { BrowserSlipViewer } from './standIns/BrowserSlipViewer';
import { keyValueStorage, secureStore } from './standIns/storage';

const capabilities: Capabilities = {
  apiUrl,
  secureStore,
  storage: keyValueStorage,
  connectivity,
  location: locationProvider,
  clipboard: { writeText: text => navigator.clipboard.writeText(text) },
  device,
  deepLinks,
  crashReporter: { captureError: error => console.error(error) },
  googleSignIn,
  push: pushGateway,
  StopMap: LeafletStopMap,
  SlipViewer: BrowserSlipViewer,
  DateTimePicker: DateTimeInput,
};

// The screen benchmark measures from this mark.
performance.mark('app-mount');
AppRegistry.registerComponent('Vaivem', () => App);
AppRegistry.runApplication('Vaivem', {
  initialProps: { capabilities },
  rootTag: document.getElementById('root'),
});
