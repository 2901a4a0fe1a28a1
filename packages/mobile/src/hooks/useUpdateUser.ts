// Saves changes to the passenger's profile.

import { userSchema, type UpdateUserRequest } from '@vaivem/shared';
import { useSession } from '../context/AppContext';
import { userResource } from '../services/account';

export function useUpdateUser(): (changes: UpdateUserRequest) => Promise<void> {
  const { api, cache } = useSession();
  return async changes => {
    const user = await api.request(
      { method: 'PUT', path: '/me', body: changes },
      userSchema
    );
    cache.setData(userResource, user);
  };
}
