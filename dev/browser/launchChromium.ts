import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type BrowserContext } from 'playwright-core';
import { LOOPBACK_HOST } from '../backend/addresses';
import { StartupError } from '../backend/startupError';
import { DISPLAYS } from '../preview/display';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];
const ACTION_TIMEOUT_MS = 60_000;
const NAVIGATION_TIMEOUT_MS = 180_000;

export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const pathCandidates = PATH.split(path.delimiter).flatMap(directory =>
    EXECUTABLE_NAMES.map(name => path.join(directory, name)),
  );
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : [...pathCandidates, ...MACOS_PATHS];
  const executablePath = candidates.find(existsSync);
  if (!executablePath) {
    throw new StartupError(
      'Chromium was not found: install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

/** A headless, phone-sized browser with a temporary profile that can reach loopback only. */
export async function launchChromium(
  deviceScaleFactor = 2,
): Promise<BrowserContext> {
  const { width, height } = DISPLAYS.portrait;
  const browser = await chromium.launchPersistentContext('', {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`,
      // Without a GPU, plain software compositing is much cheaper than emulated OpenGL.
      '--disable-gpu-compositing',
      '--enable-unsafe-swiftshader',
    ],
    viewport: { width, height },
    deviceScaleFactor,
    locale: 'en-GB',
    reducedMotion: 'reduce',
    handleSIGINT: false,
  });
  browser.setDefaultTimeout(ACTION_TIMEOUT_MS);
  browser.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  // tsx wraps named functions in `__name`, also those that Playwright then sends to the page.
  await browser.addInitScript('globalThis.__name = value => value;');
  return browser;
}
