// `npm test [-- NAME…]`: sets up, then runs every check, or those named.
import { mkdtempSync, rmSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';
import { ensurePrograms } from './programs.js';
import { ensurePackages, ensureServer, ensureWebApp, giveUp } from './setup.js';
import { node, ROOT, say, step } from './steps.js';

const MOBILE = join(ROOT, 'mobile');
const env = { NO_COLOR: '1', FORCE_COLOR: undefined, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** @type {(script: string, args: string[], cwd?: string) => Promise<string>} */
const tool = (script, args, cwd) => node([join(ROOT, 'node_modules', script), ...args], { cwd, env });

async function exportNativeBundles() {
  const folder = mkdtempSync(join(tmpdir(), 'rental-search-bundles-'));
  const args = ['export', '-p', 'ios', '-p', 'android', '--no-bytecode', '--output-dir', folder];
  // Metro would leave a core idle, which on a small machine is half of them.
  args.push('--max-workers', String(Math.min(4, availableParallelism())));
  return tool('expo/bin/cli', args, MOBILE).finally(() => rmSync(folder, { recursive: true, force: true }));
}

/** @type {Record<string, {title: string, run: () => Promise<string>}>} */
const CHECKS = {
  lint: {
    title: 'Lint and formatting',
    run: () =>
      tool('eslint/bin/eslint.js', ['--max-warnings=0']).then(() =>
        tool('prettier/bin/prettier.cjs', ['--check', '.']),
      ),
  },
  types: {
    title: 'Types',
    run: () => tool('typescript/bin/tsc', []).then(() => tool('typescript/bin/tsc', ['-p', 'mobile'])),
  },
  server: { title: 'Domain and server tests', run: () => tool('vitest/vitest.mjs', ['run']) },
  app: { title: 'App tests on the iOS and Android presets', run: () => tool('jest/bin/jest.js', [], MOBILE) },
  bundles: { title: 'iOS and Android bundle exports', run: exportNativeBundles },
  browser: {
    title: 'Browser tests',
    run: () => tool('vitest/vitest.mjs', ['run', '-c', 'vitest.e2e.config.ts']),
  },
  package: {
    title: 'The packed tarball, started in an empty folder',
    run: () => node(['scripts/check-package.js']),
  },
};

/** Checks in one group run side by side. The test runners use every core themselves. */
const GROUPS = [['lint', 'types', 'package'], ['server'], ['app'], ['bundles'], ['browser']];

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(CHECKS);
if (!chosen.every((name) => name in CHECKS)) {
  say(`Choose from: ${Object.keys(CHECKS).join(', ')}`);
  process.exit(1);
}
await Promise.all([
  ensurePrograms(),
  ensurePackages().then(() => Promise.all([ensureServer(), ensureWebApp()])),
]).catch(giveUp);

/** @type {string[]} */
const failed = [];
for (const group of GROUPS) {
  const checks = group
    .filter((name) => chosen.includes(name))
    .map(async (name) => {
      const output = await step(CHECKS[name].title, CHECKS[name].run).catch(() => void failed.push(name));
      for (const [line] of output?.matchAll(/^\s*(Test Files|Tests:?|Test Suites:|Skipped) .*$/gm) ?? [])
        console.log(line);
    });
  await Promise.all(checks);
}
if (failed.length > 0) say(`Run the failed checks again with: npm test -- ${failed.join(' ')}`);
console.log(`Checks: ${chosen.length - failed.length} passed, ${failed.length} failed`);
process.exit(failed.length > 0 ? 1 : 0);
