/** The largest picture that may be uploaded as an avatar. */
export const AVATAR_LIMITS = { megabytes: 10, megapixels: 64 } as const;

/** Generated avatars are drawn on a square of this side. */
export const AVATAR_CANVAS = 64;

export interface AvatarLayer {
  /** SVG path data. */
  readonly d: string;
  readonly fill: string;
}

const INK = '#17112B';

const PALETTES = [
  { ground: '#5B34C4', body: '#E4DBFF', trim: '#FFC857' },
  { ground: '#1F4FA8', body: '#BFE3FF', trim: '#FF9E7A' },
  { ground: '#A3306F', body: '#FFD3E6', trim: '#FFE28A' },
  { ground: '#0F6B6B', body: '#BDF2E3', trim: '#FFB86B' },
  { ground: '#B4521E', body: '#FFE2B8', trim: '#FFF7E8' },
  { ground: '#34307A', body: '#FFC9A8', trim: '#A99BFF' },
  { ground: '#7A2FA3', body: '#FFE9A8', trim: '#7FE0F0' },
  { ground: '#29506B', body: '#D9CCFF', trim: '#FF8FB1' },
] as const;

const disc = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;
const bar = (x: number, y: number, width: number, r: number): string =>
  `M${x} ${y - r}h${width}a${r} ${r} 0 0 1 0 ${2 * r}h${-width}a${r} ${r} 0 0 1 0 ${-2 * r}z`;
const arch = (x: number): string => `M${x - 4} 37a4 4 0 0 1 8 0h-2.2a1.8 1.8 0 0 0-3.6 0z`;

const BODIES = [
  'M12 64V38a20 20 0 0 1 40 0v26z',
  'M13 64V30a11 11 0 0 1 11-11h16a11 11 0 0 1 11 11v34z',
  disc(32, 42, 24),
  'M9 64l6-35q2-10 12-10h10q10 0 12 10l6 35z',
] as const;
const CRESTS = [
  disc(17, 21, 7) + disc(47, 21, 7),
  'M14 32l1-22l15 11zM50 32l-1-22l-15 11z',
  `M30.8 11h2.4v10h-2.4z${disc(32, 10, 4)}`,
  'M22 22l-1-12l6.5 5l4.5-7l4.5 7l6.5-5l-1 12z',
  'M32 21q-12-1-11-12q11 1 11 12q1-11 13-10q-1 10-13 10z',
] as const;
const EYES = [
  disc(25, 36, 2.8) + disc(39, 36, 2.8),
  arch(24.5) + arch(39.5),
  bar(23, 35.5, 18, 4),
  disc(25, 36, 2.8) + bar(36.5, 36, 5, 1.3),
] as const;
const MOUTHS = [
  'M26.5 44h11a5.5 5.5 0 0 1-11 0z',
  bar(29, 46, 6, 1.3),
  'M26 44h2.4a3.6 3 0 0 0 7.2 0h2.4a6 5.4 0 0 1-12 0z',
  disc(32, 46.5, 2.6),
] as const;

/** A small character chosen by the user's id, back to front. The app and the public page both draw it. */
export function avatarLayers(userId: string): AvatarLayer[] {
  const pick = <Parts extends readonly [unknown, ...unknown[]]>(parts: Parts, slot: number): Parts[number] =>
    parts[Number.parseInt(userId.replaceAll('-', '').slice(slot * 2, slot * 2 + 2), 16) % parts.length] ??
    parts[0];
  const { ground, body, trim } = pick(PALETTES, 0);
  return [
    { d: `M0 0h${AVATAR_CANVAS}v${AVATAR_CANVAS}H0z`, fill: ground },
    { d: pick(CRESTS, 1), fill: trim },
    { d: pick(BODIES, 2), fill: body },
    { d: pick(EYES, 3) + pick(MOUTHS, 4), fill: INK },
  ];
}
