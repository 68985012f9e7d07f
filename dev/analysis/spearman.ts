/** Tied values share their mean rank. The ranks sum to 0. */
function computeCentredRanks(values: readonly number[]): number[] {
  const sorted = [...values].sort((first, second) => first - second);
  return values.map(
    value =>
      (sorted.indexOf(value) +
        sorted.lastIndexOf(value) -
        (values.length - 1)) /
      2,
  );
}

function computeDotProduct(
  first: readonly number[],
  second: readonly number[],
): number {
  return first.reduce((sum, value, index) => sum + value * second[index], 0);
}

/** Spearman's rank correlation of two paired samples. */
export function computeSpearman(
  first: readonly number[],
  second: readonly number[],
): number {
  const firstRanks = computeCentredRanks(first);
  const secondRanks = computeCentredRanks(second);
  return (
    computeDotProduct(firstRanks, secondRanks) /
    Math.sqrt(
      computeDotProduct(firstRanks, firstRanks) *
        computeDotProduct(secondRanks, secondRanks),
    )
  );
}
