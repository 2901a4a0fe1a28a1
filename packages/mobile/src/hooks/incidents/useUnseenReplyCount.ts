// How many incidents have an operator's reply that the passenger has not seen.

import { useIncidentPages } from './useIncidentPages';

export function useUnseenReplyCount(): number {
  return useIncidentPages().data?.unseenCount ?? 0;
}
