// The trips offered in place of a ride that cannot be taken.

import { useMemo } from 'react';
import { useClock } from '../../context/ClockContext';
import {
  listAlternativeVisits,
  listCandidateLines,
  selectAlternatives,
  type UnavailableRide,
} from '../../helpers/alternatives';
import type { StopVisit } from '../../helpers/lineSchedule';
import { getLineScheduleResource } from '../../services/trips';
import { useResources } from '../common/useResources';
import { useLines } from '../lines/useLines';

interface Alternatives {
  visits: StopVisit[];
  isLoading: boolean;
  /** False when an empty `visits` may only mean that a schedule is missing. */
  isConclusive: boolean;
}

export function useAlternatives(ride: UnavailableRide): Alternatives {
  const lines = useLines().data;
  const candidateLines = listCandidateLines(lines ?? [], ride);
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
  const isConclusive =
    lines !== undefined && schedules.length === candidateLines.length;
  return { visits, isLoading, isConclusive };
}
