import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import {
  afterEach,
  beforeEach,
  describe,
  expect,
  it,
  onTestFinished,
  vi,
} from 'vitest';
import { readBaseSettings } from '../../../packages/server/src/config/settings';
import { createPool } from '../../../packages/server/src/database/connection';
import { migrateDatabase } from '../../../packages/server/src/database/migrate';
import { describeStartupError } from '../../../packages/server/src/startupErrors';
import { createTemporaryDatabase, type TemporaryDatabase } from '../databases';
import { prepareDevDatabase } from '../devDatabase';
import { DevStack } from '../devStack';

let database: TemporaryDatabase;
let pool: ReturnType<typeof createPool>;

beforeEach(async () => {
  database = await createTemporaryDatabase();
  pool = createPool(database.url);
});

afterEach(async () => {
  vi.unstubAllEnvs();
  await pool.end();
  await database.drop();
});

function prepareDatabase(previewOrigin = 'http://localhost:5173') {
  const settings = readBaseSettings({ DATABASE_URL: database.url });
  return prepareDevDatabase(settings, previewOrigin);
}

async function countRows(tableName: string) {
  return (await pool.query(`select from ${tableName}`)).rowCount;
}

describe('the dev database', () => {
  /** The invoices are seeded last, and fail without a preview origin. */
  async function interruptSeed() {
    await expect(prepareDatabase('')).rejects.toThrow(/plainHttpSlipOrigins/);
  }

  it('is created and seeded when it is missing', async () => {
    await database.drop();

    await prepareDatabase();

    expect(await countRows('lines')).toBe(12);
  });

  it('is seeded once and keeps its secrets on a second start', async () => {
    const firstSecrets = await prepareDatabase();
    const incidentCount = await countRows('incidents');

    expect(await prepareDatabase()).toEqual(firstSecrets);
    expect(await countRows('incidents')).toBe(incidentCount);
  });

  it('is refused before any migration when it has other tables', async () => {
    await pool.query('create table customers (name text)');

    await expect(prepareDatabase()).rejects.toThrow(/was left unchanged/);

    const { rows } = await pool.query(`
      select tablename from pg_tables
      where schemaname not in ('pg_catalog', 'information_schema')
    `);
    expect(rows).toEqual([{ tablename: 'customers' }]);
  });

  it('is refused when a release server has migrated it', async () => {
    await migrateDatabase(pool);

    await expect(prepareDatabase()).rejects.toThrow(/was left unchanged/);
  });

  it('recovers from an interrupted seed, of which it keeps nothing', async () => {
    await interruptSeed();
    expect(await countRows('lines')).toBe(0);

    await prepareDatabase();
    expect(await countRows('lines')).toBe(12);
  });
});

describe('a failed start', () => {
  /** Holds a free port, and drops every connection to it. */
  async function occupyPort() {
    const server = createServer(socket => socket.destroy());
    await once(server.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void server.close());
    return String((server.address() as AddressInfo).port);
  }

  async function getRemedy(overrides: Record<string, string>) {
    const environment = {
      DATABASE_URL: database.url,
      PORT: '0',
      PREVIEW_PORT: '0',
      ...overrides,
    };
    for (const [name, value] of Object.entries(environment)) {
      vi.stubEnv(name, value);
    }
    const stack = new DevStack(() => {});
    return stack.start().then(() => stack.stop(), describeStartupError);
  }

  it.each(['PORT', 'PREVIEW_PORT'])(
    'names %s in one line when that port is taken',
    async name => {
      const port = await occupyPort();

      expect(await getRemedy({ [name]: port })).toMatch(
        new RegExp(`^.*${port}.* set ${name}.*$`)
      );
    }
  );

  it('says in one line that PostgreSQL is unreachable', async () => {
    const url = `postgres://127.0.0.1:${await occupyPort()}/vaivem_dev`;

    expect(await getRemedy({ DATABASE_URL: url })).toMatch(
      /^PostgreSQL is unreachable .* set DATABASE_URL.*$/
    );
  });

  it.each([
    ['PREVIEW_PORT', 'eighty'],
    ['OPERATOR_TIME_ZONE', 'Brazil/Alphaville'],
    ['DATABASE_URL', 'postgres://'],
  ])('names %s when it is %s', async (name, value) => {
    expect(await getRemedy({ [name]: value })).toContain(`${name} must`);
  });
});
