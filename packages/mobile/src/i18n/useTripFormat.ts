// The written and spoken forms of a countdown, a trip's status and a line's.

import type { Countdown, Line, Trip } from '@vaivem/shared';
import { useTranslation } from 'react-i18next';
import { joinTexts } from '../helpers/text';

const MINUTES_PER_HOUR = 60;

interface TripFormat {
  /** "in 1 h 05 min" */
  formatCountdown(countdown: Countdown): string;
  /** "in 1 hour and 5 minutes"; null for a cancelled trip. */
  speakCountdown(countdown: Countdown): string | null;
  /** "Delayed +7" */
  formatStatus(trip: Trip): string;
  /** "delayed 7 minutes" */
  speakStatus(trip: Trip): string;
  /** The status followed by the operator's note, verbatim. */
  formatLineStatus(line: Line): string;
}

function splitMinutes(totalMinutes: number): {
  hours: number;
  minutes: number;
} {
  return {
    hours: Math.floor(totalMinutes / MINUTES_PER_HOUR),
    minutes: totalMinutes % MINUTES_PER_HOUR,
  };
}

export function useTripFormat(): TripFormat {
  const { t } = useTranslation(['trips', 'lines']);

  function formatStatus(trip: Trip): string {
    return t(`status.${trip.status}`, { minutes: trip.delayMinutes });
  }

  return {
    formatCountdown(countdown) {
      if (countdown.kind !== 'upcoming') {
        return t(`countdown.${countdown.kind}`);
      }
      const { hours, minutes } = splitMinutes(countdown.minutes);
      if (hours === 0) return t('countdown.minutes', { minutes });
      return t('countdown.hours', {
        hours,
        minutes: String(minutes).padStart(2, '0'),
      });
    },
    speakCountdown(countdown) {
      if (countdown.kind === 'cancelled') return null;
      if (countdown.kind === 'boarding') return t('countdown.boarding');
      if (countdown.kind === 'departed') {
        return joinTexts(
          [t('countdown.departed'), !countdown.isConfirmed && t('unconfirmed')],
          ', '
        );
      }

      const { hours, minutes } = splitMinutes(countdown.minutes);
      if (hours === 0) return t('countdown.spokenMinutes', { count: minutes });
      return joinTexts(
        [
          t('countdown.spokenHours', { count: hours }),
          minutes > 0 && t('countdown.spokenExtraMinutes', { count: minutes }),
        ],
        ' '
      );
    },
    formatStatus,
    speakStatus: trip =>
      trip.status === 'delayed'
        ? t('status.spokenDelay', { count: trip.delayMinutes })
        : formatStatus(trip),
    formatLineStatus: line =>
      joinTexts([t(`lines:status.${line.status}`), line.statusNote]),
  };
}
