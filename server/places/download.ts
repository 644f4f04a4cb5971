import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, open, rename, rm, stat, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { OperatorError } from '../platform/refusal';
import { VERSION } from '../platform/version';
import { isCodePointFile } from './import/codePoint';
import { isGeonamesFile } from './import/geonames';
import { listFrames, readBlock } from './import/osm/blocks';
import { BadFile, progressTo } from './import/source';
import { withZip, type ZipEntry } from './import/zip';

export interface DownloadOptions {
  dir: string;
  /** `great-britain`, a nation, an English county as Geofabrik names it, or `none`. */
  region: string;
  codepointUrl: string;
  geonamesUrl: string;
  osmUrl: string;
  /** How long a download may go without a byte. */
  stallMs?: number;
}

interface Wanted {
  name: string;
  url: string;
  /** Reads the whole file, and throws if any of it is damaged. */
  check(path: string): Promise<void>;
}

const STALL_MS = 60_000;

const checkZip = (isOurs: (entry: ZipEntry) => boolean) => (path: string) =>
  withZip(path, async (entries) => {
    if (!entries.some(isOurs)) throw new BadFile('it does not hold the expected files');
    for (const entry of entries.filter(isOurs)) await entry.read();
  });

async function checkPbf(path: string): Promise<void> {
  const file = await open(path);
  try {
    for (const frame of await listFrames(file)) await readBlock(file, frame);
  } finally {
    await file.close();
  }
}

function osmExtract({ region, osmUrl }: DownloadOptions): Wanted[] {
  const slug = region.trim().toLowerCase().replace(/\s+/g, '-');
  if (slug === 'none') return [];
  if (!/^[a-z]+(-[a-z]+)*$/.test(slug))
    throw new OperatorError(
      'Name a region such as greater-london, wales, scotland or great-britain, or none.',
    );
  const county = slug === 'london' ? 'greater-london' : slug;
  const parent =
    slug === 'great-britain'
      ? ''
      : ['england', 'wales', 'scotland'].includes(slug)
        ? '/united-kingdom'
        : '/united-kingdom/england';
  const url = `${osmUrl.replace(/\/$/, '')}/europe${parent}/${county}-latest.osm.pbf`;
  return [{ name: `${county}.osm.pbf`, url, check: checkPbf }];
}

const megabytes = (bytes: number): string => `${(bytes / 1e6).toFixed(1)} MB`;

/** The file takes its real name only once it is whole and has been checked. */
async function download(
  { name, url, check }: Wanted,
  { dir, stallMs = STALL_MS }: DownloadOptions,
  announce: (line: string) => void,
): Promise<void> {
  const path = join(dir, name);
  const draft = join(dir, `.${name}.${randomUUID()}.part`);
  const stalled = new AbortController();
  const watchdog = setTimeout(() => stalled.abort(new Error('the server stopped sending')), stallMs);
  try {
    const earlier = await stat(path).catch(() => null);
    const intact =
      earlier &&
      (await check(path).then(
        () => true,
        () => false,
      ));
    watchdog.refresh();
    const response = await fetch(url, {
      signal: stalled.signal,
      headers: {
        'user-agent': `rental-search/${VERSION}`,
        ...(intact && { 'if-modified-since': earlier.mtime.toUTCString() }),
      },
    });
    if (response.status === 304) return announce('  Already up to date');
    if (response.status !== 200 || !response.body) throw new Error(`the server answered ${response.status}`);
    const total = Number(response.headers.get('content-length'));
    const progress = progressTo(announce);
    let received = 0;
    await pipeline(
      response.body,
      async function* (chunks) {
        for await (const chunk of chunks) {
          watchdog.refresh();
          received += chunk.length;
          if (total) progress(received / total);
          yield chunk;
        }
      },
      createWriteStream(draft, { flush: true }),
    );
    await check(draft);
    const published = new Date(response.headers.get('last-modified') ?? '');
    if (published.getTime() > 0) await utimes(draft, published, published);
    await rename(draft, path);
    announce(`  ${megabytes(received)} saved`);
  } finally {
    clearTimeout(watchdog);
    await rm(draft, { force: true });
  }
}

function reasonFor(error: Error): string {
  const cause = error.cause as NodeJS.ErrnoException | undefined;
  if (error.message === 'terminated') return 'the connection broke part-way';
  return cause ? `the server can't be reached (${cause.code ?? cause.message})` : error.message;
}

/** Gets every file that it can, and then fails if any is missing. */
export async function downloadPlaces(
  options: DownloadOptions,
  announce: (line: string) => void,
): Promise<void> {
  const wanted: Wanted[] = [
    { name: 'codepo_gb.zip', url: options.codepointUrl, check: checkZip(isCodePointFile) },
    { name: 'GB.zip', url: options.geonamesUrl, check: checkZip(isGeonamesFile) },
    ...osmExtract(options),
  ];
  await mkdir(options.dir, { recursive: true }).catch(({ code }: NodeJS.ErrnoException) => {
    throw new OperatorError(`Can't make the folder ${options.dir} (${code}).`);
  });
  const failed: string[] = [];
  for (const file of wanted) {
    announce(`Downloading ${file.name} from ${file.url}`);
    await download(file, options, announce).catch((error: Error) => {
      announce(`  Failed: ${reasonFor(error)}`);
      failed.push(file.name);
    });
  }
  if (failed.length > 0)
    throw new OperatorError(
      `Not downloaded: ${failed.join(', ')}. Any earlier copy is untouched. Run this again to retry.`,
    );
  announce(`Start or restart the server with PLACES_DIR=${options.dir} to import these files.`);
}
