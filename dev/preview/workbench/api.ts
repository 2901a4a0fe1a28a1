// The workbench's requests. It polls, and refetches everything after a write.

import {
  MutationCache,
  QueryClient,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  errorResponseSchema,
  SECOND_MS,
  type ErrorResponse,
  type Operator,
} from '@vaivem/shared';
import axios, { type AxiosRequestConfig } from 'axios';
import { STAFF_API_PATH } from '../../workbenchContract';

const POLL_INTERVAL_MS = 2 * SECOND_MS;

export const queryClient: QueryClient = new QueryClient({
  // Loopback stays reachable when the browser reports no network.
  defaultOptions: {
    queries: { retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({
    onSettled: () => queryClient.invalidateQueries(),
  }),
});

interface QueryOptions {
  params?: object;
  isPolled?: boolean;
}

export function useServerData<Data>(
  url: string,
  { params, isPolled = true }: QueryOptions = {}
): UseQueryResult<Data> {
  return useQuery({
    queryKey: [url, params],
    queryFn: async () => (await axios.get<Data>(url, { params })).data,
    refetchInterval: isPolled && POLL_INTERVAL_MS,
  });
}

/** A request's `url` is relative to /staff. */
export function useStaffWrite(): UseMutationResult<
  unknown,
  Error,
  AxiosRequestConfig
> {
  return useMutation({
    mutationFn: request => axios({ ...request, baseURL: STAFF_API_PATH }),
  });
}

export function parseApiError(
  error: Error | null
): ErrorResponse['error'] | undefined {
  if (!axios.isAxiosError(error)) return undefined;
  return errorResponseSchema.safeParse(error.response?.data).data?.error;
}

export function describeError(error: Error | null): string | null {
  if (!error) return null;
  return (
    parseApiError(error)?.message ??
    'The dev server did not answer. Check that npm run dev is running.'
  );
}

/** Formats an instant as HH:MM in the operator's zone. */
export function useTimeFormatter(): (instant: string) => string {
  const { data: operator } = useServerData<Pick<Operator, 'timeZone'>>(
    '/dev-api/operator',
    { isPolled: false }
  );
  if (!operator) return () => '--:--';
  return instant =>
    new Date(instant).toLocaleTimeString('en-GB', {
      timeStyle: 'short',
      timeZone: operator.timeZone,
    });
}
