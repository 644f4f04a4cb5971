import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../../testing/server';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const canvas = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

test('a photo is turned upright, resized, and loses where it was taken', async () => {
  const agent = await server.signUp('agent');
  const original = await canvas(3200, 2400)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 32/1 23/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect((await sharp(original).metadata()).exif).toBeDefined();
  const { body: photo } = await agent.upload('/photos', original);
  const full = await sharp((await agent.send('GET', photo.url)).bytes).metadata();
  const thumb = await sharp((await agent.send('GET', photo.thumbUrl)).bytes).metadata();
  expect([full.width, full.height, full.exif]).toEqual([1200, 1600, undefined]);
  expect([thumb.width, thumb.height, thumb.exif]).toEqual([540, 720, undefined]);
});

test('until it is attached, only its uploader can open it', async () => {
  const [owner, other] = [await server.signUp(), await server.signUp()];
  const { url } = await server.uploadPhoto(owner);
  const statuses = await Promise.all(
    [owner, other, server.anonymous].map(async (who) => (await who.send('GET', url)).status),
  );
  expect(statuses).toEqual([200, 403, 401]);
});

test('what is not a photo is refused, with the cause', async () => {
  const person = await server.signUp();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const bytes of ['', 'hello', svg]) {
    const { status, body } = await person.upload('/photos', Buffer.from(bytes));
    expect([status, body.error.fields.file]).toEqual([
      400,
      expect.stringContaining("can't read that as a photo"),
    ]);
  }
  expect((await person.send('POST', '/photos', {})).body.error.fields.file).toContain('multipart field');
});

test.each([
  [12_000, 12_000, false, 'A photo can have up to 110 million pixels'],
  [30_001, 16, false, "A photo's side can be up to 30,000 pixels"],
  [9000, 9000, true, 'A photo in this format can have up to 73 million pixels'],
])(
  'a photo of %i by %i is refused from its header (progressive: %s)',
  async (width, height, progressive, message) => {
    const jpeg = await canvas(16, 16).jpeg({ progressive, chromaSubsampling: '4:4:4' }).toBuffer();
    const frame = jpeg.indexOf(Buffer.from([0xff, progressive ? 0xc2 : 0xc0]));
    jpeg.writeUInt16BE(height, frame + 5);
    jpeg.writeUInt16BE(width, frame + 7);
    const { status, body } = await (await server.signUp()).upload('/photos', jpeg);
    expect([status, body.error.message]).toEqual([413, message]);
  },
);

test('photos of every kind sent at once are each answered with their own picture', async () => {
  const person = await server.signUp();
  const formats = ['jpeg', 'png', 'webp', 'gif', 'tiff', 'avif'] as const;
  const widths = await Promise.all(
    formats.map(async (format, index) => {
      const { body } = await person.upload(
        '/photos',
        await canvas(20 + index, 20)
          .toFormat(format)
          .toBuffer(),
      );
      return (await sharp((await person.send('GET', body.url)).bytes).metadata()).width;
    }),
  );
  expect(widths).toEqual([20, 21, 22, 23, 24, 25]);
});
