// Stores a small data set as this release writes it, for every later release to open. Run it once, when releasing:
// npx tsx scripts/store-release.ts
import { createWriteStream, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { brotliCompressSync, constants } from 'node:zlib';
import { create } from 'tar';
import { buildService } from '../server/app';
import { makeBackup } from '../server/operations/backup';
import { packagePath } from '../server/platform/paths';
import { VERSION } from '../server/platform/version';
import { tempFolder } from '../server/testing/process';
import { scenesAt } from '../server/testing/scenes';
import { buildWorld } from '../server/testing/world';

const target = packagePath('server', 'operations', 'releases', VERSION);
mkdirSync(target, { recursive: true });
const DATA_DIR = tempFolder();
const { app, context, adminToken } = await buildService({ env: { DATA_DIR, PAYMENTS: 'test', PUSH: 'off' } });
const world = await buildWorld(scenesAt(await app.listen({ host: '127.0.0.1', port: 0 }), adminToken));
rmSync(join(DATA_DIR, 'secrets'), { recursive: true });
await pipeline(await makeBackup(context.db, DATA_DIR), createWriteStream(join(target, 'backup.tar.gz')));
await app.close();

const folder = await create({ cwd: DATA_DIR, portable: true }, ['database', 'uploads']).concat();
const params = {
  [constants.BROTLI_PARAM_LGWIN]: constants.BROTLI_MAX_WINDOW_BITS,
  [constants.BROTLI_PARAM_QUALITY]: 9,
};
writeFileSync(join(target, 'data-folder.tar.br'), brotliCompressSync(folder, { params }));
const { email, password } = world.cast.owner;
const { searchId, requestId, privatePhotos, lease } = world;
const keys = {
  email,
  password,
  searchId,
  requestId,
  itemId: world.items[0],
  privatePhotos,
  leaseId: lease.id,
};
writeFileSync(join(target, 'keys.json'), `${JSON.stringify(keys, null, 2)}\n`);
rmSync(DATA_DIR, { recursive: true });
