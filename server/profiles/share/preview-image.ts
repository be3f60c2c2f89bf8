import { html } from 'hono/html';
import sharp, { type OverlayOptions } from 'sharp';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { Profile } from '@core/api/profiles';

import { avatarSvg } from './avatar-svg';
import { FONTS } from './fonts';
import { figuresOf, PRODUCT_NAME, summaryOf } from './wording';

export const PREVIEW_SIZE = { width: 1200, height: 630 } as const;

const AVATAR = { side: 280, left: 88, top: 132 };
const COLUMN = { left: 432, width: 688 };

/** What Poppins can draw. With no other font to fall back on, anything else would be an empty box. */
const DRAWABLE =
  /^[\u0020-\u007e\u00a1-\u017e\u0218-\u021b\u0901-\u0970\u2013\u2014\u2018\u2019\u201c\u201d\u2022\u2026\u20ac]+$/;

const BACKDROP = `<svg xmlns="http://www.w3.org/2000/svg" width="${PREVIEW_SIZE.width}" height="${PREVIEW_SIZE.height}">
  <linearGradient id="wash" x2="0.35" y2="1">
    <stop stop-color="#3E2C86"/><stop offset="0.4" stop-color="#261B56"/><stop offset="1" stop-color="#0C0916"/>
  </linearGradient>
  <rect width="100%" height="100%" fill="url(#wash)"/>
  <g fill="none" stroke="#C4B5FD" transform="translate(${AVATAR.left + AVATAR.side / 2} ${AVATAR.top + AVATAR.side / 2})">
    <circle r="150" stroke-width="4" opacity="0.55"/><circle r="186" opacity="0.16"/><circle r="250" opacity="0.07"/>
  </g>
  <path d="M88 520H1112" stroke="#C4B5FD" opacity="0.2"/>
</svg>`;

/** The text without emoji, or nothing if dropping what cannot be drawn would change its words. */
function drawable(text: string): string {
  const characters = [...splitGraphemes(text.normalize('NFC'))];
  if (characters.some((character) => !DRAWABLE.test(character) && /\p{L}/u.test(character))) return '';
  return characters
    .filter((character) => DRAWABLE.test(character))
    .join('')
    .replace(/ +/g, ' ')
    .trim();
}

interface Lettering {
  readonly face: keyof typeof FONTS;
  readonly size: number;
  readonly color: string;
  readonly lines?: number;
}

interface Block {
  readonly input: Buffer;
  readonly width: number;
  readonly height: number;
}

/** Draws text in the column, cut with an ellipsis where it would take more lines than it has. */
async function drawText(text: string, style: Lettering): Promise<Block> {
  const { face, size, color, lines = 1 } = style;
  const { data, info } = await sharp({
    text: {
      // Pango reads markup, and `html` escapes the text for it.
      text: String(await html`<span foreground="${color}">${text}</span>`),
      font: `${FONTS[face].name} ${size}`,
      fontfile: FONTS[face].file,
      width: COLUMN.width,
      wrap: 'word-char',
      rgba: true,
    },
  })
    .png()
    .toBuffer({ resolveWithObject: true });
  const characters = [...splitGraphemes(text)];
  if (info.height <= size * 1.5 * lines || characters.length < 4) {
    return { input: data, width: info.width, height: info.height };
  }
  const kept = characters.slice(0, Math.floor(characters.length * 0.88) - 1);
  return drawText(`${kept.join('').trimEnd()}…`, style);
}

function drawAvatar(userId: string, photo: Uint8Array | undefined): Promise<Buffer> {
  const { side } = AVATAR;
  const disc = `<svg width="${side}" height="${side}"><circle cx="50%" cy="50%" r="50%"/></svg>`;
  return sharp(photo ?? Buffer.from(avatarSvg(userId, side)))
    .resize(side, side)
    .composite([{ input: Buffer.from(disc), blend: 'dest-in' }])
    .png()
    .toBuffer();
}

/** The picture that chat apps show beside a shared link. It has no activity in it, since they keep copies. */
export async function renderPreview(profile: Profile, photo: Uint8Array | undefined): Promise<Buffer> {
  const name = drawable(profile.displayName) || profile.handle;
  const handle = `@${profile.handle}${profile.isSample ? '  •  Sample account' : ''}`;
  const summary = drawable(summaryOf(profile)) || summaryOf({ ...profile, bio: '' });
  const figures = figuresOf(profile).map(({ value, label }) => `${value} ${label.toLowerCase()}`);

  const column = [
    await drawText(name, { face: 'semibold', size: name.length > 16 ? 50 : 68, color: '#FFFFFF' }),
    await drawText(handle, { face: 'regular', size: 32, color: '#C4B5FD' }),
    await drawText(summary, { face: 'regular', size: 30, color: '#E9E6F2', lines: 3 }),
  ];
  const gap = 28;
  const height = column.reduce((sum, block) => sum + block.height + gap, -gap);
  let top = Math.round(AVATAR.top + (AVATAR.side - height) / 2);
  const layers: OverlayOptions[] = [];
  for (const block of column) {
    layers.push({ input: block.input, left: COLUMN.left, top });
    top += block.height + gap;
  }

  const brand = await drawText(PRODUCT_NAME, { face: 'semibold', size: 28, color: '#FFFFFF' });
  const counts = await drawText(figures.join('  •  '), { face: 'regular', size: 26, color: '#BDB8CC' });
  layers.push(
    { input: await drawAvatar(profile.id, photo), left: AVATAR.left, top: AVATAR.top },
    { input: brand.input, left: AVATAR.left, top: 558 },
    { input: counts.input, left: PREVIEW_SIZE.width - AVATAR.left - counts.width, top: 559 },
  );
  return sharp(Buffer.from(BACKDROP)).composite(layers).removeAlpha().png().toBuffer();
}
