import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { chromium } from 'playwright-core';

import { ROOT } from './command';
import { installPackages } from './debian';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome'];
const MAC_APPS = ['Google Chrome', 'Chromium'].map(
  (name) => `/Applications/${name}.app/Contents/MacOS/${name}`,
);

/** Ubuntu has a `chromium-browser` that only says how to install one, so each is tried. */
function find() {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)));
  return [process.env.CHROME_PATH, ...onPath, ...MAC_APPS, chromium.executablePath()].find(
    (path) => path && existsSync(path) && spawnSync(path, ['--version']).status === 0,
  );
}

/** The path of a Chrome or Chromium. Installs one if there is none: Debian's as root, or else Playwright's. */
export function findChromium(): string {
  const found = find();
  if (found) return found;
  installPackages('chromium', 'fonts-noto-color-emoji');
  if (!find()) {
    const cli = `${ROOT}node_modules/playwright-core/cli.js`;
    execFileSync(process.execPath, [cli, 'install', '--no-shell', 'chromium'], { stdio: 'inherit' });
  }
  const installed = find();
  if (!installed) throw new Error('Chromium does not run here. Install one, and set CHROME_PATH to it.');
  return installed;
}
