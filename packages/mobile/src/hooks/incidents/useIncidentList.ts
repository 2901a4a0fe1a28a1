// The rows of the Incidents tab. The Open filter is applied on the phone, so
// that it works offline.

import { useMutation } from '@tanstack/react-query';
import type { IncidentPage } from '@vaivem/shared';
import { useEffect } from 'react';
import type { OlderPageStatus } from '../../components/common/PagingFooter';
import { useSession } from '../../context/AppContext';
import {
  isOpenIncident,
  mergeQueuedReports,
  type IncidentFilter,
  type ListedIncident,
} from '../../helpers/incidentList';
import { loadOlderIncidents } from '../../services/incidents';
import type { ResourceState } from '../common/useResource';
import { useIncidentPages } from './useIncidentPages';
import { useOutbox } from './useOutbox';

interface IncidentList {
  resource: ResourceState<IncidentPage>;
  rows: ListedIncident[];
  olderPageStatus: OlderPageStatus;
  loadOlderPage(): void;
  /** Also retries the outbox. */
  refreshList(): Promise<unknown>;
}

export function useIncidentList(filter: IncidentFilter): IncidentList {
  const { api, cache } = useSession();
  const resource = useIncidentPages();
  const outbox = useOutbox();
  const { items = [], openCount = 0, nextCursor } = resource.data ?? {};
  const isOpenFilter = filter === 'open';
  const rows = isOpenFilter
    ? items.filter(isOpenIncident)
    : mergeQueuedReports(items, outbox.reports);
  const hasAllRows = isOpenFilter && rows.length >= openCount;
  const olderCursor = hasAllRows ? undefined : nextCursor;

  const {
    mutate: loadPage,
    isPending,
    isError,
  } = useMutation({
    mutationFn: (cursor: string) => loadOlderIncidents(api, cache, cursor),
  });
  // A page without open incidents adds no row, so scrolling would not load the next.
  useEffect(() => {
    if (isOpenFilter && olderCursor) loadPage(olderCursor);
  }, [isOpenFilter, loadPage, olderCursor]);
  const requestStatus = isError ? 'failed' : 'available';

  return {
    resource,
    rows,
    olderPageStatus: olderCursor ? requestStatus : 'none',
    loadOlderPage() {
      if (olderCursor && !isPending) loadPage(olderCursor);
    },
    refreshList: () => Promise.all([outbox.flushReports(), resource.refetch()]),
  };
}
