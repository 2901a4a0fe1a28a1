import { expect } from 'vitest';
import { test } from '../../../test/fixtures';
import { runOps } from '../../../test/runOps';

test('key create prints only a key that staff routes accept', async ({
  server,
}) => {
  const { stdout } = await runOps(server, 'key', 'create', 'dispatch');
  expect(stdout).toMatch(/^vvm_[\w-]+\n$/);
  await server.createClient(stdout.trim()).get('/metrics').expect(200);
});

test('the database does not hold the key itself', async ({ server }) => {
  const { stdout } = await runOps(server, 'key', 'create', 'hashed');
  const rows = await server.context.db
    .selectFrom('staffKeys')
    .selectAll()
    .execute();
  expect(JSON.stringify(rows)).not.toContain(stdout.trim());
});

test('key revoke takes effect at once', async ({ server }) => {
  const { stdout } = await runOps(server, 'key', 'create', 'temporary');
  await runOps(server, 'key', 'revoke', 'temporary');
  await server.createClient(stdout.trim()).get('/metrics').expect(401);
});

test('a duplicate name fails with exit code 1', async ({ server }) => {
  await runOps(server, 'key', 'create', 'duplicate');
  expect(await runOps(server, 'key', 'create', 'duplicate')).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: 'error: An active key is already named "duplicate".\n',
  });
});

test('key list --json prints parseable JSON', async ({ server }) => {
  await runOps(server, 'key', 'create', 'listed');
  const { stdout } = await runOps(server, 'key', 'list', '--json');
  expect(JSON.parse(stdout)).toContainEqual(
    expect.objectContaining({ name: 'listed', revokedAt: null })
  );
});

test('a command that writes leaves an audit entry', async ({ server }) => {
  await runOps(server, 'key', 'create', 'audited');
  const entry = await server.context.db
    .selectFrom('auditEntries')
    .selectAll()
    .orderBy('id', 'desc')
    .executeTakeFirst();
  expect(entry).toMatchObject({
    action: 'key create',
    details: { name: 'audited' },
  });
});
