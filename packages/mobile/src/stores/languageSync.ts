// Saves the app's language on the server, which writes mail in it.

import { languageSchema, type Language } from '@vaivem/shared';
import { saveUser, userResource } from '../services/account';
import type { PassengerSession } from './passengerSession';
import { scopeToSession } from './sessionScope';
import { startSyncTask } from './syncTask';

const SYNCED_LANGUAGE_KEY = 'syncedLanguage';

function startLanguageSync(
  session: PassengerSession
): (language: Language) => void {
  const { api, cache, storage } = session;
  let appLanguage: Language | undefined;

  const requestSync = startSyncTask(session, async () => {
    const language = appLanguage;
    const user = cache.getData(userResource);
    if (!language || !user) return;
    // Each change is sent once. Otherwise two devices in different languages
    // would overwrite each other forever.
    if (language === storage.readValue(SYNCED_LANGUAGE_KEY, languageSchema)) {
      return;
    }

    if (user.language !== language) {
      cache.setData(userResource, await saveUser(api, { language }));
    }
    await storage.writeValue(SYNCED_LANGUAGE_KEY, language);
  });

  return language => {
    appLanguage = language;
    void requestSync();
  };
}

export const getLanguageSync = scopeToSession(startLanguageSync);
