// Refetches what another device changed, and reports the app's language.

import type { AccountResource } from '@vaivem/shared';
import { useEffect } from 'react';
import { useSession } from '../../context/AppContext';
import { useLanguage } from '../../i18n/useLanguage';
import {
  preferencesResource,
  sessionsResource,
  userResource,
} from '../../services/account';
import type { ResourceKey } from '../../services/resource';
import { getLanguageSync } from '../../stores/languageSync';
import { useServerEvent } from '../common/useServerEvent';

const RESOURCE_KEYS: Partial<Record<AccountResource, ResourceKey>> = {
  profile: userResource.key,
  preferences: preferencesResource.key,
  sessions: sessionsResource.key,
};

export function useAccountSync(): void {
  const session = useSession();
  const language = useLanguage();
  const syncLanguage = getLanguageSync(session);
  useEffect(() => syncLanguage(language), [language, syncLanguage]);

  useServerEvent(event => {
    if (event.type !== 'account.updated') return;
    const key = RESOURCE_KEYS[event.data.resource];
    if (key) void session.cache.invalidate(key);
  });
}
