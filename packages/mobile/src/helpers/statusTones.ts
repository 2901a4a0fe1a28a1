// The colour that accompanies each status's label.

import type { Countdown, LineStatus, TripStatus } from '@vaivem/shared';
import type { ColorName, Tone } from '../theme/tokens';

export const LINE_STATUS_TONES: Record<LineStatus, Tone> = {
  normal: 'good',
  delayed: 'warning',
  suspended: 'bad',
  altered: 'accent',
};

export const TRIP_STATUS_TONES: Record<TripStatus, Tone> = {
  scheduled: 'neutral',
  boarding: 'good',
  departed: 'neutral',
  in_transit: 'neutral',
  completed: 'neutral',
  delayed: 'warning',
  cancelled: 'bad',
};

/** In the terminal theme, whose accent is amber. */
export const COUNTDOWN_COLORS: Record<Countdown['kind'], ColorName> = {
  upcoming: 'accent',
  boarding: 'good',
  departed: 'secondary',
  cancelled: 'secondary',
};
