// Saves changes to the passenger's profile.

import type { UpdateUserRequest } from '@vaivem/shared';
import { useSession } from '../../context/AppContext';
import { saveUser, userResource } from '../../services/account';

export function useUpdateUser(): (changes: UpdateUserRequest) => Promise<void> {
  const { api, cache } = useSession();
  return async changes => {
    cache.setData(userResource, await saveUser(api, changes));
  };
}
