import { reportScriptError, StartupError } from '../backend/startupError';
import { captureScenarios, loadScenarios } from '../browser/captureScenarios';
import { runInScenarioEnvironment } from '../browser/runInScenarioEnvironment';

async function captureScreenshots([
  outputDirectory,
  pattern,
]: string[]): Promise<void> {
  if (!outputDirectory) {
    throw new StartupError(
      'Usage: npm run capture-screenshots -- OUTPUT_DIRECTORY [AREA[/SCENARIO]]',
    );
  }
  const selection = await loadScenarios(pattern);
  await runInScenarioEnvironment(environment =>
    captureScenarios(environment, selection, outputDirectory),
  );
}

captureScreenshots(process.argv.slice(2)).catch(reportScriptError);
