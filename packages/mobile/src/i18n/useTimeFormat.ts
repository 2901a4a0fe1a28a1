// Formats instants in the operator's zone and the app's language.

import {
  DAY_MS,
  getDayNumber,
  getWallClock,
  type Language,
} from '@vaivem/shared';
import dayjs, { type Dayjs } from 'dayjs';
import 'dayjs/locale/pt-br';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useClock, useUtcOffsets } from '../context/ClockContext';
import { capitalizeText, joinTexts } from '../helpers/text';
import { useLanguage } from './useLanguage';

const DAYJS_LOCALES: Record<Language, string> = { en: 'en', 'pt-BR': 'pt-br' };
const DAYS_PER_WEEK = 7;

/** Epoch milliseconds or an ISO 8601 instant. */
type Instant = number | string;

export interface TimeFormat {
  /** The operator's calendar day, `YYYY-MM-DD`. */
  today: string;
  /** "06:40" */
  formatTime(instant: Instant): string;
  /** "today", "tomorrow", "yesterday", a coming weekday, or "4 Jan". */
  formatDay(instant: Instant): string;
  /** Like `formatDay`, but null for today. */
  formatOtherDay(instant: Instant): string | null;
  /** "06:40" for today, else "tomorrow 06:40". */
  formatTimeWithOtherDay(instant: Instant): string;
  /** "Today 06:40" */
  formatDayAndTime(instant: Instant): string;
  /** Formats `YYYY-MM-DD` or `YYYY-MM` with a dayjs template. */
  formatCalendarDate(date: string, template: string): string;
}

export function useTimeFormat(): TimeFormat {
  const { t } = useTranslation();
  const locale = DAYJS_LOCALES[useLanguage()];
  const utcOffsets = useUtcOffsets();
  const todayNumber = useClock(now => getDayNumber(now, utcOffsets));

  return useMemo(() => {
    const today = dayjs.utc(todayNumber * DAY_MS);
    const toWallClock = (instant: Instant): Dayjs =>
      getWallClock(new Date(instant).getTime(), utcOffsets).locale(locale);
    const formatTime = (instant: Instant): string =>
      toWallClock(instant).format('HH:mm');

    function formatOtherDay(instant: Instant): string | null {
      const dayDifference =
        getDayNumber(new Date(instant).getTime(), utcOffsets) - todayNumber;
      if (dayDifference === 0) return null;
      if (dayDifference === 1) return t('days.tomorrow');
      if (dayDifference === -1) return t('days.yesterday');

      const day = toWallClock(instant);
      if (dayDifference > 0 && dayDifference < DAYS_PER_WEEK) {
        return day.format('dddd');
      }
      return day.format(day.year() === today.year() ? 'D MMM' : 'D MMM YYYY');
    }
    const formatDay = (instant: Instant): string =>
      formatOtherDay(instant) ?? t('days.today');

    return {
      today: today.format('YYYY-MM-DD'),
      formatTime,
      formatDay,
      formatOtherDay,
      formatTimeWithOtherDay: instant =>
        joinTexts([formatOtherDay(instant), formatTime(instant)], ' '),
      formatDayAndTime: instant =>
        capitalizeText(`${formatDay(instant)} ${formatTime(instant)}`),
      formatCalendarDate: (date, template) =>
        dayjs.utc(date).locale(locale).format(template),
    };
  }, [locale, t, todayNumber, utcOffsets]);
}
