import { fuseCandidates } from './fuseCandidates';

function buildCandidate(confidence: number, x = 0) {
  return {
    confidence,
    box: { x, y: 0, width: 100, height: 100 },
    subtypeIndex: 0,
  };
}

test('averages the best confidence of each pass', () => {
  const results = fuseCandidates(
    [[buildCandidate(0.75), buildCandidate(0.5)], [buildCandidate(0.25)]],
    0.2,
  );

  expect(results).toMatchObject([{ confidence: 0.5 }]);
});

test('weights overlapping boxes by confidence', () => {
  const results = fuseCandidates(
    [[buildCandidate(0.75, 0)], [buildCandidate(0.25, 20)]],
    0.2,
  );

  expect(results).toMatchObject([{ box: { x: 5, width: 100 } }]);
});

test('drops a weak candidate that the other pass does not support', () => {
  expect(fuseCandidates([[buildCandidate(0.3)], []], 0.2)).toEqual([]);
});

test('counts support from a candidate under the threshold', () => {
  const results = fuseCandidates(
    [[buildCandidate(0.3)], [buildCandidate(0.15)]],
    0.2,
  );

  expect(results).toHaveLength(1);
});

test('keeps separate defects apart', () => {
  const results = fuseCandidates(
    [[buildCandidate(0.5, 0), buildCandidate(0.25, 200)]],
    0.2,
  );

  expect(results).toMatchObject([{ box: { x: 0 } }, { box: { x: 200 } }]);
});
