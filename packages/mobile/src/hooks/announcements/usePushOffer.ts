// The one-tap offer of notifications. It is due after the first star, and on a
// new phone that has yet to permit the categories chosen on another.

import { PUSH_PREFERENCE_BY_CATEGORY } from '@vaivem/shared';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { showToast } from '../../components/common/Toast';
import { useSession } from '../../context/AppContext';
import { getPushOfferStore } from '../../stores/pushOffer';
import { useFavoriteLineIds } from '../lines/useFavorites';
import { usePreferences } from '../profile/usePreferences';
import { usePushPermission } from './usePushPermission';

const PUSH_PREFERENCES = Object.values(PUSH_PREFERENCE_BY_CATEGORY);
const ALL_CATEGORIES_ON = Object.fromEntries(
  PUSH_PREFERENCES.map(name => [name, true])
);

interface PushOfferControls {
  isDue: boolean;
  acceptOffer(): Promise<void>;
  closeOffer(): void;
}

export function usePushOffer(): PushOfferControls {
  const { t } = useTranslation('announcements');
  const store = getPushOfferStore(useSession());
  const { isAnswered } = useStore(store);
  const hasStar = useFavoriteLineIds().size > 0;
  const { permission, requestPermission } = usePushPermission();
  const { preferences, resource, updatePreferences } = usePreferences();

  const hasCategoryOn = PUSH_PREFERENCES.some(name => preferences?.[name]);
  const canEnablePush =
    permission === 'undetermined' ||
    (permission === 'granted' && !hasCategoryOn);
  // Accepting needs the server, so the offer waits for a connection.
  const isOnline = preferences !== undefined && resource.freshness !== 'stale';

  function closeOffer(): void {
    store.setState({ isAnswered: true });
  }

  function reportOutcome(outcome: 'enabled' | 'denied'): void {
    closeOffer();
    showToast({ message: t(`pushOffer.${outcome}`) });
  }

  async function acceptOffer(): Promise<void> {
    if (!(await requestPermission())) return reportOutcome('denied');
    if (hasCategoryOn) return reportOutcome('enabled');
    updatePreferences(ALL_CATEGORIES_ON, {
      onSuccess: () => reportOutcome('enabled'),
    });
  }

  return {
    isDue: hasStar && !isAnswered && canEnablePush && isOnline,
    acceptOffer,
    closeOffer,
  };
}
