import { randomInt } from 'node:crypto';
import type { BrowserContext, Page } from 'playwright-core';
import type { AdminClient } from '../backend/adminClient';
import {
  buildSeedOrganisation,
  SEED_ORGANISATIONS,
  type SeedOrganisation,
} from '../seed/organisations';
import { seedOrganisation } from '../seed/seedOrganisation';
import { captureScreen } from './captureScreen';
import type { Scenario } from './scenario';
import { createUserActions } from './userActions';

/** Caused by the harness, not by the app: software WebGL, reduced motion, Vite's dependency cache, a slow emulator. */
const HARNESS_MESSAGES = [
  /GL Driver Message \(OpenGL, Performance/,
  /Reduced motion setting is enabled on this device/,
  /Outdated Optimize Dep/,
  /Backend didn't respond within 10 seconds/,
];

/** Vite invalidates a page load during which it discovers a new dependency. */
const MAX_LOAD_ATTEMPTS = 2;

export interface ScenarioEnvironment {
  admin: AdminClient;
  browser: BrowserContext;
  previewUrl: string;
}

async function prepareOrganisation(
  admin: AdminClient,
  { seed = ['roads'] }: Scenario,
): Promise<SeedOrganisation> {
  if (seed === 'shared') {
    return SEED_ORGANISATIONS[0];
  }
  const organisation = buildSeedOrganisation(`town-${randomInt(1e7)}`);
  await seedOrganisation(admin, organisation, seed);
  return organisation;
}

/** Loading takes longer than most scenarios, so consecutive ones share the page. */
async function ensurePhonePage(page: Page, previewUrl: string): Promise<void> {
  for (let attempt = 0; attempt < MAX_LOAD_ATTEMPTS; attempt++) {
    if (await page.evaluate(() => 'mountPhone' in window)) {
      return;
    }
    await page.goto(`${previewUrl}/phone.html`);
  }
}

function collectConsoleProblems(
  page: Page,
  { expectedConsoleMessages = [] }: Scenario,
): Set<string> {
  const problems = new Set<string>();
  const ignoredPatterns = [...HARNESS_MESSAGES, ...expectedConsoleMessages];
  page.on('pageerror', error =>
    problems.add(`uncaught ${error.stack || error.message}`),
  );
  page.on('console', message => {
    const text = `console ${message.type()}: ${message.text()} (${message.location().url})`;
    if (
      ['error', 'warning'].includes(message.type()) &&
      !ignoredPatterns.some(pattern => pattern.test(text))
    ) {
      problems.add(text);
    }
  });
  return problems;
}

/**
 * Runs `scenario` on a new phone and returns its failure, console errors and warnings, and
 * accessibility problems. Screenshot paths start with `pathPrefix`.
 */
export async function runScenario(
  { admin, browser, previewUrl }: ScenarioEnvironment,
  scenario: Scenario,
  pathPrefix: string,
): Promise<string[]> {
  const { member = 'driver', beforeLaunch } = scenario;
  const [page] = browser.pages();
  const problems = collectConsoleProblems(page, scenario);
  try {
    const [organisation] = await Promise.all([
      prepareOrganisation(admin, scenario),
      ensurePhonePage(page, previewUrl),
    ]);
    const phoneHandle = await page.evaluateHandle(() =>
      window.mountPhone('scripted'),
    );
    if (member) {
      await phoneHandle.evaluate(
        (phone, profile) => phone.storeSignIn(profile),
        organisation.members[member],
      );
    }
    if (beforeLaunch) {
      await phoneHandle.evaluate(beforeLaunch);
    }
    await phoneHandle.evaluate(phone => phone.launchApp());
    await scenario.run({
      ...createUserActions(page),
      admin,
      organisation,
      page,
      control: phoneHandle.evaluate.bind(phoneHandle),
      async capture(name, variants = []) {
        const screenProblems = await captureScreen(
          page,
          phoneHandle,
          `${pathPrefix}-${name}`,
          variants,
        );
        screenProblems.forEach(problem => problems.add(problem));
      },
    });
  } catch (error) {
    const path = `${pathPrefix}-${scenario.name}.failure.png`;
    problems.add(`${error}\nThe screen at the failure is in ${path}`);
    await page.screenshot({ path });
    await page.goto('about:blank');
  } finally {
    page.removeAllListeners('console');
    page.removeAllListeners('pageerror');
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  }
  return [...problems];
}

/** Prints the outcome of one scenario, and sets exit code 1 when it has `problems`. */
export function reportScenario(name: string, problems: string[]): void {
  console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
  for (const problem of problems) {
    console.error(problem.replace(/^/gm, '  '));
    process.exitCode = 1;
  }
}
