// Reads the lists of expected trips that accompany a directory of GTFS feeds:
// `expected/<feed>.<service date>.json.gz` describes `<feed>.zip`.

import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

export interface ExpectedTrip {
  tripId: string;
  /** The route's short name, else its long name. */
  route: string;
  direction: string;
  departure: string;
  /** `time` is null where the feed leaves it blank. */
  stops: { stopId: string; time: string | null }[];
}

export interface ExpectedFeed {
  name: string;
  path: string;
  serviceDate: string;
  timezone: string;
  trips: ExpectedTrip[];
  /** Trips whose own data is too broken to give a departure. */
  skipped: { tripId: string }[];
}

export async function* readExpectedFeeds(
  directory: string
): AsyncGenerator<ExpectedFeed> {
  const expectedDirectory = join(directory, 'expected');
  for (const fileName of (await readdir(expectedDirectory)).sort()) {
    const name = /^(.+)\.[\d-]+\.json\.gz$/.exec(fileName)?.[1];
    if (!name) continue;
    const json = gunzipSync(await readFile(join(expectedDirectory, fileName)));
    const content = JSON.parse(json.toString()) as Omit<
      ExpectedFeed,
      'name' | 'path'
    >;
    yield { ...content, name, path: join(directory, `${name}.zip`) };
  }
}
