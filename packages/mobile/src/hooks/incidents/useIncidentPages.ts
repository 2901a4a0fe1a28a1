// The loaded pages of incidents, with the seen marks that are not yet sent.

import type { IncidentPage } from '@vaivem/shared';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../../context/AppContext';
import { applySeenVersions } from '../../helpers/incidentList';
import { incidentListResource } from '../../services/incidents';
import { getSeenMarks } from '../../stores/incidentSeenMarks';
import { useResource, type ResourceState } from '../common/useResource';

export function useIncidentPages(): ResourceState<IncidentPage> {
  const resource = useResource(incidentListResource);
  const seenVersions = useStore(getSeenMarks(useSession()).pendingVersions);
  const data = useMemo(
    () => resource.data && applySeenVersions(resource.data, seenVersions),
    [resource.data, seenVersions]
  );
  return { ...resource, data };
}
