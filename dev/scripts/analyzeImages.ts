import { statSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { loadImagePipeline } from '../../functions/src/analysis/image/imagePipeline';
import { analyzeDirectory } from '../analysis/analyzeDirectory';
import { MODEL_DIRECTORY } from '../analysis/modelDirectory';
import { reportScriptError, StartupError } from '../backend/startupError';

const USAGE =
  'Usage: analyze-images IMAGE_DIRECTORY OUTPUT_DIRECTORY [--model-directory functions/models]';

async function analyzeImages(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      'model-directory': { type: 'string', default: MODEL_DIRECTORY },
    },
  });
  if (positionals.length !== 2) {
    throw new StartupError(USAGE);
  }
  const [imageDirectory, outputDirectory] = positionals;
  for (const directory of [imageDirectory, values['model-directory']]) {
    if (!statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
      throw new StartupError(`${directory} is not a directory`);
    }
  }
  const pipeline = await loadImagePipeline(values['model-directory']);
  const { analyzedCount, failures } = await analyzeDirectory(
    pipeline,
    imageDirectory,
    outputDirectory,
  );
  for (const { fileName, message } of failures) {
    console.error(`${fileName}: ${message}`);
    process.exitCode = 1;
  }
  console.log(JSON.stringify({ analyzedCount, failedCount: failures.length }));
}

analyzeImages().catch(reportScriptError);
