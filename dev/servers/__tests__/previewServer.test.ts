import { mkdtempSync, rmSync } from 'node:fs';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Database from 'better-sqlite3';
import { startPreviewServer } from '../previewServer';

const directory = mkdtempSync(path.join(tmpdir(), 'lutrin-preview-'));
let server: Server;

beforeAll(async () => {
  const contentPath = path.join(directory, 'content.db');
  new Database(contentPath).exec('CREATE TABLE entries (id)').close();
  server = await startPreviewServer({ port: 0, contentPath, userDirectory: directory });
});

afterAll(() => {
  server.close();
  rmSync(directory, { recursive: true });
});

function postSql(target: string, method: string, sql: string, headers = {}) {
  const { port } = server.address() as AddressInfo;
  return fetch(`http://127.0.0.1:${port}/databases/${target}`, {
    method: 'POST',
    headers,
    body: JSON.stringify({ method, sql }),
  });
}

test('the content is read-only', async () => {
  expect(await (await postSql('content', 'run', 'DROP TABLE entries')).text()).toContain(
    'readonly',
  );
});

test('each device has its own user database', async () => {
  await postSql('user/a', 'executeScript', 'CREATE TABLE t (id)');
  expect(await (await postSql('user/b', 'getAll', 'SELECT * FROM t')).text()).toContain(
    'no such table',
  );
});

test('a page from another origin is refused', async () => {
  expect(
    (await postSql('content', 'getAll', 'SELECT 1', { origin: 'https://example.com' })).status,
  ).toBe(403);
});
