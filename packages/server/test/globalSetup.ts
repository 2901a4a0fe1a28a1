// Fails the run with one remedy when PostgreSQL cannot create databases.

import { createTemporaryDatabase } from '../../../dev/server/databases';
import { describeStartupError } from '../src/startupErrors';

export default async function checkDatabaseAccess() {
  try {
    const database = await createTemporaryDatabase();
    await database.drop();
  } catch (error) {
    console.error(describeStartupError(error) ?? error);
    process.exit(1);
  }
}
