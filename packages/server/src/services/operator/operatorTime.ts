// Calendar arithmetic in the operator's time zone.

import { DateTime } from 'luxon';
import type { ServiceContext } from '../context';

type TimeContext = Pick<ServiceContext, 'clock' | 'operator'>;

export function getOperatorNow({ clock, operator }: TimeContext): DateTime {
  return DateTime.fromJSDate(clock.now(), { zone: operator.timeZone });
}

/** Today as `YYYY-MM-DD`. */
export function getOperatorDate(context: TimeContext): string {
  return getOperatorNow(context).toFormat('yyyy-MM-dd');
}
