import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Decoder, Segment } from 'soundswallower';
import type { DecodedWord } from './confidentText';
import {
  countBigrams,
  parseCorpus,
  parseRows,
  type BigramCounts,
} from './corpus';
import { buildGrammar } from './grammar';
import { SAMPLE_RATE_HZ } from './speechEngine';

/** Starts the name of each single-phone word of the grammar's unknown-speech loop. */
const PHONE_WORD_PREFIX = '_';
/** The dictionary writes a word's second pronunciation as `word(2)`. */
const VARIANT_SUFFIX = /\(\d+\)$/;
const FILLER_WORDS = ['(NULL)', '<sil>', '[NOISE]'];

const DECODER_CONFIG = {
  samprate: SAMPLE_RATE_HZ,
  loglevel: 'FATAL',
  // Pruning thresholds for states, phones and words, wide enough for a rare word's probability.
  beam: 1e-52,
  pbeam: 1e-52,
  wbeam: 1e-26,
  // People pause more in dictation than in the commands that the default suits.
  silprob: 0.1,
};

/** Decodes one utterance. It blocks the thread for a fraction of the audio's duration. */
export type DecodeWords = (samples: Float32Array) => DecodedWord[];

interface LanguageModel {
  dictionary: string;
  grammar: string;
}

/** The package's README documents `model/` as the location of its acoustic models. */
function getAcousticModelDirectory(): string {
  return path.join(
    path.dirname(require.resolve('soundswallower')),
    'model/en-us',
  );
}

/** The decoder crashes, without a message, on a grammar word that its dictionary lacks. */
function assertPronounceable(words: string[], entries: string[][]): void {
  const knownWords = new Set(entries.map(([word]) => word));
  const missingWords = words.filter(word => !knownWords.has(word));
  if (missingWords.length > 0) {
    throw new Error(
      `speech-pronunciations-en.txt lacks the corpus words: ${missingWords.join(', ')}`,
    );
  }
}

async function buildLanguageModel(
  counts: BigramCounts,
  modelDirectory: string,
): Promise<LanguageModel> {
  const dictionaries = await Promise.all([
    readFile(path.join(getAcousticModelDirectory(), 'dict.txt'), 'utf8'),
    readFile(path.join(modelDirectory, 'speech-pronunciations-en.txt'), 'utf8'),
  ]);
  const entries = dictionaries
    .flatMap(parseRows)
    .filter(([word]) =>
      counts.wordCounts.has(word.replace(VARIANT_SUFFIX, '')),
    );
  assertPronounceable([...counts.wordCounts.keys()], entries);
  const phones = new Set(entries.flatMap(entry => entry.slice(1)));
  const phoneEntries = [...phones].map(phone => [
    PHONE_WORD_PREFIX + phone,
    phone,
  ]);
  return {
    dictionary: [...entries, ...phoneEntries]
      .map(entry => `${entry.join(' ')}\n`)
      .join(''),
    grammar: buildGrammar(
      counts,
      phoneEntries.map(([word]) => word),
    ),
  };
}

async function createDecoder({
  dictionary,
  grammar,
}: LanguageModel): Promise<Decoder> {
  const { default: createModule } = await import('soundswallower');
  const soundSwallower = await createModule();
  // The decoder reads an FSG grammar only from a file.
  const directory = await mkdtemp(path.join(tmpdir(), 'kerbline-speech-'));
  try {
    const dict = path.join(directory, 'dictionary.txt');
    const fsg = path.join(directory, 'grammar.fsg');
    await Promise.all([writeFile(dict, dictionary), writeFile(fsg, grammar)]);
    const decoder = new soundSwallower.Decoder({
      hmm: getAcousticModelDirectory(),
      dict,
      fsg,
      ...DECODER_CONFIG,
    });
    await decoder.initialize();
    return decoder;
  } finally {
    await rm(directory, { recursive: true });
  }
}

function toDecodedWords(
  segments: readonly Segment[],
  counts: BigramCounts,
): DecodedWord[] {
  const spokenSegments = segments.filter(
    ({ t: name }) => !FILLER_WORDS.includes(name),
  );
  const names = spokenSegments.map(({ t: name }) =>
    name.replace(VARIANT_SUFFIX, ''),
  );
  return spokenSegments.map(({ d: durationS, p: score }, index) => ({
    text: counts.wordCounts.has(names[index]) ? names[index] : null,
    continuesPhrase:
      counts.successorCounts.get(names[index - 1])?.has(names[index]) ?? false,
    durationS,
    cost: -Math.log(score),
  }));
}

/** Loads SoundSwallower's English acoustic model with the road maintenance corpus of `modelDirectory`. */
export async function loadWordDecoder(
  modelDirectory: string,
): Promise<DecodeWords> {
  const corpus = await readFile(
    path.join(modelDirectory, 'speech-corpus-en.txt'),
    'utf8',
  );
  const counts = countBigrams(parseCorpus(corpus));
  const decoder = await createDecoder(
    await buildLanguageModel(counts, modelDirectory),
  );
  return samples => {
    decoder.start();
    decoder.process_audio(samples, false, true);
    decoder.stop();
    return toDecodedWords(decoder.get_alignment().w ?? [], counts);
  };
}
