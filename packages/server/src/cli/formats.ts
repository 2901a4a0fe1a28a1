// How the commands print times, ids and pages. Times are in the operator's zone.

import type { ServiceContext } from '../services/context';
import { getOperatorTime } from '../services/operator/operatorTime';

const SHORT_ID_LENGTH = 8;

/** `format` uses Luxon's tokens. */
export function formatInstant(
  context: ServiceContext,
  instant: string | number,
  format: string = 'yyyy-MM-dd HH:mm'
): string {
  return getOperatorTime(context, instant).toFormat(format, { locale: 'en' });
}

export function formatTime(
  context: ServiceContext,
  instant: string | number
): string {
  return formatInstant(context, instant, 'HH:mm');
}

export function formatDay(context: ServiceContext, instant: string): string {
  return formatInstant(context, instant, 'ccc yyyy-MM-dd');
}

export function formatShortId(id: string): string {
  return id.slice(0, SHORT_ID_LENGTH);
}

export function appendNextPageHint(text: string, nextCursor?: string): string {
  return nextCursor
    ? `${text}\nFor the next page, add --cursor ${nextCursor}`
    : text;
}
