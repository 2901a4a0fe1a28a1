// Reports the URLs that the operating system opens the app with.

import { Linking } from 'react-native';
import type { DeepLinks } from '../ports/capabilities';

export const deepLinks: DeepLinks = {
  getInitialUrl: () => Linking.getInitialURL(),

  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url)
    );
    return () => subscription.remove();
  },
};
