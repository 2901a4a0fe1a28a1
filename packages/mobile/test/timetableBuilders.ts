// Lines, schedules and instants for unit tests.

/** Epoch milliseconds of `HH:MM` or `HH:MM:SS` on one day in São Paulo. */
export function parseTime(time: string) {
  return Date.parse(`2027-01-08T${time}-03:00`);
}

export function buildLine(id: string, districts: string[], status = 'normal') {
  return { id, code: id, districts, status };
}

/** One stop per district, 10 minutes apart. `stopIndexes` makes a trip skip stops. */
export function buildSchedule(line, tripSpecs, direction = 'outbound') {
  const stops = line.districts.map((district, index) => ({
    id: `${line.id}-${district}`,
    lineId: line.id,
    direction,
    name: district,
    district,
    lat: -23 - index,
    lng: -46,
  }));
  const trips = tripSpecs.map(({ time, stopIndexes, ...overrides }) => ({
    id: `${line.id} ${time}`,
    lineId: line.id,
    direction,
    scheduledDeparture: new Date(parseTime(time)).toISOString(),
    delayMinutes: 0,
    status: 'scheduled',
    progress: 'scheduled',
    lastStopSequence: null,
    stopPatternId: `${line.id} ${time}`,
    ...overrides,
  }));
  const stopPatterns = tripSpecs.map(
    ({ time, stopIndexes = [...stops.keys()] }) => ({
      id: `${line.id} ${time}`,
      stopIndexes,
      offsetMinutes: stopIndexes.map(index => index * 10),
    })
  );
  return { trips, pages: [{ stops, stopPatterns }] };
}
