// Runs commands as named steps. Progress goes to stderr, so that a command's own output can be piped.
import { spawn } from 'node:child_process';
import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '..');

const PULSE_MS = 15_000;

/** @param {string} line */
export const say = (line) => void process.stderr.write(`${line}\n`);

/**
 * Runs a program and resolves to all that it printed. A failure's message holds that output.
 * @param {string} program
 * @param {string[]} args
 * @param {{cwd?: string, env?: NodeJS.ProcessEnv}} [options]
 * @returns {Promise<string>}
 */
export function run(program, args, { cwd = ROOT, env } = {}) {
  return new Promise((resolve, reject) => {
    const child = spawn(program, args, {
      cwd,
      env: { ...process.env, ...env },
      stdio: ['ignore', 'pipe', 'pipe'],
    });
    let output = '';
    for (const stream of [child.stdout, child.stderr])
      stream.setEncoding('utf8').on('data', (text) => (output += text));
    child.on('error', reject);
    child.on('close', (code) =>
      code === 0 ? resolve(output) : reject(new Error(output || `${program} exited with ${code}`)),
    );
  });
}

/** @type {(args: string[], options?: Parameters<typeof run>[2]) => Promise<string>} */
export const node = (args, options) => run(process.execPath, args, options);

/** The npm that started this script, which on Windows can't be spawned by name. @type {typeof node} */
export const npm = (args, options) =>
  process.env.npm_execpath ? node([process.env.npm_execpath, ...args], options) : run('npm', args, options);

/**
 * Announces a step, shows that it is still going, and says how long it took.
 * @template T
 * @param {string} title
 * @param {() => Promise<T>} work
 * @returns {Promise<T>}
 */
export async function step(title, work) {
  const started = Date.now();
  const elapsed = () => `${Math.round((Date.now() - started) / 1000)} s`;
  say(`… ${title}`);
  const pulse = setInterval(() => say(`  ${title}: ${elapsed()}`), PULSE_MS);
  try {
    const result = await work();
    say(`✓ ${title} (${elapsed()})`);
    return result;
  } catch (error) {
    say(`✗ ${title} (${elapsed()})\n${error instanceof Error ? error.message : error}`);
    throw error;
  } finally {
    clearInterval(pulse);
  }
}
