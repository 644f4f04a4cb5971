// Installs and builds what is missing or out of date. It runs before anything is installed, so it uses only Node.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { node, npm, ROOT, step } from './steps.js';

const NOT_SOURCE = /^(node_modules|testing|dist|ios|android|\..*)$|\.test\.tsx?$/;

/** @type {(path: string) => string[]} */
const filesIn = (path) =>
  statSync(join(ROOT, path)).isDirectory()
    ? readdirSync(join(ROOT, path))
        .sort()
        .filter((name) => !NOT_SOURCE.test(name))
        .flatMap((name) => filesIn(join(path, name)))
    : [path];

/**
 * Runs `make` unless the stamp says that it last ran on these same inputs.
 * @param {{title: string, stamp: string, inputs: string[], make: () => Promise<unknown>}} task
 */
async function ensure({ title, stamp, inputs, make }) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(filesIn)) hash.update(file).update(readFileSync(join(ROOT, file)));
  const digest = hash.digest('hex');
  const path = join(ROOT, stamp);
  if (existsSync(path) && readFileSync(path, 'utf8') === digest) return;
  rmSync(path, { force: true });
  await step(title, make);
  writeFileSync(path, digest);
}

export const ensurePackages = () =>
  ensure({
    title: 'Installing packages',
    stamp: 'node_modules/.stamp',
    inputs: ['package-lock.json'],
    make: () => npm(['ci', '--include=dev', '--ignore-scripts', '--loglevel=error']),
  });

export const ensureServer = () =>
  ensure({
    title: 'Building the server',
    stamp: 'dist/server/.stamp',
    inputs: ['server', 'domain', 'package.json', 'scripts/build-server.js'],
    make: () => node(['scripts/build-server.js']),
  });

export const ensureWebApp = () =>
  ensure({
    title: 'Building the web app',
    stamp: 'dist/web/.stamp',
    inputs: ['mobile', 'domain', 'package-lock.json', 'scripts/build-web.js'],
    make: () => node(['scripts/build-web.js']),
  });

/** Ends the script when set-up fails. The step has already said why. @param {unknown} error @returns {never} */
export function giveUp(error) {
  if (error instanceof Error && 'code' in error) console.error(error);
  process.exit(1);
}
