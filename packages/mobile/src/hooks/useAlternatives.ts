// The trips offered in place of a ride that cannot be taken.

import { useMemo } from 'react';
import { useClock } from '../context/ClockContext';
import {
  listAlternativeVisits,
  listCandidateLines,
  selectAlternatives,
  type UnavailableRide,
} from '../helpers/alternatives';
import type { StopVisit } from '../helpers/lineSchedule';
import { getLineScheduleResource } from '../services/trips';
import { useLines } from './useLines';
import { useResources } from './useResources';

interface Alternatives {
  visits: StopVisit[];
  isLoading: boolean;
}

export function useAlternatives(ride: UnavailableRide): Alternatives {
  const candidateLines = listCandidateLines(useLines().data ?? [], ride);
  const { items: schedules, isLoading } = useResources(
    candidateLines.map(line => getLineScheduleResource(line.id, ride.direction))
  );
  const candidateVisits = useMemo(
    () => listAlternativeVisits(schedules, ride),
    [ride, schedules]
  );
  const visits = useClock(now =>
    selectAlternatives(candidateVisits, ride, now)
  );
  return { visits, isLoading };
}
