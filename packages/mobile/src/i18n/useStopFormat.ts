// The written and spoken description of a stop, for lists and map pins.

import {
  getEstimatedTime,
  getStopProgress,
  type Stop,
  type Trip,
} from '@vaivem/shared';
import { useTranslation } from 'react-i18next';
import { joinTexts } from '../helpers/text';
import { useTimeFormat } from './useTimeFormat';

const TIME_LENGTH = 'HH:MM'.length;

interface StopDescription {
  /** "06:40", or without a trip the offset, padded to the same width. */
  time: string;
  /** Set when the estimate is not today. */
  otherDay: string | null;
  address: string;
  /** What a screen reader says. */
  sentence: string;
}

export function useStopFormat(): (
  stop: Stop,
  trip: Trip | undefined,
  isOwnStop: boolean
) => StopDescription {
  const { t } = useTranslation(['trips', 'lines']);
  const { formatTime, formatOtherDay } = useTimeFormat();

  return (stop, trip, isOwnStop) => {
    const estimatedTime = trip && getEstimatedTime(trip, stop.offsetMinutes);
    const time = estimatedTime
      ? formatTime(estimatedTime)
      : `+${stop.offsetMinutes}′`.padStart(TIME_LENGTH);
    const otherDay = estimatedTime ? formatOtherDay(estimatedTime) : null;
    const address = joinTexts([
      stop.street !== stop.name && stop.street,
      stop.lat === null && t('stop.unmapped'),
    ]);
    const progress = trip ? getStopProgress(trip, stop.sequence) : 'upcoming';

    const sentence = joinTexts(
      [
        trip?.status === 'cancelled' && t('status.cancelled'),
        t('stop.spokenSequence', { sequence: stop.sequence }),
        stop.name,
        address,
        otherDay,
        trip ? time : t('lines:spokenOffset', { count: stop.offsetMinutes }),
        progress !== 'upcoming' && t(`stop.${progress}`),
        isOwnStop && t('stop.own'),
      ],
      ', '
    );
    return { time, otherDay, address, sentence };
  };
}
