import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { scenesAt, type Scenes } from '../../server/testing/scenes';
import { device } from './mocks/device';

const root = path.join(__dirname, '..', '..');

/** Runs the real server for this test file, on an empty database. Call it once, outside any test. */
export function serverForThisFile({ demo = false, env = {} } = {}): Scenes & { url: string } {
  const server = {} as Scenes & { url: string };
  const args = ['--import', 'tsx', 'server/testing/serve.ts', ...(demo ? ['--demo'] : [])];
  let child: ChildProcess;

  beforeAll(async () => {
    child = spawn(process.execPath, args, {
      cwd: root,
      env: { ...process.env, ...env },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const { url, adminToken } = await new Promise<Record<string, string>>((resolve, reject) => {
      child.once('exit', () => reject(new Error('The test server did not start')));
      createInterface(child.stdout!).on(
        'line',
        (line) => line.startsWith('{"url"') && resolve(JSON.parse(line)),
      );
    });
    Object.assign(server, scenesAt(url, adminToken), { url });
    device.serverUrl = url;
  });

  afterAll(async () => {
    if (child.exitCode !== null) return;
    child.kill();
    await once(child, 'exit');
  });

  return server;
}
