import { readFile } from 'node:fs/promises';

import { Hono } from 'hono';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';

import type { Profile } from '@core/api/profiles';

import type { RateRule, ServerContext } from '../../context';
import { clientIp } from '../../platform/http/client-ip';
import { createItemReader } from '../../posts/item-reader';
import { findAvatar } from '../avatars';
import { findProfile } from '../people';
import { FONTS } from './fonts';
import { notAvailablePage, profilePage } from './page';
import { renderPreview } from './preview-image';

const SHOWN = { posts: 5, buys: 3 } as const;
const PAGE_RATE: RateRule = { name: 'profile-page', points: 1_200, seconds: 60 };
const RENDER_RATE: RateRule = { name: 'profile-preview', points: 120, seconds: 60 };
const PREVIEW_CACHE_BYTES = 16 * 1024 * 1024;

/** The page runs no script, so even markup that escaped could not run one. */
const PAGE_HEADERS = {
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; img-src 'self' data:; font-src 'self'; base-uri 'none'; form-action 'none'",
};

const isId = (text: string): boolean => z.uuid().safeParse(text).success;

/** What anyone may see without signing in. It is read afresh each time, so a change of mind holds at once. */
export function sharePages(ctx: ServerContext): Hono {
  const readItems = createItemReader(ctx);
  const findPublic = async (id: string): Promise<Profile | undefined> =>
    isId(id) ? findProfile(ctx, null, id) : undefined;
  // Keyed by all that it shows, so a stale picture is never served.
  const previews = new LRUCache<string, Buffer>({
    maxSize: PREVIEW_CACHE_BYTES,
    sizeCalculation: (image) => image.length,
  });
  const pages = new Hono();

  for (const [face, { file }] of Object.entries(FONTS)) {
    pages.get(`/p/fonts/${face}`, async (c) =>
      c.body(await readFile(file), 200, { 'Content-Type': 'font/ttf', 'Cache-Control': 'max-age=604800' }),
    );
  }

  pages.on('GET', ['/p/:id', '/p/:id/'], async (c) => {
    await ctx.limits.consume(PAGE_RATE, clientIp(c, ctx.config.trustedProxies));
    const profile = await findPublic(c.req.param('id') ?? '');
    if (!profile) return c.html(notAvailablePage(), 404, PAGE_HEADERS);
    const reader = { viewerId: null, authorId: profile.id };
    const [takes, buys] = await Promise.all([
      readItems('postsBy', { ...reader, limit: SHOWN.posts }),
      readItems('buysBy', { ...reader, limit: SHOWN.buys }),
    ]);
    const posts = takes.items.filter((item) => item.kind === 'post');
    const shown = { profile, posts, buys: buys.items, now: ctx.now() };
    return c.html(profilePage({ ...shown, isSandbox: ctx.config.sandboxUrl !== null }), 200, PAGE_HEADERS);
  });

  pages.get('/p/:id/preview.png', async (c) => {
    const profile = await findPublic(c.req.param('id'));
    if (!profile) return c.text('This profile is not available.', 404);
    const key = JSON.stringify(profile);
    let image = previews.get(key);
    if (!image) {
      await ctx.limits.consume(RENDER_RATE, clientIp(c, ctx.config.trustedProxies));
      image = await renderPreview(profile, await findAvatar(ctx.db, 'userId', profile.id));
      previews.set(key, image);
    }
    return c.body(new Uint8Array(image), 200, { 'Content-Type': 'image/png' });
  });

  pages.get('/avatars/:id', async (c) => {
    const id = c.req.param('id');
    const image = isId(id) && (await findAvatar(ctx.db, 'id', id));
    if (!image) return c.text('There is no such picture.', 404);
    return c.body(image, 200, { 'Content-Type': 'image/jpeg', 'Cache-Control': 'private, max-age=86400' });
  });

  return pages;
}
