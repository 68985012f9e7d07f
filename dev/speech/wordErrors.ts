export interface WordErrors {
  /** Substitutions, deletions and insertions. */
  errorCount: number;
  matchCount: number;
}

export function listWords(text: string): string[] {
  return text.toLowerCase().match(/[a-z']+/g) ?? [];
}

/** Levenshtein alignment of two word sequences. */
export function alignWords(
  expected: readonly string[],
  actual: readonly string[],
): WordErrors {
  let row = Array.from({ length: actual.length + 1 }, (_, errorCount) => ({
    errorCount,
    matchCount: 0,
  }));
  for (const expectedWord of expected) {
    const previousRow = row;
    row = [{ errorCount: previousRow[0].errorCount + 1, matchCount: 0 }];
    for (const [index, actualWord] of actual.entries()) {
      const diagonal = previousRow[index];
      const [cheapest] = [diagonal, previousRow[index + 1], row[index]].sort(
        (first, second) => first.errorCount - second.errorCount,
      );
      row.push(
        actualWord === expectedWord
          ? { ...diagonal, matchCount: diagonal.matchCount + 1 }
          : { ...cheapest, errorCount: cheapest.errorCount + 1 },
      );
    }
  }
  return row[actual.length];
}
