// Bundles the server's TypeScript into dist/server. Packages stay outside the bundle.
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { ROOT } from './steps.js';

const outdir = join(ROOT, 'dist', 'server');
rmSync(outdir, { recursive: true, force: true });
await build({
  absWorkingDir: ROOT,
  entryPoints: { cli: 'server/cli.ts', utf8Worker: 'server/platform/utf8Worker.js' },
  outdir,
  bundle: true,
  splitting: true,
  packages: 'external',
  platform: 'node',
  format: 'esm',
  target: 'node20',
  logLevel: 'warning',
});
