import { MAX_IMAGES_PER_INSPECTION } from '@kerbline/contract';
import { parseArgs } from 'node:util';
import { reportScriptError, StartupError } from '../backend/startupError';
import { runSoak } from '../survey/soak/runSoak';

function parseInteger(
  name: string,
  text: string,
  min: number,
  max: number,
): number {
  const value = Number(text);
  if (!Number.isInteger(value) || value < min || value > max) {
    throw new StartupError(
      `--${name} is "${text}"; expected an integer from ${min} to ${max}`,
    );
  }
  return value;
}

async function printSoakResult(): Promise<void> {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: '1' },
      'image-count': { type: 'string', default: '30000' },
    },
  });
  const result = await runSoak(
    parseInteger('seed', values.seed, 0, Number.MAX_SAFE_INTEGER),
    parseInteger(
      'image-count',
      values['image-count'],
      1,
      MAX_IMAGES_PER_INSPECTION,
    ),
  );
  console.log(JSON.stringify(result));
  const defectCount =
    result.lostCount +
    result.duplicateCount +
    result.closedGateTransferCount +
    result.orphanFileCount;
  process.exitCode = defectCount === 0 ? 0 : 1;
}

printSoakResult().catch(reportScriptError);
