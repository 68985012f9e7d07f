import type { JSHandle, Page } from 'playwright-core';
import type { DeviceSettings } from '../../src/store/settingsStore';
import { DISPLAYS, type DisplayName } from '../preview/display';
import type { BrowserPhone } from '../preview/phone/BrowserPhone';
import { auditScreen } from './auditScreen';
import type { Variant } from './scenario';

const QUIET_PERIOD_MS = 250;
/** A screen that never stops changing is captured after this time. */
const MAX_SETTLE_MS = 3000;

function waitForQuietDocument(page: Page): Promise<void> {
  return page.evaluate(
    async ([quietPeriodMs, maxSettleMs]) => {
      const deadlineMs = Date.now() + maxSettleMs;
      let hasChanged = true;
      const observer = new MutationObserver(() => (hasChanged = true));
      observer.observe(document, {
        subtree: true,
        attributes: true,
        childList: true,
        characterData: true,
      });
      while (hasChanged && Date.now() < deadlineMs) {
        hasChanged = false;
        await new Promise(requestAnimationFrame);
        await new Promise(resolve => setTimeout(resolve, quietPeriodMs));
        await new Promise(requestAnimationFrame);
      }
      observer.disconnect();
    },
    [QUIET_PERIOD_MS, MAX_SETTLE_MS],
  );
}

async function saveScreenshot(page: Page, path: string): Promise<void> {
  await waitForQuietDocument(page);
  await page.waitForFunction(
    () =>
      !document.querySelector('.town-map[data-is-idle="false"]') &&
      [...document.images].every(image => image.complete),
  );
  await page.screenshot({ path, animations: 'disabled' });
}

/**
 * Writes `PATH_PREFIX.light.png`, `PATH_PREFIX.dark.png` and one file per variant, all of one
 * instant, and returns their accessibility problems.
 */
export async function captureScreen(
  page: Page,
  phoneHandle: JSHandle<BrowserPhone>,
  pathPrefix: string,
  variants: Variant[],
): Promise<string[]> {
  const problems: string[] = [];
  const original = await phoneHandle.evaluate(
    async ({ clock, services, viewfinder }) => {
      const { isPaused } = clock;
      clock.isPaused = true;
      await viewfinder.loadCurrentFrame();
      return { isPaused, language: services.settings.getState().language };
    },
  );

  async function setDisplay(name: DisplayName): Promise<void> {
    const { width, height } = DISPLAYS[name];
    const language: DeviceSettings['language'] =
      name === 'small' ? 'de' : original.language;
    await page.setViewportSize({ width, height });
    await phoneHandle.evaluate(
      (phone, change) => {
        phone.display.setState(change.display);
        phone.services.settings.setState({ language: change.language });
      },
      { display: DISPLAYS[name], language },
    );
  }

  async function saveVariant(suffix: string): Promise<void> {
    const path = `${pathPrefix}.${suffix}.png`;
    await saveScreenshot(page, path);
    for (const problem of await auditScreen(page)) {
      problems.push(`${path}: ${problem}`);
    }
  }

  await page.emulateMedia({ colorScheme: 'dark' });
  await saveVariant('dark');
  await page.emulateMedia({ colorScheme: 'light' });
  await saveVariant('light');
  for (const variant of variants) {
    await setDisplay(variant);
    await saveVariant(variant);
  }
  if (variants.length > 0) {
    await setDisplay('portrait');
    await waitForQuietDocument(page);
  }
  await phoneHandle.evaluate(({ clock }, isPaused) => {
    clock.isPaused = isPaused;
  }, original.isPaused);
  return problems;
}
