// Obtains a Google ID token, which the server exchanges for a session.

import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import type { BuildSettings } from '../config/buildSettings';
import type { GoogleSignIn } from '../ports/capabilities';

/** Returns null unless `settings` has the client ids this platform needs. */
export function createGoogleSignIn(
  settings: BuildSettings
): GoogleSignIn | null {
  const webClientId = settings.googleWebClientId;
  const iosClientId = settings.googleIosClientId;
  if (!webClientId || (Platform.OS === 'ios' && !iosClientId)) return null;

  GoogleSignin.configure({ webClientId, iosClientId });
  return { requestIdToken };
}

async function requestIdToken(): Promise<string | null> {
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return null;

  // A retained Google session would skip the account chooser next time.
  await GoogleSignin.signOut();

  const { idToken } = response.data;
  if (!idToken) {
    throw new Error('Google returned no ID token; check GOOGLE_WEB_CLIENT_ID.');
  }
  return idToken;
}
