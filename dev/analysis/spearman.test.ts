import { computeSpearman } from './spearman';

test.each([
  ['a rising', [1, 10, 100, 1000], 1],
  ['a falling', [9, 4, 2, 1], -1],
  ['a tied', [1, 1, 2, 2], 2 / Math.sqrt(5)],
])('correlates %s sample with its index', (_, values, expected) => {
  expect(computeSpearman([0, 1, 2, 3], values)).toBeCloseTo(expected);
});
