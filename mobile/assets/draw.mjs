// Draws the app's icons into this folder: `node mobile/assets/draw.mjs`.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const [NAVY, OCEAN, GOLD, LIGHT_GOLD] = ['#0E2538', '#28679E', '#D4AF37', '#F0D879'];

const person = (x, y, size) =>
  `<circle cx="${x}" cy="${y}" r="${size}"/>
   <path d="M${x - 1.45 * size} 80V${y + 2.9 * size}a${1.45 * size} ${1.45 * size} 0 0 1 ${2.9 * size} 0V80z"/>`;

/** Three people under one roof, in a square of 100. */
const mark = (roof, people) => `
  <path d="M10 45 50 11l40 34M19 38v49h62V38" fill="none" stroke="${roof}" stroke-width="6"
    stroke-linecap="round" stroke-linejoin="round"/>
  <g fill="${people}">${person(33.5, 59, 4.6)}${person(50, 48, 5.8)}${person(66.5, 59, 4.6)}</g>`;

const GRADIENTS = `<defs>
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${NAVY}"/><stop offset="1" stop-color="${OCEAN}"/></linearGradient>
  <linearGradient id="gold" x2="1" y2="0"><stop stop-color="${GOLD}"/><stop offset="1" stop-color="${LIGHT_GOLD}"/></linearGradient>
</defs>`;

async function draw(name, pixels, { scale = 1, sky = false, plain = false }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">
    ${GRADIENTS}${sky ? '<rect width="100" height="100" fill="url(#sky)"/>' : ''}
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${mark(plain ? '#fff' : 'url(#gold)', '#fff')}</g>
  </svg>`;
  const image = sharp(Buffer.from(svg));
  // The App Store refuses an icon that has an alpha channel.
  await (sky ? image.removeAlpha() : image)
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(name, import.meta.url)));
}

await draw('icon.png', 1024, { scale: 0.72, sky: true });
await draw('favicon.png', 48, { scale: 0.9, sky: true });
// Android crops the launcher icon and the splash image to a circle.
await draw('launcher.png', 1024, { scale: 0.52 });
await draw('notification.png', 96, { plain: true });
await draw('mark.png', 216, {});
