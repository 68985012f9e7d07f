import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { decodeWav } from '../../functions/src/transcription/decodeWav';
import { loadSoundSwallowerEngine } from '../../functions/src/transcription/soundSwallowerEngine';
import { MODEL_DIRECTORY } from '../analysis/modelDirectory';
import { reportScriptError, StartupError } from '../backend/startupError';

async function printTranscript(): Promise<void> {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length !== 1) {
    throw new StartupError('Usage: transcribe-audio FILE.wav');
  }
  const [filePath] = positionals;
  const samples = await readFile(filePath)
    .then(decodeWav)
    .catch((error: Error) => {
      throw new StartupError(`${filePath}: ${error.message}`);
    });
  const engine = await loadSoundSwallowerEngine(MODEL_DIRECTORY);
  const text = await engine.transcribe(samples, 'en');
  if (text) {
    console.log(text);
  }
}

printTranscript().catch(reportScriptError);
