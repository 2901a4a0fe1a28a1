// Computes what the stop map shows, once for every map implementation.

import {
  getStopProgress,
  isStopPassed,
  type Stop,
  type Trip,
} from '@vaivem/shared';
import type { Coordinate } from '../ports/location';

// About 1 km, so that a single pin is not shown as if it were exact.
const MIN_BOUNDS_SPAN_DEGREES = 0.01;

export type PinKind = 'passed' | 'upcoming' | 'next' | 'own';

export interface StopPin {
  stop: Stop;
  coordinate: Coordinate;
  kind: PinKind;
}

export interface MapScene {
  pins: StopPin[];
  /** Both paths join pins in route order, and meet at the last passed pin. */
  passedPath: Coordinate[];
  remainingPath: Coordinate[];
}

export interface Bounds {
  southWest: Coordinate;
  northEast: Coordinate;
}

export function getStopCoordinate({ lat, lng }: Stop): Coordinate | null {
  return lat === null || lng === null
    ? null
    : { latitude: lat, longitude: lng };
}

function getPinKind(
  stop: Stop,
  trip: Trip | undefined,
  ownStopId: string | undefined
): PinKind {
  if (stop.id === ownStopId) return 'own';
  const progress = trip ? getStopProgress(trip, stop.sequence) : 'upcoming';
  return progress === 'previous' ? 'passed' : progress;
}

export function buildMapScene(
  stops: readonly Stop[],
  trip: Trip | undefined,
  ownStopId: string | undefined
): MapScene {
  const pins = stops.flatMap(stop => {
    const coordinate = getStopCoordinate(stop);
    return coordinate
      ? { stop, coordinate, kind: getPinKind(stop, trip, ownStopId) }
      : [];
  });
  const coordinates = pins.map(pin => pin.coordinate);
  const passedCount = pins.filter(
    ({ stop }) => trip && isStopPassed(trip, stop.sequence)
  ).length;

  return {
    pins,
    passedPath: coordinates.slice(0, passedCount),
    remainingPath: coordinates.slice(Math.max(0, passedCount - 1)),
  };
}

function getPaddedRange(values: number[]): { min: number; max: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const padding = Math.max(0, MIN_BOUNDS_SPAN_DEGREES - (max - min)) / 2;
  return { min: min - padding, max: max + padding };
}

/** Null without coordinates. */
export function getBounds(coordinates: readonly Coordinate[]): Bounds | null {
  if (coordinates.length === 0) return null;
  const latitudes = getPaddedRange(coordinates.map(({ latitude }) => latitude));
  const longitudes = getPaddedRange(
    coordinates.map(({ longitude }) => longitude)
  );
  return {
    southWest: { latitude: latitudes.min, longitude: longitudes.min },
    northEast: { latitude: latitudes.max, longitude: longitudes.max },
  };
}
