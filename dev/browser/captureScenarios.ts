import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import { StartupError } from '../backend/startupError';
import {
  reportScenario,
  runScenario,
  type ScenarioEnvironment,
} from './runScenario';
import type { Scenario } from './scenario';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');

interface AreaScenario {
  /** The name of the scenario's file. */
  area: string;
  scenario: Scenario;
}

/** `pattern` is `AREA` or `AREA/NAME`, each part a regular expression; empty selects all. */
export async function loadScenarios(pattern = ''): Promise<AreaScenario[]> {
  const [areaPattern, namePattern = ''] = pattern.split('/');
  const selection = (await readdir(SCENARIO_DIRECTORY))
    .filter(fileName => fileName.endsWith('.ts'))
    .map(fileName => path.basename(fileName, '.ts'))
    .filter(area => area.match(areaPattern))
    .flatMap(area => {
      const scenarios: Scenario[] =
        require(path.join(SCENARIO_DIRECTORY, area)).scenarios ?? [];
      return scenarios.map(scenario => ({ area, scenario }));
    })
    .filter(({ scenario }) => scenario.name.match(namePattern));
  if (selection.length === 0) {
    throw new StartupError(`No scenario matches the pattern "${pattern}".`);
  }
  return selection;
}

export async function captureScenarios(
  environment: ScenarioEnvironment,
  selection: AreaScenario[],
  outputDirectory: string,
): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  for (const { area, scenario } of selection) {
    const problems = await runScenario(
      environment,
      scenario,
      path.join(outputDirectory, area),
    );
    reportScenario(`${area}/${scenario.name}`, problems);
  }
}
