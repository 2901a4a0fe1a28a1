// Reads a varying number of resources of one kind.

import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useSession } from '../../context/AppContext';
import type { Resource } from '../../services/resource';

interface ResourceList<Data> {
  /** The data of the resources that have any; stable until one changes. */
  items: Data[];
  /** True while a resource has neither data nor a failed fetch. */
  isLoading: boolean;
}

function combineResults<Data>(
  results: UseQueryResult<Data>[]
): ResourceList<Data> {
  return {
    items: results.flatMap(({ data }) => (data === undefined ? [] : [data])),
    isLoading: results.some(
      ({ data, errorUpdatedAt }) => data === undefined && errorUpdatedAt === 0
    ),
  };
}

export function useResources<Data>(
  resources: readonly Resource<Data>[]
): ResourceList<Data> {
  const { cache } = useSession();
  return useQueries({
    queries: resources.map(resource => cache.getQueryOptions(resource)),
    combine: combineResults<Data>,
  });
}
