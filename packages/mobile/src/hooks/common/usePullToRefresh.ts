// Props for a list's pull-to-refresh. Background refetches show no spinner.

import { useState } from 'react';

interface PullToRefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

export function usePullToRefresh(
  refetch: () => Promise<unknown>
): PullToRefreshProps {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void refetch().finally(() => setRefreshing(false));
    },
  };
}
