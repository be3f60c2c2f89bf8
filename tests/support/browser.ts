import { chromium, type Browser, type BrowserContextOptions, type Page } from 'playwright-core';
import { afterAll, expect, inject, onTestFinished } from 'vitest';

import type { SandboxUser } from '@sandbox/users';

import { sandboxClient } from './sandbox-client';

export { uniqueHandle } from './sandbox-client';

const WAIT_MS = 45_000;

/** The sandbox that this run's browser tests share. Its prices move only when a test moves them. */
export const sandbox = sandboxClient(inject('sandboxUrl'));

let browser: Promise<Browser> | undefined;
afterAll(async () => (await browser)?.close());

export function screenshot(page: Page, name: string) {
  return page.screenshot({ path: `test-results/${name.replace(/[^\w-]+/g, '-').slice(0, 120)}.png` });
}

/**
 * Opens a path on a fresh phone-size device, signed in with the user's approval key if one is given. The
 * device closes with the test, which fails if the page threw; a failed test leaves a screenshot.
 */
export async function openPage(
  path: string,
  {
    user,
    ...options
  }: BrowserContextOptions & { user?: Pick<SandboxUser, 'sessionToken' | 'deviceKey'> } = {},
) {
  browser ??= chromium.launch({ executablePath: inject('chromiumPath') });
  const localStorage = user
    ? [
        { name: 'session-token', value: user.sessionToken },
        { name: 'device-approval-key', value: user.deviceKey.secretKey },
      ]
    : [];
  const context = await (
    await browser
  ).newContext({
    baseURL: sandbox.url,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
    storageState: { cookies: [], origins: [{ origin: sandbox.url, localStorage }] },
    ...options,
  });
  context.setDefaultTimeout(WAIT_MS);
  const page = await context.newPage();
  const thrown: string[] = [];
  page.on('pageerror', (error) => thrown.push(error.message));
  onTestFinished(async ({ task }) => {
    if (task.result?.state === 'fail' && !page.isClosed()) await screenshot(page, `failed ${task.name}`);
    await context.close();
    expect(thrown).toEqual([]);
  });
  await page.goto(path);
  return page;
}

/** A screen further down the stack keeps its elements, so only the visible one counts. */
export const byId = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });

export async function isSlideEnabled(page: Page) {
  return (await byId(page, 'slide').getAttribute('aria-disabled')) !== 'true';
}

/** Drags the thumb along this share of the track, whether or not the slide is enabled. */
export async function dragSlide(page: Page, share = 1) {
  await byId(page, 'slide-thumb').hover({ force: !(await isSlideEnabled(page)) });
  const track = await byId(page, 'slide').boundingBox();
  const thumb = await byId(page, 'slide-thumb').boundingBox();
  const [x, y] = [thumb.x + thumb.width / 2, thumb.y + thumb.height / 2];
  await page.mouse.down();
  await page.mouse.move(x + (track.width - thumb.width) * share, y, { steps: 12 });
  await page.mouse.up();
}

/** Waits until the slide is enabled, then drags it to the end. */
export async function slideToApprove(page: Page) {
  await expect.poll(() => isSlideEnabled(page), { timeout: WAIT_MS }).toBe(true);
  await dragSlide(page);
}
