import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { users } from '@server/db/schema/accounts';

import { ONE, picture, post, startSocialServer, type SocialServer } from '../posts/social-fixture';

const ANDROID = { packageName: 'com.example.app', fingerprints: ['AA:BB'] };

let server: SocialServer;
beforeAll(async () => {
  server = await startSocialServer({ config: { iosAppIds: ['TEAM.com.example.app'], android: ANDROID } });
});
afterAll(() => server.stop());

const download = async (path: string) => Buffer.from(await (await fetch(server.url + path)).arrayBuffer());
const upload = (user, file: Uint8Array, type = 'image/jpeg') =>
  user.api.put('/me/avatar', file, { 'content-type': type });

describe('the public page', () => {
  it('shows the profile and its takes to anyone, with tags and no script, and nothing private', async () => {
    const user = await server.createUser({
      displayName: 'Ada',
      bio: 'Long on patience',
      activityPublic: true,
    });
    server.setPrice(ONE, '2');
    await post(user, 'A considered take', { tokenId: ONE, stance: 'bullish' });
    server.setPrice(ONE, '3');
    await user.api.patch('/me', { handle: 'ada_renamed' });
    const { shareUrl } = (await user.api.get(`/users/${user.id}`)).body;
    expect(shareUrl).toBe(`https://app.example/p/${user.id}`);

    const { text, headers } = await server.page(`/p/${user.id}?utm_source=chat`);
    for (const shown of [
      'Long on patience',
      'A considered take',
      'Bullish',
      'Base',
      '+50.00%',
      '$2.00',
      `href="/u/${user.id}"`,
    ]) {
      expect(text).toContain(shown);
    }
    expect(text).toContain('<meta property="og:title" content="Ada (@ada_renamed)"');
    expect(text).toContain(`<meta property="og:image" content="${shareUrl}/preview.png"`);
    for (const hidden of ['<script', user.email, user.birthDate, user.addresses.evm, user.addresses.solana]) {
      expect(text).not.toContain(hidden);
    }
    expect(headers.get('content-security-policy')).toContain("default-src 'none'");
  });

  it('keeps markup, quotes and direction overrides harmless, in the page, its tags and the image', async () => {
    const user = await server.createUser();
    const hostile = `"><img src=x onerror='y'>&lt;\u202e</span>`;
    expect((await user.api.patch('/me', { displayName: hostile, bio: hostile })).status).toBe(200);
    await post(user, hostile);
    const { text } = await server.page(`/p/${user.id}`);
    expect(text).not.toMatch(/<img src=x|\u202e|onerror='/);
    expect(text).toContain('content="&quot;&gt;&lt;img src=x onerror=&#39;y&#39;&gt;&amp;lt;&lt;/span&gt;"');
    expect(await sharp(await download(`/p/${user.id}/preview.png`)).metadata()).toMatchObject({
      format: 'png',
      width: 1200,
      height: 630,
    });
  });

  it.each([
    ['👨‍👩‍👧‍👦'.repeat(40), '🚀'],
    ['山田太郎', 'مرحبا بالعالم'],
    ['W'.repeat(40), 'W'.repeat(160)],
    ['.', 'a\n'.repeat(80)],
    ['\u00ad\u0901', `e${'\u0301'.repeat(200)}`],
  ])('draws a preview for the name %j', async (displayName, bio) => {
    const user = await server.createUser({ displayName, bio });
    expect((await sharp(await download(`/p/${user.id}/preview.png`)).metadata()).width).toBe(1200);
  });

  it('draws the same preview on a machine with no fonts', async () => {
    const user = await server.createUser({ displayName: 'No Fonts', bio: 'Drawn in Poppins' });
    const profile = (await user.api.get(`/users/${user.id}`)).body;
    const folder = await mkdtemp(join(tmpdir(), 'no-fonts-'));
    await writeFile(join(folder, 'fonts.conf'), `<fontconfig><cachedir>${folder}</cachedir></fontconfig>`);
    const script = `require('./server/profiles/share/preview-image.ts').renderPreview(${JSON.stringify(profile)}).then((png) => process.stdout.write(png))`;
    const { stdout } = await promisify(execFile)(process.execPath, ['--import', 'tsx', '-e', script], {
      env: { ...process.env, FONTCONFIG_FILE: join(folder, 'fonts.conf') },
      encoding: 'buffer',
    }).finally(() => rm(folder, { recursive: true }));

    const difference = sharp(stdout).composite([
      { input: await download(`/p/${user.id}/preview.png`), blend: 'difference' },
    ]);
    const { channels } = await sharp(await difference.toBuffer()).stats();
    // The system's hinting moves a few edges. Boxes in place of letters would differ several times more.
    expect(channels[0].mean).toBeLessThan(1.5);
  });

  it('gives the same plain "not available" for a suspended, deleted, unknown or malformed link', async () => {
    const [suspended, deleted] = [await server.createUser(), await server.createUser({ status: 'deleted' })];
    const { avatarUrl } = (await upload(suspended, await picture(8, 8).jpeg().toBuffer())).body;
    await download(`/p/${suspended.id}/preview.png`);
    await server.db.update(users).set({ status: 'suspended' }).where(eq(users.id, suspended.id));

    const ids = [suspended.id, deleted.id, crypto.randomUUID(), 'not-an-id'];
    const pages = await Promise.all(ids.map((id) => server.page(`/p/${id}`)));
    expect(pages.map((page) => page.status)).toEqual([404, 404, 404, 404]);
    expect([...new Set(pages.map((page) => page.text))]).toEqual([expect.stringContaining('not available')]);
    for (const path of [`/p/${suspended.id}/preview.png`, avatarUrl])
      expect((await server.page(path)).status).toBe(404);
  });
});

it('publishes the iOS and Android association files from configuration', async () => {
  const read = async (name) => JSON.parse((await server.page(`/.well-known/${name}`)).text);
  expect((await read('apple-app-site-association')).applinks.details).toEqual([
    { appIDs: ['TEAM.com.example.app'], components: [{ '/': '/p/*' }, { '/': '/u/*' }] },
  ]);
  expect(await read('assetlinks.json')).toMatchObject([
    { target: { package_name: ANDROID.packageName, sha256_cert_fingerprints: ANDROID.fingerprints } },
  ]);
});

describe('an avatar', () => {
  it('comes out upright, small and without metadata', async () => {
    const user = await server.createUser();
    // Blue on the left, and tagged to be turned a quarter clockwise: upright, blue is on top.
    const photo = await picture(1600, 1200)
      .composite([{ input: await picture(800, 1200, 'blue').png().toBuffer(), left: 0, top: 0 }])
      .withExif({ IFD0: { Model: 'Phone' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    const { avatarUrl } = (await upload(user, photo)).body;
    const stored = sharp(await download(avatarUrl));

    const { width, height, exif, orientation } = await stored.metadata();
    expect([width, height, exif, orientation]).toEqual([400, 400, undefined, undefined]);
    const pixels = await stored.raw().toBuffer();
    const isBlue = (x, y) => pixels[(y * 400 + x) * 3 + 2] > 200;
    expect([isBlue(20, 20), isBlue(380, 20), isBlue(20, 380)]).toEqual([true, true, false]);
    expect((await user.api.get(`/users/${user.id}`)).body.avatarUrl).toBe(avatarUrl);

    await user.api.delete('/me/avatar');
    expect((await server.page(avatarUrl)).status).toBe(404);
  });

  it('is refused clearly when oversized, truncated or not a picture, and the old one stays', async () => {
    const user = await server.createUser();
    const noise = sharp(randomBytes(300 * 300 * 3), { raw: { width: 300, height: 300, channels: 3 } });
    const [jpeg, png] = [await noise.clone().jpeg().toBuffer(), await noise.clone().png().toBuffer()];
    const { avatarUrl } = (await upload(user, jpeg)).body;
    const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
    const cases = [
      [Buffer.alloc(11 * 1024 * 1024), 413, /larger than/],
      [await picture(8_100, 8_000).png({ compressionLevel: 1 }).toBuffer(), 413, /64 megapixels/],
      [jpeg.subarray(0, jpeg.length / 2), 400, /damaged/],
      [png.subarray(0, png.length / 2), 400, /damaged/],
      [Buffer.from('plain text'), 400, /not a JPEG/],
      [Buffer.from(svg), 400, /not a JPEG/],
      [Buffer.alloc(0), 400, /not a JPEG|empty/],
    ] as const;
    for (const [file, status, message] of cases) {
      const reply = await upload(user, file);
      expect([reply.status, reply.body.error.message]).toEqual([status, expect.stringMatching(message)]);
    }
    expect((await user.api.get('/me')).body.avatarUrl).toBe(avatarUrl);
  });
});
