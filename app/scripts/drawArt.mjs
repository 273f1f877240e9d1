// Draws the icon, the splash and the favicon: two eyes, for "lukluk" is Bislama for "to look".
import { BASE_COLORS, WHITE } from '@lukluk/domain/branding/colors';
import { paletteFor } from '@lukluk/domain/branding/palette';
import sharp from 'sharp';

const [LIGHT_TEAL, DARK_TEAL] = paletteFor().brandGradient;

const eye = (x) => `
  <g transform="translate(${x})">
    <ellipse rx="16" ry="22" fill="${WHITE}" />
    <circle cx="4.5" cy="2" r="9.5" fill="${BASE_COLORS.light.ink}" />
    <circle cx="7.5" cy="-1.5" r="2.8" fill="${WHITE}" />
  </g>`;

const eyes = (scale) => `<g transform="scale(${scale})">${eye(-17.5)}${eye(17.5)}</g>`;

const tile = (radius) => `
  <linearGradient id="teal" x2="1" y2="1">
    <stop stop-color="${LIGHT_TEAL}" />
    <stop offset="1" stop-color="${DARK_TEAL}" />
  </linearGradient>
  <rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="url(#teal)" />`;

const PICTURES = [
  { name: 'icon', size: 1024, art: tile(0) + eyes(1) },
  // Android crops an adaptive icon to as little as its middle two thirds.
  { name: 'adaptive-icon', size: 1024, art: eyes(0.68) },
  { name: 'splash', size: 512, art: eyes(1.4) },
  { name: 'favicon', size: 96, art: tile(24) + eyes(1.2) },
];

for (const { name, size, art } of PICTURES) {
  const svg = `<svg width="${size}" height="${size}" viewBox="-50 -50 100 100">${art}</svg>`;
  await sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toFile(`assets/${name}.png`);
}
