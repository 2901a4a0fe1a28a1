// Calendar arithmetic in the operator's time zone.

import { DateTime } from 'luxon';
import type { ServiceContext } from '../context';

type TimeContext = Pick<ServiceContext, 'clock' | 'operator'>;

export function getOperatorTime(
  { operator }: Pick<ServiceContext, 'operator'>,
  instant: Date | string | number
): DateTime {
  return DateTime.fromJSDate(new Date(instant), { zone: operator.timeZone });
}

export function getOperatorNow(context: TimeContext): DateTime {
  return getOperatorTime(context, context.clock.now());
}

/** The day of `instant` as `YYYY-MM-DD`; today by default. */
export function getOperatorDate(
  context: TimeContext,
  instant: Date | string = context.clock.now()
): string {
  return getOperatorTime(context, instant).toFormat('yyyy-MM-dd');
}
