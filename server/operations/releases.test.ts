import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { extract } from 'tar';
import { describe, expect, onTestFinished, test } from 'vitest';
import { buildService } from '../app';
import { createApiClient, succeeded } from '../platform/apiClient';
import { httpTransport } from '../platform/httpTransport';
import { loadSettings, type Environment } from '../platform/settings';
import { startPostgres } from '../testing/postgres';
import { tempFolder } from '../testing/process';
import { restoreBackup } from './restore';

// Never remake or edit a stored release: a failure here means that a migration is missing or loses something.
const RELEASES = join(import.meta.dirname, 'releases');

async function expectWhole(release: string, env: Environment) {
  const { email, password, searchId, requestId, itemId, privatePhotos, leaseId } = JSON.parse(
    readFileSync(join(RELEASES, release, 'keys.json'), 'utf8'),
  );
  const { app } = await buildService({ env: { ...env, PUSH: 'off', PAYMENTS: 'test' } });
  try {
    const transport = httpTransport(await app.listen({ host: '127.0.0.1', port: 0 }));
    const { token } = succeeded(
      await createApiClient(transport).send('POST', '/auth/email', { email, password }),
    );
    const read = async (url: string) => succeeded(await createApiClient(transport, token).send('GET', url));
    const [search, request] = [`/searches/${searchId}`, `/concierge/requests/${requestId}`];

    expect(await read(search)).toMatchObject({
      city: 'London',
      rentMax: 2000,
      commuters: [{ destAddress: 'tribe-secret', maxMinutes: 45 }],
    });
    expect(
      (await read(`${search}/results?sort=rent`)).items.map(({ property }: any) => property.rentPcm),
    ).toEqual([1795, 1796, 1797, 1798, 1799, 1800]);
    expect((await read(`${search}/tribe`)).members).toHaveLength(3);
    expect(await read(`${search}/shortlist/${itemId}`)).toMatchObject({
      averageStars: 5,
      commentCount: 2,
      ratings: [{ comment: 'tribe-secret' }],
    });
    expect(JSON.stringify(await read(`${search}/viewings`))).toContain('tribe-secret');
    for (const url of privatePhotos) expect(await read(url)).not.toBe('');
    expect(await read(request)).toMatchObject({
      status: 'active',
      amountPence: 89_900,
      paymentRef: expect.any(String),
    });
    for (const part of ['messages', 'offers', 'lease-reviews', 'move-in', `lease-documents/${leaseId}`]) {
      expect(JSON.stringify(await read(`${request}/${part}`))).toContain('request-secret');
    }
  } finally {
    await app.close();
  }
}

describe.each(readdirSync(RELEASES))('what release %s stored', (release) => {
  function newFolder() {
    const folder = tempFolder();
    onTestFinished(() => rmSync(folder, { recursive: true }));
    return folder;
  }

  test('opens from its data folder', async () => {
    const DATA_DIR = newFolder();
    await extract({ file: join(RELEASES, release, 'data-folder.tar.br'), cwd: DATA_DIR, brotli: true });
    await expectWhole(release, { DATA_DIR });
  });

  test('opens on PostgreSQL from its backup', async () => {
    const postgres = await startPostgres();
    onTestFinished(postgres.stop);
    const env = { DATA_DIR: newFolder(), DATABASE_URL: await postgres.createDatabase() };
    await restoreBackup(join(RELEASES, release, 'backup.tar.gz'), loadSettings(env, false));
    await expectWhole(release, env);
  });
});
