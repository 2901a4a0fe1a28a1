// The passenger's signed-in sessions, this device first.

import type { SessionList } from '@vaivem/shared';
import { sessionsResource } from '../../services/account';
import { useResource, type ResourceState } from '../common/useResource';

export function useSessionList(): ResourceState<SessionList> {
  return useResource(sessionsResource);
}
