import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { Command } from 'commander';
import { expect, it, onTestFinished, vi } from 'vitest';
import { addPlacesCommands } from './commands';
import { downloadPlaces } from './download';
import { codePointZip, geonamesZip, osmFile } from './testing/files';
import { placeFolders } from './testing/folders';

const EXTRACT = '/europe/united-kingdom/england/cornwall-latest.osm.pbf';
const PUBLISHED = 'Mon, 04 Jan 2027 10:00:00 GMT';
const FILES: Record<string, Buffer> = {
  '/postcodes': codePointZip([['TR1 9AA', 182_500, 44_800]]),
  '/names': geonamesZip([['Testwick', 50.3, -5.2, 'P.PPL']]),
  [EXTRACT]: osmFile({
    nodes: [{ id: 1, lat: 50.26, lon: -5.05, tags: { amenity: 'school', name: 'Hill School' } }],
  }),
};

type Fault = (response: ServerResponse, bytes: Buffer) => void;

/** A stand-in for all three publishers. */
async function publishers() {
  const faults = new Map<string, Fault>();
  const server = createServer(({ url = '', headers }, response) => {
    const fault = faults.get(url);
    if (fault) fault(response, FILES[url]);
    else if (url === '/moved') response.writeHead(302, { location: '/postcodes' }).end();
    else if (!FILES[url]) response.writeHead(404).end();
    else if (headers['if-modified-since'] === PUBLISHED) response.writeHead(304).end();
    else response.setHeader('last-modified', PUBLISHED).end(FILES[url]);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const folders = placeFolders();
  const options = {
    dir: folders.PLACES_DIR,
    region: 'Cornwall',
    codepointUrl: `${origin}/moved`,
    geonamesUrl: `${origin}/names`,
    osmUrl: origin,
  };
  const run = async (changes = {}): Promise<string> => {
    const lines: string[] = [];
    await downloadPlaces({ ...options, ...changes }, (line) => lines.push(line)).catch((error) =>
      lines.push(`Error: ${error.message}`),
    );
    return lines.join('\n');
  };
  return { faults, folders, options, run };
}

it('downloads files that the server then imports, and skips them while they are current', async () => {
  const { folders, options, run } = await publishers();
  const log = vi.spyOn(console, 'log').mockReturnValue();
  onTestFinished(() => log.mockRestore());
  const program = new Command();
  addPlacesCommands(program);
  const { dir, codepointUrl, geonamesUrl, osmUrl } = options;
  await program.parseAsync(
    [
      'places',
      'download',
      '--region',
      'cornwall',
      '--dir',
      dir,
      '--codepoint-url',
      codepointUrl,
      '--geonames-url',
      geonamesUrl,
      '--osm-url',
      osmUrl,
    ],
    { from: 'user' },
  );
  expect(log).toHaveBeenLastCalledWith(expect.stringContaining(`PLACES_DIR=${dir}`));
  const { places } = await folders.start();
  expect(places.locatePostcode('TR1 9AA')).not.toBeNull();
  expect(places.surroundingsOf({ lat: 50.26, lon: -5.05 }).facilities[0].name).toBe('Hill School');
  expect((await run()).match(/Already up to date/g)).toHaveLength(3);

  folders.put({ 'GB.zip': 'damaged on disk' });
  await run();
  expect(readFileSync(join(dir, 'GB.zip'))).toEqual(FILES['/names']);
});

it.each<[string, Fault, RegExp, object?]>([
  [
    'breaks off',
    (response, bytes) =>
      response
        .setHeader('content-length', bytes.length)
        .write(bytes.subarray(0, 20), () => response.destroy()),
    /broke part-way/,
  ],
  ['stalls', (response) => response.write('PK'), /stopped sending/, { stallMs: 300 }],
  ['is a web page', (response) => response.end('<html>Sign in</html>'), /not a complete zip/],
  ['is refused', (response) => response.writeHead(503).end(), /answered 503/],
])('keeps the earlier file when a download %s', async (_, fault, reason, changes) => {
  const { faults, folders, run } = await publishers();
  await run();
  faults.set('/names', fault);
  const said = await run(changes);
  expect(said).toMatch(reason);
  expect(said).toMatch(/Error: Not downloaded: .*GB.zip/);
  expect(readdirSync(folders.PLACES_DIR).sort()).toEqual(['GB.zip', 'codepo_gb.zip', 'cornwall.osm.pbf']);
  expect(readFileSync(join(folders.PLACES_DIR, 'GB.zip'))).toEqual(FILES['/names']);
});

it('refuses a cut extract, an unknown region and a region that is no name', async () => {
  const { faults, folders, run } = await publishers();
  faults.set(EXTRACT, (response, bytes) => response.end(bytes.subarray(0, -9)));
  expect(await run()).toContain('cut short');
  expect(await run({ region: 'atlantis' })).toContain('answered 404');
  expect(await run({ region: '../x' })).toContain('Name a region');
  expect(await run({ region: 'none' })).not.toContain('Error');
  expect(readdirSync(folders.PLACES_DIR).sort()).toEqual(['GB.zip', 'codepo_gb.zip']);
});
