import type { BigramCounts } from './corpus';

/** The start and final state, from which any word can follow. */
const BACKOFF_STATE = 0;
const BACKOFF_PROBABILITY = 0.3;
/** Flattens the counts: the corpus lists what crews can say, not how often they say it. */
const COUNT_EXPONENT = 0.6;
const UNKNOWN_PHONE_PROBABILITY = 0.006;

type Transition = [
  from: number,
  to: number,
  probability: number,
  word?: string,
];

function computeProbabilities(
  counts: Map<string, number>,
): [word: string, probability: number][] {
  const total = [...counts.values()].reduce(
    (sum, count) => sum + count ** COUNT_EXPONENT,
    0,
  );
  return [...counts].map(([word, count]) => [
    word,
    count ** COUNT_EXPONENT / total,
  ]);
}

/**
 * Writes a back-off bigram model in Sphinx's FSG format, with one state per word. A loop over
 * `phoneWords` absorbs speech outside the vocabulary, which would otherwise become wrong words.
 */
export function buildGrammar(
  { wordCounts, successorCounts }: BigramCounts,
  phoneWords: readonly string[],
): string {
  const stateByWord = Object.fromEntries(
    [...wordCounts.keys()].map((word, index) => [word, index + 1]),
  );
  const transitions: Transition[] = [];
  for (const phoneWord of phoneWords) {
    transitions.push([
      BACKOFF_STATE,
      BACKOFF_STATE,
      UNKNOWN_PHONE_PROBABILITY,
      phoneWord,
    ]);
  }
  for (const [word, probability] of computeProbabilities(wordCounts)) {
    transitions.push([BACKOFF_STATE, stateByWord[word], probability, word]);
  }
  for (const [word, successors] of successorCounts) {
    transitions.push([stateByWord[word], BACKOFF_STATE, BACKOFF_PROBABILITY]);
    for (const [nextWord, probability] of computeProbabilities(successors)) {
      transitions.push([
        stateByWord[word],
        stateByWord[nextWord],
        (1 - BACKOFF_PROBABILITY) * probability,
        nextWord,
      ]);
    }
  }
  return [
    'FSG_BEGIN voice_note',
    `NUM_STATES ${wordCounts.size + 1}`,
    `START_STATE ${BACKOFF_STATE}`,
    `FINAL_STATE ${BACKOFF_STATE}`,
    ...transitions.map(transition => `TRANSITION ${transition.join(' ')}`),
    'FSG_END\n',
  ].join('\n');
}
