// Draws the pictures in assets/ from the theme: npx tsx scripts/draw-icons.ts
import sharp from 'sharp';

import { colors, ramps } from '../src/theme/colors';
import { MARK } from '../src/theme/mark';

const arrow = (color: string): string =>
  `<path d="${MARK.arrow}" fill="none" stroke="${color}" stroke-width="9" stroke-linecap="round" stroke-linejoin="round"/>`;

const bubble = (place: string, paint: string, arrowColor: string): string =>
  `<g transform="${place}"><path d="${MARK.bubble}" ${paint}/>${arrow(arrowColor)}</g>`;

const gradient = (id: string, top: string, bottom: string): string =>
  `<linearGradient id="${id}" x2="0" y2="1"><stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/></linearGradient>`;

const square = (paint: string): string => `<rect x="-200" y="-200" width="400" height="400" ${paint}/>`;

const COLOURED =
  gradient('back', colors.violet, ramps.violet[1]) +
  gradient('front', colors.text, colors.lavender) +
  bubble(MARK.back, 'fill="url(#back)"', colors.text) +
  bubble(MARK.front, 'fill="url(#front)"', ramps.violet[1]);

/** Android tints these by their transparency alone, so the arrows and the gap are cut out. */
const SILHOUETTE = `<mask id="cut">
  ${bubble(MARK.back, 'fill="white"', 'black')}
  <path transform="${MARK.front}" d="${MARK.bubble}" stroke="black" stroke-width="14"/>
  ${bubble(MARK.front, 'fill="white"', 'black')}
</mask>${square('fill="white" mask="url(#cut)"')}`;

const ON_GROUND = square(`fill="${colors.page}"`) + COLOURED;

/** `reach` is the distance from centre to edge in the mark's units. Launchers crop an adaptive icon to 61%. */
const PICTURES = [
  { name: 'icon', pixels: 1024, reach: 112, drawing: ON_GROUND },
  { name: 'adaptive-icon', pixels: 1024, reach: 184, drawing: COLOURED },
  { name: 'monochrome-icon', pixels: 1024, reach: 184, drawing: SILHOUETTE },
  { name: 'notification-icon', pixels: 96, reach: 86, drawing: SILHOUETTE },
  { name: 'splash', pixels: 1024, reach: 116, drawing: COLOURED },
  { name: 'favicon', pixels: 64, reach: 92, drawing: ON_GROUND },
];

for (const { name, pixels, reach, drawing } of PICTURES) {
  const viewBox = [-reach, -reach, 2 * reach, 2 * reach].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${viewBox}">${drawing}</svg>`;
  void sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toFile(`assets/${name}.png`);
}
