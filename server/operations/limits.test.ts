import { once } from 'node:events';
import { readdirSync, rmSync } from 'node:fs';
import { request } from 'node:http';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { scratchPath } from '../platform/scratch';
import { startPostgres, type LocalPostgres } from '../testing/postgres';
import { spawnServer, tempFolder, type ServerProcess } from '../testing/process';
import type { TestPerson } from '../testing/scenes';
import { openSocket } from '../testing/socket';

const MB = 1024 * 1024;
const DATA_DIR = tempFolder();
let postgres: LocalPostgres;
let server: ServerProcess;
let agent: TestPerson;
beforeAll(async () => {
  postgres = await startPostgres();
  server = await spawnServer({
    DATA_DIR,
    DATABASE_URL: await postgres.createDatabase(),
    RATE_LIMITS: 'on',
    NODE_OPTIONS: '--max-old-space-size=256',
  });
  agent = await server.signUp('agent');
});
afterAll(async () => {
  await server.stop();
  await postgres.stop();
  rmSync(DATA_DIR, { recursive: true });
});

const MULTIPART = 'multipart/form-data; boundary=x';
const PART = '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';

function sendUnfinished(path: string, type: string, start: string, length?: number) {
  const headers = {
    authorization: `Bearer ${agent.token}`,
    'content-type': type,
    ...(length && { 'content-length': length }),
  };
  const call = request(server.url + path, { method: 'POST', headers }).on('error', () => undefined);
  call.write(start);
  return call;
}

/** The body never ends, so an answer shows that the rest was not waited for. */
async function statusOfUnfinished(...sent: Parameters<typeof sendUnfinished>) {
  const call = sendUnfinished(...sent);
  const [{ statusCode }] = await once(call, 'response');
  call.destroy();
  return statusCode;
}

test('bodies past their limits are refused before they are read', async () => {
  expect(await statusOfUnfinished('/properties', 'application/json', 'x', 1024 * MB)).toBe(413);
  expect(await statusOfUnfinished('/properties/import', 'text/csv', 'x', 1024 * MB)).toBe(413);
  expect(await statusOfUnfinished('/photos', MULTIPART, 'x', 1024 * MB)).toBe(413);
});

test('a body of unstated length is refused as it passes its limit, and leaves nothing on disk', async () => {
  expect(await statusOfUnfinished('/properties', 'application/json', 'a'.repeat(MB))).toBe(413);
  expect(await statusOfUnfinished('/photos', MULTIPART, PART + 'a'.repeat(26 * MB))).toBe(413);
  expect(await statusOfUnfinished('/properties/import', 'text/csv', 'a'.repeat(65 * MB))).toBe(413);
  expect(readdirSync(scratchPath(DATA_DIR))).toEqual([]);
});

test.each([
  ['/photos', MULTIPART],
  ['/properties/import', 'text/csv'],
])('a sender that goes part-way through %s leaves nothing on disk', async (path, type) => {
  const waiting = () => expect.poll(() => readdirSync(scratchPath(DATA_DIR)), { timeout: 30_000 });
  const call = sendUnfinished(path, type, PART + 'a'.repeat(MB));
  await waiting().toHaveLength(1);
  call.destroy();
  await waiting().toEqual([]);
});

test('a file with too many rows is refused whole, within a 256 MB heap', async () => {
  const header =
    'reference,address,postcode,rentPcm,deposit,bedrooms,bathrooms,type,furnished,availableFrom,description,photoUrls\n';
  const { status, body } = await agent.send(
    'POST',
    '/properties/import',
    header + 'a,b,c,1,1,1,1,flat,no,x,y,z\n'.repeat(900_000),
    'text/csv',
  );
  expect([status, body.error.message]).toEqual([413, expect.stringContaining('50,000')]);
  expect((await agent.send('GET', '/agent/listings')).body.items).toEqual([]);
});

test('a socket that floods is closed', async () => {
  const { socket, closed } = await openSocket(server.url, agent.token);
  for (let n = 0; n < 1300; n++) socket.send('{}');
  expect(await closed).toBe(4429);
});

test('an address that floods is told to wait', async () => {
  const statuses = new Set<number>();
  for (let sent = 0; sent < 13_000 && !statuses.has(429); sent += 50) {
    const burst = await Promise.all(Array.from({ length: 50 }, () => server.anonymous.send('GET', '/about')));
    for (const { status } of burst) statuses.add(status);
  }
  expect([...statuses]).toEqual([200, 429]);
});
