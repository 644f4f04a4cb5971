import { MAX_PHOTO_PIXELS } from '#domain/listings/photos';
import { invalid, Refusal } from '../../platform/refusal';

const LONGEST_SIDE = { full: 1600, thumb: 720 };
const FORMATS = new Set(['jpeg', 'png', 'webp', 'gif', 'heif', 'tiff']);

const unreadable = (): never => {
  throw invalid('file', "We can't read that as a photo. Send a JPEG, PNG or WebP");
};

/** Upright JPEGs in two sizes. Encoding afresh drops all metadata, the place where it was taken included. */
export async function resizePhoto(bytes: Buffer): Promise<Record<'full' | 'thumb', Buffer>> {
  const { default: sharp } = await import('sharp');
  if (bytes.length === 0) unreadable();
  const { format, width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(unreadable);
  if (!FORMATS.has(format)) unreadable();
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new Refusal(413, 'too_large', `A photo can have up to ${MAX_PHOTO_PIXELS / 1e6} million pixels`);
  }
  const shrink = (source: Buffer, side: number): Promise<Buffer> =>
    sharp(source, { limitInputPixels: MAX_PHOTO_PIXELS, failOn: 'error' })
      .rotate()
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 80 })
      .toBuffer()
      .catch(unreadable);
  const full = await shrink(bytes, LONGEST_SIDE.full);
  return { full, thumb: await shrink(full, LONGEST_SIDE.thumb) };
}
