import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { findPostgres } from '../../scripts/programs.js';

const run = promisify(execFile);

export interface LocalPostgres {
  /** The address of a new, empty database. */
  createDatabase(): Promise<string>;
  /** Stops it as a crash would, and starts it again. */
  crashAndRestart(): Promise<void>;
  stop(): Promise<void>;
}

export function freePort(): Promise<number> {
  return new Promise((resolve) => {
    const probe = createServer().listen(0, '127.0.0.1', () => {
      const { port } = probe.address() as AddressInfo;
      probe.close(() => resolve(port));
    });
  });
}

/** PostgreSQL refuses to run as root. */
async function ordinaryUser(): Promise<{ uid: number; gid: number } | undefined> {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = async (flag: string): Promise<number> => Number((await run('id', [flag, 'nobody'])).stdout);
  return { uid: await idOf('-u'), gid: await idOf('-g') };
}

/** A throwaway PostgreSQL on loopback, for tests and benchmarks. `settings` are `name=value` pairs. */
export async function startPostgres(settings: string[] = ['fsync=off']): Promise<LocalPostgres> {
  const bin = findPostgres();
  if (!bin)
    throw new Error(
      "PostgreSQL's programs were not found. Install PostgreSQL 15 or later, or set POSTGRES_BIN.",
    );
  const folder = mkdtempSync(join(tmpdir(), 'rental-search-pg-'));
  const user = await ordinaryUser();
  if (user) chownSync(folder, user.uid, user.gid);
  const tool = (name: string, ...args: string[]): Promise<unknown> =>
    run(join(bin, name), ['-D', join(folder, 'data'), ...args], { ...user, cwd: folder });
  const port = await freePort();
  const options = [
    `port=${port}`,
    'listen_addresses=127.0.0.1',
    `unix_socket_directories=${folder}`,
    ...settings,
  ];
  const start = (): Promise<unknown> =>
    tool(
      'pg_ctl',
      '-w',
      '-l',
      join(folder, 'log'),
      '-o',
      options.map((option) => `-c ${option}`).join(' '),
      'start',
    );
  const halt = (): Promise<unknown> => tool('pg_ctl', '-w', '-m', 'immediate', 'stop');
  await tool('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();
  const url = (name: string): string => `postgres://postgres@127.0.0.1:${port}/${name}`;
  return {
    async createDatabase() {
      const name = `test_${randomUUID().replaceAll('-', '')}`;
      const client = new pg.Client(url('postgres'));
      await client.connect();
      await client.query(`create database ${name}`).finally(() => client.end());
      return url(name);
    },
    crashAndRestart: async () => void (await halt().then(start)),
    async stop() {
      await halt();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
