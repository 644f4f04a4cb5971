// Builds the web app into dist/web, with Brotli copies for the server to send.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { brotliCompress, constants } from 'node:zlib';

const root = fileURLToPath(new URL('..', import.meta.url));
const mobile = path.join(root, 'mobile');
const target = path.join(root, 'dist', 'web');
const draft = path.join(mobile, 'dist', 'web');

const WORKER = 'service-worker.js';
const COMPRESSIBLE = /\.(js|css|html|ttf|svg|ico)$/;

function exportApp() {
  const expo = createRequire(path.join(mobile, 'package.json')).resolve('expo/bin/cli');
  const { status } = spawnSync(
    process.execPath,
    [expo, 'export', '--platform', 'web', '--output-dir', draft],
    {
      cwd: mobile,
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {
        ...process.env,
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        WEB_BASE_URL: '/app',
      },
    },
  );
  if (status !== 0) throw new Error('The web app did not build');
}

/** @returns {Promise<string[]>} paths within the build, as they appear in URLs */
async function builtFiles() {
  const entries = await readdir(draft, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(draft, path.join(entry.parentPath, entry.name)).replaceAll(path.sep, '/'))
    .sort();
}

/** @param {string[]} all */
async function fillServiceWorker(all) {
  const files = all.filter((file) => file.includes('/'));
  const page = await readFile(path.join(draft, 'index.html'));
  const version = createHash('sha256').update(page).update(files.join()).digest('hex').slice(0, 16);
  const source = await readFile(path.join(draft, WORKER), 'utf8');
  const filled = source.replace(
    /^const BUILD = .*$/m,
    () => `const BUILD = ${JSON.stringify({ version, files })};`,
  );
  await writeFile(path.join(draft, WORKER), filled);
}

/** @param {string} file */
async function compress(file) {
  const source = await readFile(path.join(draft, file));
  const quality = Number(process.env.BROTLI_QUALITY ?? constants.BROTLI_MAX_QUALITY);
  const packed = await promisify(brotliCompress)(source, {
    params: { [constants.BROTLI_PARAM_QUALITY]: quality },
  });
  await writeFile(path.join(draft, `${file}.br`), packed);
}

await rm(draft, { recursive: true, force: true });
exportApp();
await rm(path.join(draft, 'metadata.json'), { force: true });
const files = await builtFiles();
await fillServiceWorker(files);
await Promise.all(files.filter((file) => COMPRESSIBLE.test(file)).map(compress));

// Moved into place last, so that a failed build never leaves half an app to be served.
await rm(target, { recursive: true, force: true });
await mkdir(path.dirname(target), { recursive: true });
await rename(draft, target);
console.log(`Built the web app into ${path.relative(root, target)}`);
