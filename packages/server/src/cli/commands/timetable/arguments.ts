// The arguments and options that the dispatcher's commands share.

import {
  announcementContentSchema,
  BOARD_LOOKAHEAD_MS,
  dateSchema,
  directionSchema,
  HOUR_MS,
  type UpdateTripRequest,
} from '@vaivem/shared';
import { InvalidArgumentError, Option, type Command } from 'commander';
import { DateTime } from 'luxon';
import type { ServiceContext } from '../../../services/context';
import { InvalidInputError } from '../../../services/errors';
import { getOperatorNow } from '../../../services/operator/operatorTime';
import { parseInput } from '../../../services/validation';

/** How long after its departure a time still means yesterday's trip. */
const OVERNIGHT_LOOKBACK_MS = 4 * HOUR_MS;

const DAY_OFFSETS = new Map([
  ['yesterday', -1],
  ['today', 0],
  ['tomorrow', 1],
]);

export const DATE_HELP = 'YYYY-MM-DD, "today" or "tomorrow"';

export interface AnnouncementOptions {
  announce?: string;
  title?: string;
}

export function createDirectionOption(): Option {
  return new Option('--direction <direction>', 'the direction').choices(
    directionSchema.options
  );
}

/** Adds `<line> <time>`, `--date` and `--direction`. */
export function addDepartureArguments(
  command: Command,
  directionOption: Option
): Command {
  return command
    .argument('<line>', 'the line code')
    .argument('<time>', 'the scheduled departure, HH:MM')
    .option(
      '--date <date>',
      `${DATE_HELP} (default: today, or across midnight for a time up to 12 h ahead or 4 h ago)`
    )
    .addOption(directionOption);
}

/** Adds the arguments that name a stored trip. */
export function addTripArguments(command: Command): Command {
  return addDepartureArguments(command, createDirectionOption()).option(
    '--id <id>',
    'the start of the trip id, when two trips share a time and direction'
  );
}

export function addAnnouncementOptions(command: Command): Command {
  return command
    .option('--announce <text>', "also publish this to the line's passengers")
    .option(
      '--title <title>',
      "the announcement's title (default: line and time)"
    );
}

export function parseAnnouncement(
  { announce, title }: AnnouncementOptions,
  lineCode: string,
  time: string
): UpdateTripRequest['announcement'] {
  if (announce === undefined) {
    if (title === undefined) return undefined;
    throw new InvalidInputError('--title requires --announce.');
  }
  return parseInput(
    announcementContentSchema,
    { title: title ?? `${lineCode} · ${time}`, body: announce },
    'announcement'
  );
}

export function parseWholeNumber(text: string): number {
  if (!/^\d+$/.test(text)) {
    throw new InvalidArgumentError('Must be a whole number.');
  }
  return Number(text);
}

/** Returns `YYYY-MM-DD`. */
export function parseDate(context: ServiceContext, text: string): string {
  const days = DAY_OFFSETS.get(text.toLowerCase());
  if (days !== undefined) {
    return getOperatorNow(context).plus({ days }).toFormat('yyyy-MM-dd');
  }
  if (dateSchema.safeParse(text).success) return text;
  throw new InvalidInputError(`"${text}" is not a date. Use ${DATE_HELP}.`);
}

/** Without `date`, 00:20 typed at 23:50 is tomorrow's, as on the board. */
export function parseDeparture(
  context: ServiceContext,
  time: string,
  date: string | undefined
): DateTime {
  if (!/^([01]?\d|2[0-3]):[0-5]\d$/.test(time)) {
    throw new InvalidInputError(
      `"${time}" is not a time. Use HH:MM, from 00:00 to 23:59.`
    );
  }
  const getDepartureOn = (day: string): DateTime =>
    DateTime.fromISO(`${parseDate(context, day)}T${time.padStart(5, '0')}`, {
      zone: context.operator.timeZone,
    });
  if (date !== undefined) return getDepartureOn(date);

  const now = context.clock.now().getTime();
  const nearbyDeparture = [...DAY_OFFSETS.keys()]
    .map(getDepartureOn)
    .find(departure => {
      const remainingMs = departure.toMillis() - now;
      return (
        remainingMs >= -OVERNIGHT_LOOKBACK_MS &&
        remainingMs <= BOARD_LOOKAHEAD_MS
      );
    });
  return nearbyDeparture ?? getDepartureOn('today');
}
