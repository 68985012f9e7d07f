import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { decodeWav } from '../../functions/src/transcription/decodeWav';
import { loadSoundSwallowerEngine } from '../../functions/src/transcription/soundSwallowerEngine';
import {
  SAMPLE_RATE_HZ,
  type SpeechEngine,
} from '../../functions/src/transcription/speechEngine';
import { MODEL_DIRECTORY } from '../analysis/modelDirectory';
import { reportScriptError, StartupError } from '../backend/startupError';
import { measureCpuMs } from '../benchmarks/measureCpuMs';
import { alignWords, listWords } from '../speech/wordErrors';
import { createRandom } from '../world/random';

const NOTES_PATH = path.join(__dirname, '../speech/evaluationNotes.txt');
const FLITE_VOICES = ['slt', 'rms', 'awb'];
const SIGNAL_TO_NOISE_DB = 10;

interface Clip {
  text: string;
  samples: Float32Array;
}

function synthesizeNotes(): Clip[] {
  const directory = mkdtempSync(path.join(tmpdir(), 'kerbline-flite-'));
  const wavPath = path.join(directory, 'note.wav');
  const texts = readFileSync(NOTES_PATH, 'utf8').trim().split('\n');
  try {
    return texts.map((text, index) => {
      const voice = FLITE_VOICES[index % FLITE_VOICES.length];
      execFileSync('flite', ['-voice', voice, '-t', text, '-o', wavPath]);
      return { text, samples: decodeWav(readFileSync(wavPath)) };
    });
  } finally {
    rmSync(directory, { recursive: true });
  }
}

function computeEnergy(samples: Float32Array): number {
  return samples.reduce((sum, sample) => sum + sample ** 2, 0);
}

/** Adds low-pass noise, which resembles the sound in a moving vehicle. */
function addNoise({ text, samples }: Clip): Clip {
  const random = createRandom(1);
  let level = 0;
  const noise = samples.map(() => (level = 0.95 * level + random(-1, 1)));
  const gain = Math.sqrt(
    computeEnergy(samples) /
      computeEnergy(noise) /
      10 ** (SIGNAL_TO_NOISE_DB / 10),
  );
  return {
    text,
    samples: samples.map((sample, index) => sample + gain * noise[index]),
  };
}

function readRecordings(directory: string): Clip[] {
  const transcripts: { file: string; text: string }[] = JSON.parse(
    readFileSync(path.join(directory, 'transcripts.json'), 'utf8'),
  );
  return transcripts.map(({ file, text }) => ({
    text,
    samples: decodeWav(readFileSync(path.join(directory, file))),
  }));
}

async function printAccuracy(
  engine: SpeechEngine,
  name: string,
  clips: readonly Clip[],
): Promise<void> {
  const totals = {
    spokenCount: 0,
    writtenCount: 0,
    matchCount: 0,
    errorCount: 0,
    audioMs: 0,
    cpuMs: 0,
  };
  for (const { text, samples } of clips) {
    let writtenWords: string[] = [];
    totals.cpuMs += await measureCpuMs(async () => {
      writtenWords = listWords(await engine.transcribe(samples, 'en'));
    });
    const { matchCount, errorCount } = alignWords(
      listWords(text),
      writtenWords,
    );
    totals.spokenCount += listWords(text).length;
    totals.writtenCount += writtenWords.length;
    totals.matchCount += matchCount;
    totals.errorCount += errorCount;
    totals.audioMs += (1000 * samples.length) / SAMPLE_RATE_HZ;
  }
  console.log(JSON.stringify({ name, ...totals }));
}

async function evaluateSpeech([recordingDirectory]: string[]): Promise<void> {
  if (!recordingDirectory) {
    throw new StartupError(
      'Usage: evaluate-speech RECORDING_DIRECTORY (needs flite on PATH)',
    );
  }
  const engine = await loadSoundSwallowerEngine(MODEL_DIRECTORY);
  const notes = synthesizeNotes();
  await printAccuracy(engine, 'synthetic notes', notes);
  await printAccuracy(engine, 'synthetic notes in noise', notes.map(addNoise));
  await printAccuracy(engine, 'recordings', readRecordings(recordingDirectory));
}

evaluateSpeech(process.argv.slice(2)).catch(reportScriptError);
