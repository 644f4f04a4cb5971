// Installs the package in an empty folder and ranks London with its demo. `--git` installs from the last commit, not from a tarball.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { npm, ROOT } from './steps.js';

const folder = mkdtempSync(join(tmpdir(), 'rental-search-package-'));

async function pack() {
  await npm(['pack', '--pack-destination', folder]);
  return join(folder, readdirSync(folder)[0]);
}

/** @param {import('node:stream').Readable} output */
async function addressFrom(output) {
  for await (const line of createInterface(output)) {
    const address = /is ready at (\S+)/.exec(line)?.[1];
    if (address) return address;
  }
  throw new Error('The demo stopped before it was ready');
}

/** @param {string} origin */
async function useDemo(origin) {
  /** @type {(path: string, init?: RequestInit) => Promise<any>} */
  const read = async (path, init) => (await fetch(origin + path, init)).json();
  const script = /src="(\/app\/[^"]+\.js)"/.exec(await (await fetch(origin)).text())?.[1];
  assert.ok(script && (await fetch(origin + script)).ok, 'The web app is served');
  const [{ email, password }] = (await read('/about')).sampleAccounts;
  const signIn = {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email, password }),
  };
  const headers = { authorization: `Bearer ${(await read('/auth/email', signIn)).token}` };
  const [search] = (await read('/searches', { headers })).items;
  const results = await read(`/searches/${search.id}/results`, { headers });
  assert.ok(results.total > 100, 'The sample search ranks London');
  assert.ok((await fetch(origin + results.items[0].property.photos[0].url)).ok, 'Sample pictures are served');
}

try {
  const source = process.argv.includes('--git') ? `git+${pathToFileURL(ROOT)}` : await pack();
  writeFileSync(join(folder, 'package.json'), '{"private": true}');
  await npm(['install', '--prefer-offline', '--no-audit', '--no-fund', source], { cwd: folder });
  assert.ok(!existsSync(join(folder, 'node_modules', 'expo')), 'The mobile toolchain is not installed');
  const demo = spawn(join(folder, 'node_modules', '.bin', 'rental-search'), ['demo'], {
    cwd: folder,
    env: { PATH: process.env.PATH, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(demo, 'exit');
  try {
    await useDemo(await addressFrom(demo.stdout));
  } finally {
    demo.kill();
  }
  assert.deepEqual(await exited, [0, null], 'The demo stops cleanly');
} finally {
  rmSync(folder, { recursive: true, force: true });
}
