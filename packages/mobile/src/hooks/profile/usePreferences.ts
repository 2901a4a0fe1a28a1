// The communication preferences. A change shows at once, and reverts with a
// toast when it cannot be saved.

import { useMutation, useMutationState } from '@tanstack/react-query';
import type { Preferences, UpdatePreferencesRequest } from '@vaivem/shared';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/common/Toast';
import { useSession } from '../../context/AppContext';
import { preferencesResource, savePreferences } from '../../services/account';
import { useErrorMessage } from '../common/useErrorMessage';
import { useResource, type ResourceState } from '../common/useResource';

interface PreferencesState {
  /** Includes the changes that are still being saved. */
  preferences: Preferences | undefined;
  resource: ResourceState<Preferences>;
  updatePreferences(
    changes: UpdatePreferencesRequest,
    options?: { onSuccess(): void }
  ): void;
}

export function usePreferences(): PreferencesState {
  const { t } = useTranslation('profile');
  const { api, cache, signal } = useSession();
  const getErrorMessage = useErrorMessage();
  const resource = useResource(preferencesResource);

  const { mutate } = useMutation({
    mutationKey: preferencesResource.key,
    // One scope runs in order, so the last of several quick changes wins.
    scope: { id: 'preferences' },
    mutationFn: (changes: UpdatePreferencesRequest) =>
      savePreferences(api, changes),
    onSuccess: preferences => cache.setData(preferencesResource, preferences),
    onError(error) {
      if (signal.aborted) return;
      showToast({ message: t('notSaved', { reason: getErrorMessage(error) }) });
    },
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey: preferencesResource.key, status: 'pending' },
    select: mutation => mutation.state.variables as UpdatePreferencesRequest,
  });

  return {
    preferences:
      resource.data &&
      pendingChanges.reduce<Preferences>(
        (preferences, changes) => ({ ...preferences, ...changes }),
        resource.data
      ),
    resource,
    updatePreferences: mutate,
  };
}
