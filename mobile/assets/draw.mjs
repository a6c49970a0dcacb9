// Draws the app's icons. Run `node mobile/assets/draw.mjs` after changing the mark or its colours.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const TEAL = '#0D7377';
const AMBER = '#FFB84D';

// A mortarboard cut out of a speech bubble, with a notice's dot, in a 100 by 100 box.
const mark = (scale, dot = AMBER) => `
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <mask id="cut">
      <rect width="100" height="100" fill="white"/>
      <path d="M48 29 74 41 48 53 22 41Z M33 50 48 57 63 50V58Q48 69 33 58Z"/>
      <circle cx="82" cy="20" r="15"/>
    </mask>
    <path mask="url(#cut)" fill="white"
      d="M28 16H68A20 20 0 0 1 88 36V58A20 20 0 0 1 68 78H40L22 92V77A20 20 0 0 1 8 58V36A20 20 0 0 1 28 16Z"/>
    <circle cx="82" cy="20" r="11" fill="${dot}"/>
  </g>`;
const tile = radius => `<rect width="100" height="100" rx="${radius}" fill="${TEAL}"/>`;

const pictures = {
  icon: [1024, tile(0) + mark(0.72)],
  // Android's launchers may crop all but the middle 61%.
  'adaptive-icon': [1024, mark(0.5)],
  'monochrome-icon': [1024, mark(0.5, 'white')],
  'notification-icon': [96, mark(1, 'white')],
  'splash-icon': [512, mark(0.7)],
  logo: [216, tile(24) + mark(0.72)],
  favicon: [64, tile(24) + mark(0.8)],
};

for (const [name, [size, shapes]] of Object.entries(pictures)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${shapes}</svg>`;
  await sharp(new TextEncoder().encode(svg))
    .png({ palette: true })
    .toFile(fileURLToPath(new URL(`${name}.png`, import.meta.url)));
}
