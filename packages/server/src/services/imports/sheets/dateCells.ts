// Parsers of the cells that hold dates, months and times of day.

import { normalizeText } from '@vaivem/shared';
import { DateTime, Info } from 'luxon';
import { HOUR_SECONDS } from '../stopTimes';
import { CellError } from './sheetProblems';
import { createFormatError, isBlank } from './textCells';

const MONTH_NAME_LISTS = ['en', 'pt-BR'].map(locale =>
  Info.months('long', { locale }).map(normalizeText)
);
const TIME_SUFFIX = /[ T]\d{1,2}:\d{2}(?::\d{2})?$/;
const YEAR = /^(?:2\d)?\d{2}$/;
const TIME =
  /^(\d{1,2})(?:[:h]([0-5]\d)(?::([0-5]\d))?(?:min|m|hs?)?|hs?)([ap]m)?$/;
const MAX_HOUR = 47;

function splitDate(text: string): string[] {
  return normalizeText(text.replace(TIME_SUFFIX, ''))
    .split(' ')
    .filter(part => part !== 'de');
}

/** 1 to 12 from a number, a name or its abbreviation; NaN from anything else. */
function parseMonthNumber(text: string): number {
  if (text.length < 3) return Number(text);
  for (const names of MONTH_NAME_LISTS) {
    const index = names.findIndex(name => name.startsWith(text));
    if (index >= 0) return index + 1;
  }
  return NaN;
}

/** `YYYY-MM-DD`, or null when there is no such date. */
function buildDate(
  year: string = '',
  month: string = '',
  day: string = ''
): string | null {
  const monthNumber = parseMonthNumber(month);
  if (!YEAR.test(year) || !monthNumber || !/^\d{1,2}$/.test(day)) return null;
  return DateTime.utc(
    Number(year.padStart(4, '20')),
    monthNumber,
    Number(day)
  ).toISODate();
}

/** Reads three parts as year-month-day or day-month-year. */
function buildDateFromParts(parts: string[]): string | null {
  if (parts.length !== 3) return null;
  return buildDate(...(parts[0]?.length === 4 ? parts : parts.toReversed()));
}

/** Returns `YYYY-MM`. Excel turns a typed month into its first day. */
export function parseMonth(text: string): string {
  const parts = splitDate(text);
  const isYearFirst = parts[0]?.length === 4;
  if (parts.length === 2) parts.splice(isYearFirst ? 2 : 0, 0, '1');
  const date = buildDateFromParts(parts);
  if (!date?.endsWith('-01')) {
    throw createFormatError(text, 'a month such as 2027-01, 01/2027 or jan/27');
  }
  return date.slice(0, 7);
}

/** Both arguments start with `YYYY-MM`. */
function countMonthsBetween(left: string, right: string): number {
  const getMonthIndex = (date: string): number =>
    Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
  return Math.abs(getMonthIndex(left) - getMonthIndex(right));
}

/**
 * Returns `YYYY-MM-DD`. The day comes first, but a date that is near
 * `invoiceMonth` only when read with the month first is refused as ambiguous.
 */
export function parseDueDate(
  text: string,
  invoiceMonth: string | undefined
): string {
  const parts = splitDate(text);
  const date = buildDateFromParts(parts);
  if (!date) {
    throw createFormatError(
      text,
      'a date such as 31/01/2027 (day first) or 2027-01-31'
    );
  }

  const [first, second, year] = parts;
  const monthFirstDate = buildDate(year, first, second);
  if (
    invoiceMonth &&
    monthFirstDate &&
    countMonthsBetween(date, invoiceMonth) > 1 &&
    countMonthsBetween(monthFirstDate, invoiceMonth) <= 1
  ) {
    throw new CellError(
      `"${text}" is ambiguous for an invoice of ${invoiceMonth}. Write ${date} or ${monthFirstDate}.`
    );
  }
  return date;
}

/** Seconds after midnight, or null when `text` is not a time. */
export function matchTime(text: string): number | null {
  const match = TIME.exec(
    text.normalize('NFKC').toLowerCase().replaceAll(' ', '')
  );
  if (!match) return null;
  const [, hourText, minutes = 0, seconds = 0, meridiem] = match;
  let hours = Number(hourText);
  if (hours > (meridiem ? 12 : MAX_HOUR)) return null;
  if (meridiem) hours = (hours % 12) + (meridiem === 'pm' ? 12 : 0);
  return hours * HOUR_SECONDS + Number(minutes) * 60 + Number(seconds);
}

/** Seconds after midnight; null for a blank cell. */
export function parseTime(text: string): number | null {
  const seconds = matchTime(text);
  if (seconds === null && !isBlank(text)) {
    throw createFormatError(text, 'a time such as 06:30 or 6h30');
  }
  return seconds;
}
