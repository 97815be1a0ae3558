// Draws the images in apps/mobile/assets. Run it with `npx tsx dev/icons/main.ts`.
import path from 'node:path';
import sharp from 'sharp';
import { fixedColors } from '../../apps/mobile/src/theme/colors';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../apps/mobile/assets');
const IMAGE_SIZE = 1024;
const { brandBlue, brandYellow, white } = fixedColors;

/** A guard rail above a toe board, on a grid of 48 by 48 units. */
const LOGO = `
  <g fill="${brandBlue}">
    <rect x="8" y="11" width="32" height="4" rx="2" />
    <rect x="11.5" y="13" width="4" height="18" />
    <rect x="32.5" y="13" width="4" height="18" />
    <rect x="13" y="21" width="22" height="3" />
  </g>
  <rect x="8" y="30" width="32" height="8" rx="2" fill="${brandYellow}" />`;
const TILE = `<rect width="48" height="48" rx="11.5" fill="${white}" />`;

function createSvg(viewBox: string, shapes: string): Buffer {
  const attributes = `width="${IMAGE_SIZE}" height="${IMAGE_SIZE}" viewBox="${viewBox}"`;
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${attributes}>${shapes}</svg>`);
}

// The App Store refuses an icon that has an alpha channel.
await sharp(createSvg('0 0 48 48', LOGO))
  .flatten({ background: white })
  .toFile(path.join(OUTPUT_DIRECTORY, 'icon.png'));

// An Android launcher may crop everything outside a circle of 61% of the width.
await sharp(createSvg('-15 -15 78 78', LOGO)).toFile(
  path.join(OUTPUT_DIRECTORY, 'adaptive-icon.png'),
);

await sharp(createSvg('0 0 48 48', TILE + LOGO)).toFile(
  path.join(OUTPUT_DIRECTORY, 'splash-icon.png'),
);

// Android draws a notification's icon from its alpha channel alone.
await sharp(createSvg('6 6.5 36 36', LOGO.replaceAll(/#[0-9a-f]{6}/g, white)))
  .resize(96)
  .toFile(path.join(OUTPUT_DIRECTORY, 'notification-icon.png'));
