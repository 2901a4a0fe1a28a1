// The signed-in passenger's profile.

import type { User } from '@vaivem/shared';
import { userResource } from '../../services/account';
import { useResource, type ResourceState } from '../common/useResource';

export function useUser(): ResourceState<User> {
  return useResource(userResource);
}
