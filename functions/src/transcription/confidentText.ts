export interface DecodedWord {
  /** Null for speech that matches no word of the vocabulary. */
  text: string | null;
  /** Whether the corpus has this word after the previous one. */
  continuesPhrase: boolean;
  durationS: number;
  /** The decoder's negative log score: 0 for a perfect match. */
  cost: number;
}

/**
 * For phrases of 1, 2, 3 and more words. Unknown speech decodes as unrelated words, so a longer
 * phrase from the corpus is trusted with a worse acoustic match.
 */
const MAX_COSTS_PER_S = [0.36, 0.44, 0.46, 0.55];
const MIN_PHRASE_DURATION_S = 0.45;
/** In an utterance that is mostly not understood, the remaining phrases are often chance matches. */
const MIN_CONFIDENT_FRACTION = 0.5;

function splitIntoPhrases(words: readonly DecodedWord[]): DecodedWord[][] {
  const phrases: DecodedWord[][] = [];
  for (const word of words) {
    if (!word.continuesPhrase) {
      phrases.push([]);
    }
    phrases[phrases.length - 1].push(word);
  }
  return phrases;
}

function sumField(
  words: readonly DecodedWord[],
  field: 'durationS' | 'cost',
): number {
  return words.reduce((sum, word) => sum + word[field], 0);
}

function isConfident(phrase: readonly DecodedWord[]): boolean {
  const durationS = sumField(phrase, 'durationS');
  const maxCostPerS =
    MAX_COSTS_PER_S[Math.min(phrase.length, MAX_COSTS_PER_S.length) - 1];
  return (
    phrase[0].text !== null &&
    durationS >= MIN_PHRASE_DURATION_S &&
    sumField(phrase, 'cost') <= maxCostPerS * durationS
  );
}

function formatSentence(words: readonly DecodedWord[]): string {
  const phrases = splitIntoPhrases(words);
  const confidentDurationS = sumField(
    phrases.filter(isConfident).flat(),
    'durationS',
  );
  if (
    confidentDurationS <
    MIN_CONFIDENT_FRACTION * sumField(words, 'durationS')
  ) {
    return '…';
  }
  return phrases
    .map(phrase =>
      isConfident(phrase) ? phrase.map(({ text }) => text).join(' ') : '…',
    )
    .join(' ')
    .replace(/^\w|\bi\b/g, letter => letter.toUpperCase())
    .replace(/\w$/, '$&.');
}

/**
 * Writes the confident phrases as one sentence per utterance, or returns '' when there are none.
 * An ellipsis marks each omission, because a dropped "not" would otherwise go unnoticed.
 */
export function formatConfidentText(
  utterances: readonly DecodedWord[][],
): string {
  const text = utterances
    .filter(words => words.length > 0)
    .map(formatSentence)
    .join(' ')
    .replace(/…( …)+/g, '…');
  return text === '…' ? '' : text;
}
