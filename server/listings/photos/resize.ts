import pLimit from 'p-limit';
import sharp, { type Metadata } from 'sharp';
import { MAX_PHOTO_PIXELS } from '#domain/listings/photos';
import { grouped } from '#domain/words';
import { invalid, tooLarge } from '../../platform/refusal';

const LONGEST_SIDE = { full: 1600, thumb: 720 };
/** Shrinking holds hundreds of rows at once, so a thin strip can cost gigabytes with few pixels. */
const MAX_SIDE = 30_000;
/** What the largest allowed photo takes as an interlaced PNG, or a 73-megapixel one as the costliest usual JPEG. */
const MAX_DECODED_BYTES = 4 * MAX_PHOTO_PIXELS;
/** A phone's usual photo is no longer than this. */
const ORDINARY_SIDE = 4096;

/** Large photos queue apart, so that they hold up nobody else's. The two leave one of Node's four threads free. */
const queues = { ordinary: pLimit(2), large: pLimit(1) };

// Each upload is read once, and even measuring an SVG file means parsing all of it.
sharp.cache(false);
sharp.block({ operation: ['VipsForeignLoadSvgFile'] });

const unreadable = (): never => {
  throw invalid('file', "We can't read that as a photo. Send a JPEG, PNG or WebP");
};

/** The memory that a pixel takes where the picture must be decoded whole. The usual kinds shrink as they are read. */
function heldBytesAPixel({ format, isProgressive, channels, depth, chromaSubsampling }: Metadata): number {
  switch (format) {
    case 'jpeg':
      return isProgressive ? channels * (chromaSubsampling === '4:2:0' ? 1 : 2) : 0;
    case 'png':
      return isProgressive ? channels * (depth === 'uchar' ? 1 : 2) : 0;
    case 'webp':
      return 0;
    case 'gif':
    case 'heif':
    case 'tiff':
      return 16;
    default:
      return unreadable();
  }
}

function checkSize(photo: Metadata): void {
  const { width, height } = photo;
  const maxPixels = Math.min(MAX_PHOTO_PIXELS, MAX_DECODED_BYTES / heldBytesAPixel(photo));
  if (width * height > maxPixels) {
    const subject = maxPixels < MAX_PHOTO_PIXELS ? 'A photo in this format' : 'A photo';
    throw tooLarge(`${subject} can have up to ${Math.floor(maxPixels / 1e6)} million pixels`);
  }
  if (Math.max(width, height) > MAX_SIDE)
    throw tooLarge(`A photo's side can be up to ${grouped(MAX_SIDE)} pixels`);
}

const shrink = (source: string | Buffer, side: number): Promise<Buffer> =>
  sharp(source, { limitInputPixels: MAX_PHOTO_PIXELS, failOn: 'error' })
    .rotate()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer()
    .catch(unreadable);

/** Upright JPEGs in two sizes. Encoding afresh drops all metadata, the place where it was taken included. */
export async function resizePhoto(path: string): Promise<Record<'full' | 'thumb', Buffer>> {
  const photo = await sharp(path, { limitInputPixels: false }).metadata().catch(unreadable);
  checkSize(photo);
  const inTurn = Math.max(photo.width, photo.height) > ORDINARY_SIDE ? queues.large : queues.ordinary;
  return inTurn(async () => {
    const full = await shrink(path, LONGEST_SIDE.full);
    return { full, thumb: await shrink(full, LONGEST_SIDE.thumb) };
  });
}
