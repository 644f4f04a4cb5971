import type { FileHandle } from 'node:fs/promises';
import { promisify } from 'node:util';
import { inflate } from 'node:zlib';
import { PbfReader } from 'pbf';
import { BadFile } from '../source';

/** Where one compressed block lies in an `.osm.pbf` file. */
export interface Frame {
  type: string;
  start: number;
  size: number;
}

/** The format's own limits. */
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOCK_BYTES = 32 * 2 ** 20;
const KNOWN_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];

const NOT_PBF = 'it is not an OpenStreetMap PBF file, or is damaged';
const inflateBlock = promisify(inflate);

async function bytesAt(file: FileHandle, start: number, size: number): Promise<Buffer> {
  const { buffer, bytesRead } = await file.read(Buffer.allocUnsafe(size), 0, size, start);
  if (bytesRead < size) throw new BadFile('it is cut short');
  return buffer;
}

export async function readBlock(file: FileHandle, { start, size }: Frame): Promise<Uint8Array> {
  const blob = new PbfReader(await bytesAt(file, start, size)).readFields<{
    raw?: Uint8Array;
    zlib?: Uint8Array;
  }>((field, found, pbf) => {
    if (field === 1) found.raw = pbf.readBytes();
    else if (field === 3) found.zlib = pbf.readBytes();
  }, {});
  if (blob.raw) return blob.raw;
  if (!blob.zlib) throw new BadFile('it is compressed with something other than zlib');
  return inflateBlock(blob.zlib, { maxOutputLength: MAX_BLOCK_BYTES, chunkSize: 256 * 1024 }).catch(() => {
    throw new BadFile(NOT_PBF);
  });
}

async function readFrame(file: FileHandle, at: number): Promise<Frame> {
  const headerSize = (await bytesAt(file, at, 4)).readUInt32BE();
  if (headerSize === 0 || headerSize > MAX_HEADER_BYTES) throw new BadFile(NOT_PBF);
  const frame = new PbfReader(await bytesAt(file, at + 4, headerSize)).readFields(
    (field, found, pbf) => {
      if (field === 1) found.type = pbf.readString();
      else if (field === 3) found.size = pbf.readVarint();
    },
    { type: '', start: at + 4 + headerSize, size: 0 },
  );
  if (frame.size > MAX_BLOCK_BYTES) throw new BadFile(NOT_PBF);
  return frame;
}

/** Lists the data blocks, and so checks that the file is whole, without inflating them. */
export async function listFrames(file: FileHandle): Promise<Frame[]> {
  const { size } = await file.stat();
  const frames: Frame[] = [];
  for (let at = 0; at < size;) {
    const frame = await readFrame(file, at);
    frames.push(frame);
    at = frame.start + frame.size;
    if (at > size) throw new BadFile('it is cut short');
  }
  if (frames[0]?.type !== 'OSMHeader') throw new BadFile(NOT_PBF);
  new PbfReader(await readBlock(file, frames[0])).readFields((field, _, pbf) => {
    const feature = field === 4 && pbf.readString();
    if (feature && !KNOWN_FEATURES.includes(feature))
      throw new BadFile(`it needs ${feature}, which can't be read`);
  }, null);
  return frames.filter(({ type }) => type === 'OSMData');
}
