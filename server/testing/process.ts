import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { packagePath } from '../platform/paths';
import type { Environment } from '../platform/settings';
import { scenesAt, type Scenes } from './scenes';

export interface ServerProcess extends Scenes {
  url: string;
  pid: number;
  /** All that it has printed. */
  output(): string;
  /** Resolves to the exit code, or null when killed. */
  stop(signal?: 'SIGTERM' | 'SIGKILL'): Promise<number | null>;
}

const ADMIN_TOKEN = 'a-test-admin-token';
const FROM_SOURCE = ['--import', 'tsx', packagePath('server', 'cli.ts')];
/** What users run. Benchmarks time this one. */
export const AS_BUILT = [packagePath('dist', 'server', 'cli.js')];

export const tempFolder = (): string => mkdtempSync(join(tmpdir(), 'rental-search-test-'));

const optionsFor = (env: Environment): { cwd: string; env: Environment } => ({
  cwd: packagePath(),
  env: {
    PATH: process.env.PATH,
    PORT: '0',
    RATE_LIMITS: 'off',
    PUSH: 'off',
    PAYMENTS: 'test',
    ADMIN_TOKEN,
    ...env,
  },
});

/** Runs `rental-search ARGS` to its end. */
export function runCommand(args: string[], env: Environment): Promise<{ code: number; output: string }> {
  return new Promise((resolve) => {
    execFile(process.execPath, [...FROM_SOURCE, ...args], optionsFor(env), (error, stdout, stderr) =>
      resolve({ code: Number(error?.code ?? 0), output: stdout + stderr }),
    );
  });
}

/** `rental-search serve` in a process of its own, once it is ready. */
export async function spawnServer(env: Environment, program = FROM_SOURCE): Promise<ServerProcess> {
  const child = spawn(process.execPath, [...program, 'serve'], optionsFor(env));
  const closed = once(child, 'close');
  const killOnExit = (): boolean => child.kill('SIGKILL');
  process.once('exit', killOnExit);
  void closed.then(() => process.off('exit', killOnExit));
  let output = '';
  child.stderr.on('data', (text) => (output += text));
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      output += `${line}\n`;
      const address = /is ready at (\S+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
    void closed.then(() => reject(new Error(`The server did not start:\n${output}`)));
  });
  return {
    ...scenesAt(url, ADMIN_TOKEN),
    url,
    pid: child.pid ?? 0,
    output: () => output,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await closed)[0] as number | null;
    },
  };
}
