import { buffer } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';
import yauzl from 'yauzl';
import { BadFile } from './source';

export interface ZipEntry {
  name: string;
  read(): Promise<Buffer>;
}

/** Several times the largest file in either publisher's archive. */
const MAX_ENTRY_BYTES = 200 * 2 ** 20;

export async function withZip<T>(path: string, use: (entries: ZipEntry[]) => Promise<T>): Promise<T> {
  const zip = await yauzl.openPromise(path, { autoClose: false }).catch(() => {
    throw new BadFile('it is not a complete zip file');
  });
  try {
    const entries: ZipEntry[] = [];
    for await (const entry of zip.eachEntry()) {
      const name = entry.fileName;
      if (name.startsWith('__MACOSX/')) continue;
      const read = async (): Promise<Buffer> => {
        if (entry.uncompressedSize > MAX_ENTRY_BYTES) throw new BadFile(`${name} in it is too large`);
        const bytes = await zip
          .openReadStreamPromise(entry)
          .then(buffer)
          .catch(() => null);
        if (!bytes || crc32(bytes) !== entry.crc32) throw new BadFile(`${name} in it is damaged`);
        return bytes;
      };
      entries.push({ name, read });
    }
    return await use(entries);
  } finally {
    zip.close();
  }
}
