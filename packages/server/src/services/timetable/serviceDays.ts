// The service dates that trips are generated for.

import type { DateTime } from 'luxon';
import type { ServiceContext } from '../context';
import { getOperatorNow } from '../operator/operatorTime';

const HORIZON_DAY_COUNT = 14;
// Departures past 24:00 and delays carry earlier dates' trips into today.
const LOOKBACK_DAY_COUNT = 3;

interface ServiceDay {
  date: string;
  /** ISO weekday: 1 is Monday. */
  weekday: number;
  /**
   * The instant that departure times count from. As in GTFS it is noon minus
   * 12 h, which differs from midnight on a day when the clocks change.
   */
  origin: string;
}

function createServiceDay(today: DateTime, dayOffset: number): ServiceDay {
  const noon = today
    .set({ hour: 12 })
    .startOf('hour')
    .plus({ days: dayOffset });
  return {
    date: noon.toFormat('yyyy-MM-dd'),
    weekday: noon.weekday,
    origin: noon.minus({ hours: 12 }).toJSDate().toISOString(),
  };
}

export function listServiceDays(context: ServiceContext): ServiceDay[] {
  const today = getOperatorNow(context);
  return Array.from(
    { length: LOOKBACK_DAY_COUNT + 1 + HORIZON_DAY_COUNT },
    (_value, index) => createServiceDay(today, index - LOOKBACK_DAY_COUNT)
  );
}

export function getLastGeneratedDate(context: ServiceContext): string {
  return createServiceDay(getOperatorNow(context), HORIZON_DAY_COUNT).date;
}
