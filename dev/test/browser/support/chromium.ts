import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

const PROGRAM_NAMES = ['chromium', 'chromium-browser'];

/** Keeps the browser from calling its maker's servers. */
const FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

function findOnPath() {
  return process.env.PATH.split(delimiter)
    .flatMap((folder) => PROGRAM_NAMES.map((name) => join(folder, name)))
    .find((file) => existsSync(file));
}

export function launchChromium() {
  const executablePath = process.env.CHROMIUM_PATH || findOnPath();
  if (!executablePath) throw new Error('Install Chromium on PATH, or set CHROMIUM_PATH to it.');
  return chromium.launch({ executablePath, args: FLAGS });
}

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Playwright drags only with a mouse, so the finger goes through Chromium's own protocol. */
export async function dragByTouch(page, from, to) {
  const [start, end] = [await centreOf(from), await centreOf(to)];
  const protocol = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) =>
    protocol.send('Input.dispatchTouchEvent', { type, touchPoints });

  await touch('touchStart', [start]);
  for (const share of [0.25, 0.5, 0.75, 1]) {
    const x = start.x + share * (end.x - start.x);
    const y = start.y + share * (end.y - start.y);
    await touch('touchMove', [{ x, y }]);
  }
  await touch('touchEnd', []);
}
