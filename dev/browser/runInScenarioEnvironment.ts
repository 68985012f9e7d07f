import { runWithCleanup } from '../preview/server/runWithCleanup';
import { startSeededPreview } from '../preview/server/startSeededPreview';
import { findChromium, launchChromium } from './launchChromium';
import type { ScenarioEnvironment } from './runScenario';

/** Starts a seeded backend, the preview and Chromium on free ports, and stops them after `run`. */
export function runInScenarioEnvironment(
  run: (environment: ScenarioEnvironment) => Promise<void>,
): Promise<void> {
  return runWithCleanup(async addCleanup => {
    // A missing browser is reported before the slow start of the emulators.
    findChromium();
    const { admin, previewUrl } = await startSeededPreview(
      addCleanup,
      { ports: 'free' },
      { port: 0, hasHotReload: false },
    );
    const browser = await launchChromium();
    addCleanup(() => browser.close());
    await run({ admin, browser, previewUrl });
  });
}
