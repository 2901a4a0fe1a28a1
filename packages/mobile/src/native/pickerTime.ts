// Converts between instants and the dates of the system pickers. A picker runs
// in UTC on a date shifted by the operator's offset, so it shows the operator's
// wall clock whatever the phone's zone and zone data are.

import { MINUTE_MS } from '@vaivem/shared';

export const PICKER_TIME_ZONE = 'UTC';

export function toPickerDate(instant: number, utcOffsetMinutes: number): Date {
  return new Date(instant + utcOffsetMinutes * MINUTE_MS);
}

export function toInstant(pickerDate: Date, utcOffsetMinutes: number): number {
  return pickerDate.getTime() - utcOffsetMinutes * MINUTE_MS;
}
