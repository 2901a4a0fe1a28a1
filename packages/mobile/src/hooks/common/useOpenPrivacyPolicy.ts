// Opens the server's privacy page in the browser, in the app's language.

import { Linking } from 'react-native';
import { useCapabilities } from '../../context/AppContext';
import { useLanguage } from '../../i18n/useLanguage';

export function useOpenPrivacyPolicy(): () => void {
  const { apiUrl, crashReporter } = useCapabilities();
  const language = useLanguage();
  return () => {
    Linking.openURL(`${apiUrl}/privacy?language=${language}`).catch(
      (error: unknown) => crashReporter.captureError(error)
    );
  };
}
