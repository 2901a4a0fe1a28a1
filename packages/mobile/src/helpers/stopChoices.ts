// The rules of the stop picker: which lines come first, which stops a search
// shows, and how one choice affects the other.

import {
  boardingAddressSchema,
  buildSearchTerms,
  createSearchMatcher,
  directionSchema,
  normalizeText,
  stopLocationSchema,
  type ChosenStop,
  type Direction,
  type Line,
  type Stop,
  type User,
} from '@vaivem/shared';
import { z } from 'zod';

const stopChoicesSchema = z.record(
  directionSchema,
  stopLocationSchema.pick({ id: true, lineId: true, name: true }).nullable()
);
export type StopChoices = z.infer<typeof stopChoicesSchema>;

export const boardingFormSchema = boardingAddressSchema
  .omit({ boardingStopId: true, returnBoardingStopId: true })
  .extend({ stops: stopChoicesSchema })
  .transform(({ stops, ...address }) => ({
    ...address,
    boardingStopId: stops.outbound?.id ?? null,
    returnBoardingStopId: stops.return?.id ?? null,
  }));

/** A stop that the timetable no longer has starts as not chosen. */
export function getBoardingFormValues(
  user: User
): z.input<typeof boardingFormSchema> {
  const { boardingStop, returnBoardingStop } = user;
  return {
    addressStreet: user.addressStreet,
    addressNumber: user.addressNumber,
    addressDistrict: user.addressDistrict,
    addressCity: user.addressCity,
    stops: stopChoicesSchema.parse({
      outbound: boardingStop?.isArchived ? null : boardingStop,
      return: returnBoardingStop?.isArchived ? null : returnBoardingStop,
    }),
  };
}

export function findArchivedStop(user: User): ChosenStop | null {
  const stops = [user.boardingStop, user.returnBoardingStop];
  return stops.find(stop => stop?.isArchived) ?? null;
}

/** Moving to another line drops a return stop that was on the previous one. */
export function chooseStop(
  choices: StopChoices,
  direction: Direction,
  stop: StopChoices[Direction]
): StopChoices {
  // Parsing strips the stop's other fields, so that equal choices compare equal.
  const nextChoices = stopChoicesSchema.parse({
    ...choices,
    [direction]: stop,
  });
  const previousLineId = choices.outbound?.lineId;
  const hasLeftReturnLine =
    nextChoices.outbound?.lineId !== previousLineId &&
    nextChoices.return?.lineId === previousLineId;
  return hasLeftReturnLine ? { ...nextChoices, return: null } : nextChoices;
}

export interface RankedLine {
  line: Line;
  isFavorite: boolean;
  isInDistrict: boolean;
}

interface RankingCriteria {
  query: string;
  pinnedLineId: string | undefined;
  favoriteLineIds: ReadonlySet<string>;
  district: string;
}

/** The matching lines: the pinned one, starred ones, the district's, the rest. */
export function rankLines(
  lines: readonly Line[],
  { query, pinnedLineId, favoriteLineIds, district }: RankingCriteria
): RankedLine[] {
  const isMatch = createSearchMatcher(query);
  const normalizedDistrict = normalizeText(district);
  return lines
    .filter(line => isMatch(line.searchTerms))
    .map(line => ({
      line,
      isPinned: line.id === pinnedLineId,
      isFavorite: favoriteLineIds.has(line.id),
      isInDistrict: line.districts.some(
        name => normalizeText(name) === normalizedDistrict
      ),
    }))
    .sort(
      (left, right) =>
        Number(right.isPinned) - Number(left.isPinned) ||
        Number(right.isFavorite) - Number(left.isFavorite) ||
        Number(right.isInDistrict) - Number(left.isInDistrict)
    );
}

/**
 * The stops to offer for `query`, never the terminus. All are offered when the
 * query matched the line but none of its stops.
 */
export function filterBoardableStops(
  line: Pick<Line, 'code'>,
  stops: readonly Stop[],
  query: string
): Stop[] {
  const isMatch = createSearchMatcher(query);
  const boardableStops = stops.slice(0, -1);
  const matchingStops = boardableStops.filter(stop =>
    isMatch(
      buildSearchTerms([line.code, stop.name, stop.street, stop.district])
    )
  );
  return matchingStops.length > 0 ? matchingStops : boardableStops;
}
