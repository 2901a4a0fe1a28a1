// `npm run feeds:compare -- DIRECTORY`: imports each GTFS feed of a directory
// into a temporary database and compares one service date with its expected
// trips.

import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { DAY_MS } from '@vaivem/shared';
import {
  createDatabase,
  createPool,
} from '../../packages/server/src/database/connection';
import { migrateDatabase } from '../../packages/server/src/database/migrate';
import type { ServiceContext } from '../../packages/server/src/services/context';
import { importGtfsFeed } from '../../packages/server/src/services/imports/importTimetableFiles';
import { createTemporaryDatabase } from '../server/databases';
import { compareTrips, loadStoredTrips, type Comparison } from './compareTrips';
import { readExpectedFeeds, type ExpectedFeed } from './expectedTrips';

const MAX_PRINTED_FAILURE_COUNT = 20;

async function compareFeed(feed: ExpectedFeed): Promise<Comparison> {
  const database = await createTemporaryDatabase();
  const pool = createPool(database.url);
  try {
    await migrateDatabase(pool);
    const context: ServiceContext = {
      db: createDatabase(pool),
      clock: { now: () => new Date(Date.parse(feed.serviceDate) - DAY_MS) },
      operator: { name: feed.name, timeZone: feed.timezone },
      plainHttpSlipOrigins: [],
    };
    const report = await importGtfsFeed(context, await readFile(feed.path));
    return compareTrips(
      feed,
      await loadStoredTrips(context, feed.serviceDate),
      report
    );
  } finally {
    await pool.end();
    await database.drop();
  }
}

async function compareFeeds(directory: string): Promise<void> {
  for await (const feed of readExpectedFeeds(directory)) {
    const { matchedCount, repairedCount, skippedCount, failures } =
      await compareFeed(feed);
    console.log(
      `${feed.name}, ${feed.serviceDate}: ${matchedCount} of ${feed.trips.length} trips match, ${repairedCount} with times repaired, ${skippedCount} more skipped, ${failures.length} failures`
    );
    for (const failure of failures.slice(0, MAX_PRINTED_FAILURE_COUNT)) {
      console.log(`  ${failure}`);
    }
    if (failures.length > 0) process.exitCode = 1;
  }
}

const [directory] = process.argv.slice(2);
if (!directory) {
  console.log(
    'Skipped the feed comparison. Usage: npm run feeds:compare -- DIRECTORY'
  );
} else if (!existsSync(directory)) {
  console.log(`Skipped the feed comparison: ${directory} does not exist.`);
} else {
  await compareFeeds(directory);
}
