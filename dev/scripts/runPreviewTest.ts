import { reportScriptError } from '../backend/startupError';
import { mainJobScenario } from '../browser/mainJobScenario';
import { runInScenarioEnvironment } from '../browser/runInScenarioEnvironment';
import { reportScenario, runScenario } from '../browser/runScenario';

const SCREENSHOT_PATH_PREFIX = '.dev/preview-test';

runInScenarioEnvironment(async environment =>
  reportScenario(
    mainJobScenario.name,
    await runScenario(environment, mainJobScenario, SCREENSHOT_PATH_PREFIX),
  ),
).catch(reportScriptError);
