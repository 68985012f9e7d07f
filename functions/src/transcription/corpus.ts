/** A corpus line with one list of alternative words per position. */
export type SentencePattern = string[][];

export interface BigramCounts {
  wordCounts: Map<string, number>;
  /** For each word, the counts of the words that follow it. */
  successorCounts: Map<string, Map<string, number>>;
}

/** Returns the whitespace-separated fields of each line that is not empty or a `#` comment. */
export function parseRows(text: string): string[][] {
  return text
    .split('\n')
    .map(line => line.trim())
    .filter(line => line !== '' && !line.startsWith('#'))
    .map(line => line.split(/\s+/));
}

/** Parses lines such as `deep|large pothole in the left|right lane`. */
export function parseCorpus(text: string): SentencePattern[] {
  return parseRows(text).map(fields => fields.map(field => field.split('|')));
}

function addCount(
  counts: Map<string, number>,
  word: string,
  count: number,
): void {
  counts.set(word, (counts.get(word) ?? 0) + count);
}

/** The alternatives of one position share a count of 1. */
export function countBigrams(
  patterns: readonly SentencePattern[],
): BigramCounts {
  const counts: BigramCounts = {
    wordCounts: new Map(),
    successorCounts: new Map(),
  };
  for (const pattern of patterns) {
    pattern.forEach((words, position) => {
      const nextWords = pattern[position + 1] ?? [];
      for (const word of words) {
        addCount(counts.wordCounts, word, 1 / words.length);
        const successors =
          counts.successorCounts.get(word) ?? new Map<string, number>();
        counts.successorCounts.set(word, successors);
        for (const nextWord of nextWords) {
          addCount(successors, nextWord, 1 / words.length / nextWords.length);
        }
      }
    });
  }
  return counts;
}
