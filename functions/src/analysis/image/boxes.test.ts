import { computeIou, roundBoxOutward, suppressNonMaxima } from './boxes';

const buildSquare = x => ({ x, y: 0, width: 10, height: 10 });

test.each([
  [0, 1],
  [5, 1 / 3],
  [30, 0],
])('squares %d pixels apart have an IoU of %d', (x, expectedIou) => {
  expect(computeIou(buildSquare(0), buildSquare(x))).toBe(expectedIou);
});

test('suppression keeps the most confident of each overlapping group', () => {
  const weak = { box: buildSquare(0), confidence: 0.3 };
  const strong = { box: buildSquare(1), confidence: 0.9 };
  const separate = { box: buildSquare(30), confidence: 0.2 };
  expect(suppressNonMaxima([weak, separate, strong], 0.5)).toEqual([
    strong,
    separate,
  ]);
});

test('rounding never uncovers a part of the box', () => {
  expect(roundBoxOutward(buildSquare(0.6))).toEqual({
    x: 0,
    y: 0,
    width: 11,
    height: 10,
  });
});
